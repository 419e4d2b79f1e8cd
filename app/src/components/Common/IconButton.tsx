import { Pressable } from 'react-native';

import { TOUCH_TARGET_SIZE, type ColorName } from '../../config/theme';
import Icon, { type IconName } from './Icon';

const VARIANTS = {
  plain: { className: '', color: 'primary' },
  outlined: { className: 'border border-border bg-surface', color: 'primary' },
  accent: { className: 'bg-accent-strong', color: 'white' },
  overlay: { className: 'bg-black/50', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Diameter of the button. The icon is half of it. */
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  size = TOUCH_TARGET_SIZE,
  isDisabled = false,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Pressable>
  );
}
