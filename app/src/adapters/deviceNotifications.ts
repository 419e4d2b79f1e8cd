import { idSchema } from '@fairsies/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAdapter } from '../types/adapters';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Matches and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

// No notification handler is set, so in the foreground the app's toast and badge show instead.
export const deviceNotifications: NotificationAdapter = {
  async getPushHandle() {
    return (await requestPermission())
      ? (await Notifications.getDevicePushTokenAsync()).data
      : null;
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const matchId = idSchema.safeParse(response?.notification.request.content.data?.matchId).data;
      if (!matchId) return;
      Notifications.clearLastNotificationResponse();
      listener(matchId);
    }

    // A tap that launched the app happened before this subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
