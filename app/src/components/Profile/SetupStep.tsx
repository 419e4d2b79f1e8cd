import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import Introduction from '../Auth/Introduction';
import { IconButton, ScreenLayout } from '../Common';
import StepIndicator from './StepIndicator';

interface SetupStepProps {
  stepIndex: number;
  title: string;
  message: string;
  backAction?: { label: string; onPress: () => void };
  footer: ReactNode;
  children: ReactNode;
}

export default function SetupStep({
  stepIndex,
  title,
  message,
  backAction,
  footer,
  children,
}: SetupStepProps) {
  const stepCount = useIsPasskeySupported() ? 3 : 2;

  return (
    <ScreenLayout key={stepIndex} isScrollable background="surface" footer={footer}>
      <View className="h-touch items-center justify-center">
        {backAction && (
          <IconButton
            icon="arrow-back"
            accessibilityLabel={backAction.label}
            onPress={backAction.onPress}
            className="absolute -left-2.5"
          />
        )}
        <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
      </View>
      <Introduction title={title} message={message} />
      {children}
    </ScreenLayout>
  );
}
