import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import Icon, { type IconName } from './Icon';
import Text from './Text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-gutter py-2.5';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** The control of a row that is not a button. */
  children?: ReactNode;
}

export default function ListRow({
  icon,
  label,
  description,
  isDestructive,
  isLoading = false,
  onPress,
  children,
}: ListRowProps) {
  const colors = useThemeColors();
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'error' : 'secondary'} />
      <View className="flex-1">
        <Text color={isDestructive ? 'error' : 'primary'}>{label}</Text>
        {!!description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View className={ROW_CLASSES}>
        {content}
        {children}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={description ? `${label}, ${description}` : label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
      {isLoading ? (
        <ActivityIndicator color={colors.inactive} aria-hidden />
      ) : (
        <Icon name="chevron-forward" size={18} color="inactive" />
      )}
    </Pressable>
  );
}
