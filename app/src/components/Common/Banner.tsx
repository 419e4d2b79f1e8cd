import { Pressable, View } from 'react-native';

import Icon, { type IconName } from './Icon';
import Text from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** An inline notice or error, with an optional action. */
export default function Banner({
  message,
  tone = 'neutral',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  className = '',
}: BannerProps) {
  const { color, className: toneClassName } = TONES[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className={`min-h-touch flex-row items-center gap-2.5 rounded-tile px-3 ${toneClassName} ${className}`}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="small" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
        >
          <Text variant="label" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
