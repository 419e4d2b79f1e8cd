import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const MATCH_IDS = ['11111111-1111-4111-8111-111111111111', '22222222-2222-4222-8222-222222222222'];

function createResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.clearAllMocks());

it('creates the Android channel before it asks for the permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await deviceNotifications.getPushHandle()).toBe('native-token');
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
  platform.restore();
});

it('resolves to null without a prompt once the permission is denied', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await deviceNotifications.getPushHandle()).toBeNull();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports the tap that launched the app and later taps, and ignores other payloads', () => {
  notifications.getLastNotificationResponse.mockReturnValue(
    createResponse({ matchId: MATCH_IDS[0] }),
  );
  const listener = jest.fn();

  deviceNotifications.addTapListener(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  for (const data of [null, { matchId: 7 }, { matchId: MATCH_IDS[1] }])
    emitResponse(createResponse(data));

  expect(listener.mock.calls.flat()).toEqual(MATCH_IDS);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
