import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStore } from '../services/deviceMonitor';
import { createSessionStore } from './sessionStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());

const SESSION = {
  token: 'first-token',
  member: { id: 'ana', status: 'active', isProfileComplete: true },
};

function mockResponses(status, body) {
  global.fetch = jest.fn(async () => ({ status, text: async () => JSON.stringify(body) }));
}

/** Signs in on a device that then has no connection, and queues one message. */
async function createOfflineDevice() {
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const secrets = new Map();
  const deviceStore = createDeviceStore();
  deviceStore.setState({ hasNetwork: false });
  const adapters = {
    tokenStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => secrets.delete(key),
    },
    crashReporter: { reportError: jest.fn() },
  };
  const launchApp = () =>
    createSessionStore({ apiUrl: 'http://localhost', adapters, deviceStore }).getState;
  const getState = launchApp();
  await getState().signIn(SESSION);
  getState().account.queue.enqueueMessage('match', 'Hello');
  await jest.advanceTimersByTimeAsync(0);
  return { secrets, deviceStore, launchApp, getState };
}

it('restores the member and the queue on a cold start without a connection', async () => {
  const getState = (await createOfflineDevice()).launchApp();

  await getState().restoreSession();

  expect(getState().account.memberStore.getState()).toEqual(SESSION.member);
  expect(await getState().prepareSignOut()).toEqual({
    swipeCount: 0,
    messageCount: 1,
    hasDraft: false,
  });
});

it("clears the member's data on an offline sign-out, and revokes the session on the next connection", async () => {
  const { secrets, deviceStore, getState } = await createOfflineDevice();

  await getState().signOut();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState().account).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  mockResponses(204);
  deviceStore.setState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(fetch.mock.calls).toMatchObject([
    [
      'http://localhost/auth/session',
      { method: 'DELETE', headers: { authorization: 'Bearer first-token' } },
    ],
  ]);
  expect(secrets.size).toBe(0);
});

it('keeps the queue of an expired session for the next sign-in', async () => {
  const { getState } = await createOfflineDevice();

  mockResponses(401, { code: 'UNAUTHENTICATED', message: 'Sign in' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState()).toMatchObject({
    account: null,
    notice: 'You were signed out. Sign in again to continue.',
  });
  expect(await AsyncStorage.getAllKeys()).toEqual(['fairsies:v1:ana:queue']);

  mockResponses(503, { code: 'SERVICE_UNAVAILABLE', message: 'Busy' });
  await getState().signIn({ ...SESSION, token: 'second-token' });
  expect(getState().account.queue.store.getState().entries).toMatchObject([{ body: 'Hello' }]);
});

it('marks the member suspended and stops sending when the server says so', async () => {
  const { getState } = await createOfflineDevice();

  mockResponses(403, { code: 'ACCOUNT_SUSPENDED', message: 'Suspended' });
  await jest.advanceTimersByTimeAsync(60_000);
  fetch.mockClear();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getState().account.memberStore.getState().status).toBe('suspended');
  expect(fetch).not.toHaveBeenCalled();
});
