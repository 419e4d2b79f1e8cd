import type { PasskeyAdapter, PasskeyCredential } from '@fairsies/app/src/types/adapters';

async function serializeCredential(
  request: Promise<Credential | null>,
): Promise<PasskeyCredential | null> {
  try {
    return JSON.parse(JSON.stringify(await request));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const browserPasskeys: PasskeyAdapter = {
  isSupported: () => globalThis.PublicKeyCredential?.parseCreationOptionsFromJSON !== undefined,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as typeof options & PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};
