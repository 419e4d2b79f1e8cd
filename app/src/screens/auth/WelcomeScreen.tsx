import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import welcomeImage from '../../../assets/welcome.webp';
import { Banner, Button, ErrorBanner, Text } from '../../components/Common';
import { useSession } from '../../context/AppContext';
import { useIsPasskeySupported, usePasskeySignIn } from '../../hooks/usePasskeys';
import type { RootScreenProps } from '../../navigation/types';

export default function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const notice = useSession((state) => state.notice);
  const isPasskeySupported = useIsPasskeySupported();
  const passkeySignIn = usePasskeySignIn();

  return (
    <ScrollView bounces={false} className="bg-surface" contentContainerClassName="grow">
      <View className="min-h-48 grow bg-accent">
        <Image source={welcomeImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </View>
      <View
        className="-mt-5 gap-3 rounded-t-sheet bg-surface p-6"
        style={{ marginBottom: insets.bottom }}
      >
        <View className="mb-2 gap-1">
          <Text
            variant="display"
            role="heading"
            maxFontSizeMultiplier={1.5}
            className="tracking-[-1px]"
          >
            Fairsies
          </Text>
          <Text color="secondary">
            Swap what you don&apos;t use for something you will. No money, ever.
          </Text>
        </View>
        {notice !== null && !passkeySignIn.error && <Banner message={notice} />}
        <ErrorBanner error={passkeySignIn.error} onRetry={passkeySignIn.mutate} />
        <Button
          label="Continue with e-mail"
          icon="mail-outline"
          onPress={() => navigation.navigate('SignIn')}
        />
        {isPasskeySupported && (
          <Button
            label="Sign in with a passkey"
            icon="key-outline"
            variant="secondary"
            isLoading={passkeySignIn.isPending}
            onPress={passkeySignIn.mutate}
          />
        )}
      </View>
    </ScrollView>
  );
}
