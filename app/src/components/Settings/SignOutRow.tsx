import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../context/AppContext';
import type { UnsentData } from '../../stores/sessionStore';
import { showErrorToast } from '../../utils/showToast';
import { ConfirmSheet, ListRow } from '../Common';

function describeUnsentData({ messageCount, swipeCount, hasDraft }: UnsentData): string {
  const describeCount = (count: number, noun: string) =>
    count > 0 && `${count} unsent ${noun}${count === 1 ? '' : 's'}`;
  return [
    describeCount(messageCount, 'message'),
    describeCount(swipeCount, 'swipe'),
    hasDraft && 'your draft listing',
  ]
    .filter(Boolean)
    .join(' and ');
}

export default function SignOutRow() {
  const prepareSignOut = useSession((state) => state.prepareSignOut);
  const signOut = useMutation({
    mutationFn: useSession((state) => state.signOut),
    onError: showErrorToast,
  });
  const preparation = useMutation({
    mutationFn: prepareSignOut,
    onSuccess(unsentData) {
      if (!unsentData) signOut.mutate();
    },
  });

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label="Sign out"
        description="This device only"
        isLoading={preparation.isPending || signOut.isPending}
        onPress={preparation.mutate}
      />
      <ConfirmSheet
        isVisible={!!preparation.data}
        title="Sign out anyway?"
        message={
          preparation.data
            ? `Signing out now discards ${describeUnsentData(preparation.data)}.`
            : ''
        }
        confirmLabel="Discard and sign out"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={signOut.mutate}
        onClose={preparation.reset}
      />
    </>
  );
}
