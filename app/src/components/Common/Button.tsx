import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import Icon, { type IconName } from './Icon';
import Text, { type TextColor } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'surface' },
  accent: { className: 'bg-accent-strong', color: 'white' },
  secondary: { className: 'border border-border bg-surface', color: 'primary' },
  danger: { className: 'bg-error-soft', color: 'error' },
  plain: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface ButtonProps {
  /** The visible text, which is also the accessibility label unless that is given. */
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export default function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const colors = useThemeColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${isSmall ? 'min-h-touch px-3' : 'min-h-control px-4'} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <Text variant={isSmall ? 'label' : 'cardTitle'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
