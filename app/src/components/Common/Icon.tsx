import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../config/theme';
import { useThemeColors } from '../../hooks/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control or text beside it carries the label. */
export default function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
