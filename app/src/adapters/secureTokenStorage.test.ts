import { setItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores a token in a keychain class that does not migrate to another device', async () => {
  await secureTokenStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 });
});
