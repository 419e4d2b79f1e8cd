import type { Member } from '@fairsies/contract';
import { useState } from 'react';

import { Button, ErrorBanner } from '../../components/Common';
import IdentityFields from '../../components/Profile/IdentityFields';
import LocationFields from '../../components/Profile/LocationFields';
import PasskeyStep from '../../components/Profile/PasskeyStep';
import SetupStep from '../../components/Profile/SetupStep';
import { useAccount } from '../../context/AccountContext';
import { useSession } from '../../context/AppContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import { useProfileForm } from '../../hooks/useProfileForm';

export default function ProfileSetupScreen() {
  const { setMember } = useAccount();
  const signOut = useSession((state) => state.signOut);
  const isPasskeySupported = useIsPasskeySupported();
  const [isNameConfirmed, setIsNameConfirmed] = useState(false);
  // setMember navigates to the Deck, so the saved member waits here during the passkey step.
  const [savedMember, setSavedMember] = useState<Member | null>(null);
  const profile = useProfileForm((member) =>
    isPasskeySupported ? setSavedMember(member) : setMember(member),
  );

  const handleContinue = async () =>
    setIsNameConfirmed(
      (await profile.form.trigger('displayName')) && !profile.avatarUpload.isPending,
    );
  const handleStepBack = () => setIsNameConfirmed(false);
  useHardwareBack(isNameConfirmed && !savedMember ? handleStepBack : undefined);

  if (savedMember) return <PasskeyStep onSkip={() => setMember(savedMember)} />;

  return isNameConfirmed ? (
    <SetupStep
      stepIndex={1}
      title="Where do you swap?"
      message="Others only see a rough distance, never where you live."
      backAction={{ label: 'Back', onPress: handleStepBack }}
      footer={
        <>
          <ErrorBanner error={profile.saveError} />
          <Button label="Save profile" isLoading={profile.isSaving} onPress={profile.saveProfile} />
        </>
      }
    >
      <LocationFields profile={profile} />
    </SetupStep>
  ) : (
    <SetupStep
      stepIndex={0}
      title="Introduce yourself"
      message="Your name appears on the items you list. A photo is optional."
      backAction={{ label: 'Sign out', onPress: signOut }}
      footer={
        <Button
          label="Continue"
          isDisabled={profile.avatarUpload.isPending}
          onPress={handleContinue}
        />
      }
    >
      <IdentityFields profile={profile} onSubmit={handleContinue} />
    </SetupStep>
  );
}
