import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';

interface AvatarProps {
  name: string | null | undefined;
  url: string | null | undefined;
  size?: number;
}

/** A member's photo over their initial, which stays visible if the photo fails to load. */
export default function Avatar({ name, url, size = 40 }: AvatarProps) {
  const initial = name?.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();

  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center overflow-hidden rounded-full bg-accent-soft"
    >
      {initial ? (
        <Text
          variant="cardTitle"
          color="error"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="accent" />
      )}
      {!!url && (
        <Image
          source={url}
          accessibilityLabel=""
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
