import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices, useSession } from '../context/AppContext';
import { getDevicePlatform } from '../utils/getDevicePlatform';

export function useSendCode(): UseMutationResult<void, Error, string> {
  const { publicApi } = useAppServices();
  return useMutation({ mutationFn: (email) => publicApi.startEmailSignIn({ body: { email } }) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { publicApi } = useAppServices();
  const signIn = useSession((state) => state.signIn);
  return useMutation({
    async mutationFn(code) {
      const body = { email, code, platform: getDevicePlatform() };
      await signIn(await publicApi.verifyEmailSignIn({ body }));
    },
  });
}
