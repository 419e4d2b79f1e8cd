import { View } from 'react-native';

import Icon, { type IconName } from './Icon';
import Text from './Text';
import { TONES, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A small status badge that cannot be pressed. */
export default function Pill({ label, tone = 'neutral', icon, className = '' }: PillProps) {
  const { color, className: toneClassName } = TONES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${toneClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
