import type { PasskeyChallenge, PasskeyRegistration } from '@fairsies/contract';

/** Private key-value storage of this device. Keys are alphanumeric and values are short. */
export interface TokenStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PasskeyOptions = PasskeyChallenge['options'];
export type PasskeyCredential = PasskeyRegistration['credential'];

/** Both requests resolve to null when the member dismisses the system prompt. */
export interface PasskeyAdapter {
  isSupported(): boolean;
  createCredential(options: PasskeyOptions): Promise<PasskeyCredential | null>;
  getCredential(options: PasskeyOptions): Promise<PasskeyCredential | null>;
}

export interface NotificationAdapter {
  /** Resolves to null when the permission is denied. Rejects when the push service is unavailable. */
  getPushHandle(): Promise<string | null>;
  /** Calls `listener` when a notification is tapped. Returns a function that unsubscribes. */
  addTapListener(listener: (matchId: string) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The device services that an entry point passes to `App`. */
export interface Adapters {
  tokenStorage: TokenStorage;
  passkeys: PasskeyAdapter;
  notifications: NotificationAdapter;
  crashReporter: CrashReporter;
}
