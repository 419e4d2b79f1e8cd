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

/**
 * Points NetInfo's probe, which goes to a Google host by default, at the API. An entry point calls
 * it before anything subscribes to NetInfo, because it drops existing listeners.
 */
export function configureNetInfo(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: apiUrl + API_ROUTES.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
}

/** Mirrors the app state and the connectivity into `deviceStore`. */
export function monitorDevice(deviceStore: DeviceStore): Unsubscribe {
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
