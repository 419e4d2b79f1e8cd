import { View } from 'react-native';

import { usePasskeyRegistration } from '../../hooks/usePasskeys';
import { Button, ErrorBanner, Icon } from '../Common';
import SetupStep from './SetupStep';

export default function PasskeyStep({ onSkip }: { onSkip: () => void }) {
  const registration = usePasskeyRegistration();

  return (
    <SetupStep
      stepIndex={2}
      title="Sign in faster"
      message="A passkey signs you in with your face, fingerprint or screen lock."
      footer={
        <>
          <ErrorBanner error={registration.error} />
          <Button
            label="Add a passkey"
            isLoading={registration.isPending}
            onPress={registration.mutate}
          />
          <Button label="Not now" variant="plain" onPress={onSkip} />
        </>
      }
    >
      <View className="grow items-center justify-center">
        <View className="h-40 w-40 items-center justify-center rounded-full bg-accent-soft">
          <Icon name="finger-print" size={88} color="accent" />
        </View>
      </View>
    </SetupStep>
  );
}
