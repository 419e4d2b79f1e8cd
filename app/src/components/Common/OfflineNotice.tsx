import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useConnection';
import Icon from './Icon';
import Text from './Text';

/** A strip that shows `message` while the app has no connection. */
export default function OfflineNotice({ message }: { message: string }) {
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className="mb-2 flex-row items-center justify-center gap-2 bg-primary px-gutter py-1.5"
    >
      <Icon name="cloud-offline-outline" size={15} color="surface" />
      <Text variant="badge" color="surface" className="shrink">
        {message}
      </Text>
    </View>
  );
}
