import { Pressable, View } from 'react-native';

import Icon, { type IconName } from './Icon';
import Text from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When given, the chip is a radio button; otherwise a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export default function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  isDisabled = false,
  className = '',
}: ChipProps) {
  const color = isSelected ? 'reminder' : 'secondary';

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-touch max-w-full justify-center active:opacity-70 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${isSelected ? 'border-reminder/40 bg-reminder-soft' : 'border-border bg-muted'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
