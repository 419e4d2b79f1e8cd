import { API_ROUTES } from '@fairsies/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '../utils/eventEmitter';

export interface DeviceState {
  isForeground: boolean;
  hasNetwork: boolean;
  /** The result of the latest health probe; null before the first one. */
  isServerReachable: boolean | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    isForeground: true,
    hasNetwork: true,
    isServerReachable: null,
  }));
}

/** Mirrors the app state and the connectivity into `deviceStore`. */
export function monitorDevice(deviceStore: DeviceStore, apiUrl: string): Unsubscribe {
  // NetInfo probes a Google host by default.
  NetInfo.configure({
    reachabilityUrl: apiUrl + API_ROUTES.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    deviceStore.setState({
      hasNetwork: isConnected !== false,
      isServerReachable: isInternetReachable,
    }),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    const isForeground = status !== 'background';
    deviceStore.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
