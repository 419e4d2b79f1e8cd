import type { Adapters } from '@fairsies/app/src/types/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { browserPasskeys } from './browserPasskeys';
import { getTokenStorageKey } from './storageKeys';

const getKey = (key: string): string => getTokenStorageKey(window.name ?? '', key);

/** Stand-ins for the device services that a browser and Expo Go lack. */
export const developmentAdapters: Adapters = {
  tokenStorage: {
    getItem: (key) => AsyncStorage.getItem(getKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(getKey(key), value),
    removeItem: (key) => AsyncStorage.removeItem(getKey(key)),
  },
  passkeys: browserPasskeys,
  notifications: {
    getPushHandle: async () => `development-${randomUUID()}`,
    addTapListener: () => () => undefined,
  },
  crashReporter: { reportError: (error) => (globalThis.reportError ?? console.error)(error) },
};
