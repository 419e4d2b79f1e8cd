import { View } from 'react-native';

import { ListRow, ScreenLayout, Text } from '../../components/Common';
import RadiusChips from '../../components/Profile/RadiusChips';
import DeleteAccountRow from '../../components/Settings/DeleteAccountRow';
import NotificationRow from '../../components/Settings/NotificationRow';
import PasskeyRow from '../../components/Settings/PasskeyRow';
import ProfileCard from '../../components/Settings/ProfileCard';
import SettingsSection from '../../components/Settings/SettingsSection';
import SignOutRow from '../../components/Settings/SignOutRow';
import { useMember } from '../../context/AccountContext';
import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import { useSetting } from '../../hooks/useSetting';
import type { TabScreenProps } from '../../navigation/types';

export default function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { email, isModerator } = useMember();
  const isPasskeySupported = useIsPasskeySupported();
  const [radiusKm, setRadiusKm] = useSetting('radiusKm');

  return (
    <ScreenLayout title="Settings" isScrollable>
      <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <SettingsSection title="Search radius">
        <View className="px-3 py-2">
          <RadiusChips radiusKm={radiusKm} onChange={setRadiusKm} />
        </View>
      </SettingsSection>
      <SettingsSection title="Notifications">
        <NotificationRow setting="notifyOnMatch" icon="heart-outline" label="New matches" />
        <NotificationRow setting="notifyOnMessage" icon="chatbubble-outline" label="New messages" />
      </SettingsSection>
      <SettingsSection title="Safety">
        <ListRow
          icon="ban-outline"
          label="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        {isModerator && (
          <ListRow
            icon="shield-checkmark-outline"
            label="Moderation"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </SettingsSection>
      <SettingsSection title="Account">
        {isPasskeySupported && <PasskeyRow />}
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsSection>
      <Text variant="caption" color="secondary" className="text-center">
        Signed in as {email}
        {'\n'}Only you can see this address.
      </Text>
    </ScreenLayout>
  );
}
