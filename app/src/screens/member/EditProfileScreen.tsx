import { useEffect, useState } from 'react';

import { Button, DiscardGuard, ErrorBanner, ScreenLayout } from '../../components/Common';
import IdentityFields from '../../components/Profile/IdentityFields';
import LocationFields from '../../components/Profile/LocationFields';
import { useAccount } from '../../context/AccountContext';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';

export default function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { setMember } = useAccount();
  const [isSaved, setIsSaved] = useState(false);
  const profile = useProfileForm((member) => {
    setMember(member);
    setIsSaved(true);
    showToast({ type: 'success', title: 'Profile saved' });
  });

  // Navigating in an effect lets DiscardGuard see isSaved first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <ScreenLayout
      title="Edit profile"
      onBack={navigation.goBack}
      background="surface"
      isScrollable
      footer={
        <>
          <ErrorBanner error={profile.saveError} />
          <Button
            label="Save"
            isLoading={profile.isSaving}
            isDisabled={profile.avatarUpload.isPending}
            onPress={profile.saveProfile}
          />
        </>
      }
    >
      <IdentityFields profile={profile} />
      <LocationFields profile={profile} />
      <DiscardGuard hasChanges={profile.form.formState.isDirty && !isSaved} />
    </ScreenLayout>
  );
}
