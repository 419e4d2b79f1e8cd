import type { DevicePlatform } from '@fairsies/contract';

export interface PushTarget {
  platform: DevicePlatform;
  /** The device's native APNs or FCM token. */
  pushHandle: string;
}

export interface PushNotification {
  title: string;
  body: string;
  data: { matchId: string };
}

/** Called from jobs, so a rejected call is retried and never fails a member's request. */
export interface PushGateway {
  register(target: PushTarget): Promise<void>;
  unregister(target: PushTarget): Promise<void>;
  send(target: PushTarget, notification: PushNotification): Promise<void>;
}
