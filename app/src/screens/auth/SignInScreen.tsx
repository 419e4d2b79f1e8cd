import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';

import CodeForm from '../../components/Auth/CodeForm';
import EmailForm from '../../components/Auth/EmailForm';
import Logo from '../../components/Auth/Logo';
import { ScreenLayout } from '../../components/Common';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useThemeColors } from '../../hooks/useThemeColors';
import type { RootScreenProps } from '../../navigation/types';

export default function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const colors = useThemeColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const handleStepBack = isCodeSent ? () => setIsCodeSent(false) : undefined;
  useHardwareBack(handleStepBack);

  const handleCodeSent = (recipient: string) => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <LinearGradient
      colors={[colors.accentSoft, colors.background]}
      end={{ x: 0.5, y: 0.6 }}
      style={{ flex: 1 }}
    >
      <ScreenLayout
        isScrollable
        background="transparent"
        offlineMessage={null}
        onBack={handleStepBack ?? navigation.goBack}
      >
        {!isKeyboardVisible && (
          <View className="items-center">
            <Logo size={72} />
          </View>
        )}
        {isCodeSent ? (
          <CodeForm email={email} />
        ) : (
          <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
        )}
      </ScreenLayout>
    </LinearGradient>
  );
}
