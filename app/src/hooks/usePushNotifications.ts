import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useMember } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { useConnectionEvent } from './useConnection';

/** Registers this device's push handle, and opens the chat of a tapped notification. */
export function usePushNotifications(): void {
  const { notifications } = useAppServices().adapters;
  const { api } = useAccount();
  const { notifyOnMatch, notifyOnMessage } = useMember();
  const navigation = useNavigation();
  const isEnabled = notifyOnMatch || notifyOnMessage;

  const { mutate: registerDevice, isError } = useMutation({
    mutationFn: async () =>
      api.setPushHandle({ body: { pushHandle: await notifications.getPushHandle() } }),
  });

  useEffect(() => {
    if (isEnabled) registerDevice();
  }, [isEnabled, registerDevice]);

  useConnectionEvent('connected', () => isError && registerDevice());

  useEffect(
    () => notifications.addTapListener((matchId) => navigation.navigate('Chat', { matchId })),
    [navigation, notifications],
  );
}
