import { Pressable, View } from 'react-native';

import { getCountryName } from '../../config/countries';
import { useMember } from '../../context/AccountContext';
import { Avatar, Card, Icon, Text } from '../Common';

export default function ProfileCard({ onPress }: { onPress: () => void }) {
  const { displayName, avatarUrl, city, country } = useMember();

  return (
    <Pressable
      role="button"
      aria-label={`Edit profile, ${displayName}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3.5 p-gutter">
        <Avatar name={displayName} url={avatarUrl} size={64} />
        <View className="flex-1">
          <Text variant="header" numberOfLines={2} className="text-left">
            {displayName}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1}>
            {[city, getCountryName(country)].filter(Boolean).join(', ')}
          </Text>
          <Text variant="label" color="accentText" className="mt-0.5">
            Edit profile
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="inactive" />
      </Card>
    </Pressable>
  );
}
