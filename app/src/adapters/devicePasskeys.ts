import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyAdapter, PasskeyCredential } from '../types/adapters';

/** The library reports a dismissed prompt in `code` on iOS and in `message` on Android. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return code === 'ERR_USER_CANCELLED' || !!message?.includes('UserCancelled');
}

async function awaitCredential(
  request: Promise<{ id: string } | null>,
): Promise<PasskeyCredential | null> {
  try {
    return await request;
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const devicePasskeys: PasskeyAdapter = {
  isSupported,
  createCredential: (options) => awaitCredential(create(options as Parameters<typeof create>[0])),
  getCredential: (options) => awaitCredential(get(options)),
};
