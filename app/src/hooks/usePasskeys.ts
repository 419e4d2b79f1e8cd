import type { Member } from '@fairsies/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { useAppServices, useSession } from '../context/AppContext';
import { getDevicePlatform } from '../utils/getDevicePlatform';
import { MemberFacingError } from '../utils/getErrorMessage';
import { showToast } from '../utils/showToast';

export function useIsPasskeySupported(): boolean {
  return useAppServices().adapters.passkeys.isSupported();
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { adapters, publicApi } = useAppServices();
  const signIn = useSession((state) => state.signIn);
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await publicApi.startPasskeySignIn();
      const credential = await adapters.passkeys.getCredential(options).catch((cause: unknown) => {
        throw new MemberFacingError("Couldn't use a passkey. Continue with e-mail instead.", {
          cause,
        });
      });
      if (!credential) return;
      const body = { challengeId, credential, platform: getDevicePlatform() };
      await signIn(await publicApi.verifyPasskeySignIn({ body }));
    },
  });
}

/** The mutation resolves to null when the member dismisses the system prompt. */
export function usePasskeyRegistration(): UseMutationResult<Member | null, Error, void> {
  const { passkeys } = useAppServices().adapters;
  const { api, setMember } = useAccount();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await api.startPasskeyRegistration();
      const credential = await passkeys.createCredential(options).catch((cause: unknown) => {
        throw new MemberFacingError(
          "Couldn't add a passkey. This device may already have one, or may need a screen lock.",
          { cause },
        );
      });
      return credential && api.verifyPasskeyRegistration({ body: { challengeId, credential } });
    },
    onSuccess(member) {
      if (!member) return;
      setMember(member);
      showToast({ type: 'success', title: 'Passkey added' });
    },
  });
}
