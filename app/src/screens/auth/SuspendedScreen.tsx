import { useMutation } from '@tanstack/react-query';

import { EmptyState, ScreenLayout } from '../../components/Common';
import DeleteAccountRow from '../../components/Settings/DeleteAccountRow';
import SettingsSection from '../../components/Settings/SettingsSection';
import SignOutRow from '../../components/Settings/SignOutRow';
import { useAccount } from '../../context/AccountContext';
import { showErrorToast, showToast } from '../../utils/showToast';

export default function SuspendedScreen() {
  const { memberStore, refreshMember } = useAccount();
  const refresh = useMutation({
    mutationFn: refreshMember,
    onError: showErrorToast,
    onSuccess() {
      if (memberStore.getState().status === 'suspended')
        showToast({ title: 'Nothing has changed yet' });
    },
  });

  return (
    <ScreenLayout isScrollable offlineMessage={null}>
      <EmptyState
        icon="lock-closed-outline"
        title="Your account is suspended"
        message="A moderator suspended it after a report. Your items are hidden, and you can't swipe or chat."
        action={{
          label: 'Check again',
          variant: 'secondary',
          isLoading: refresh.isPending,
          onPress: refresh.mutate,
        }}
      />
      <SettingsSection>
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsSection>
    </ScreenLayout>
  );
}
