import type { SwipeDirection } from '@fairsies/contract';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, Text } from '../Common';

export const DIRECTION_SIGNS: Record<SwipeDirection, number> = { want: 1, pass: -1 };

const STAMPS = {
  want: {
    label: 'WANT',
    icon: 'heart',
    color: 'fair',
    className: 'left-5 -rotate-12 border-fair bg-fair-soft',
  },
  pass: {
    label: 'PASS',
    icon: 'close',
    color: 'error',
    className: 'right-5 rotate-12 border-error bg-error-soft',
  },
} as const;

interface SwipeStampProps {
  direction: SwipeDirection;
  /** The card's offset over the swipe threshold: 1 at a want and -1 at a pass. */
  progress: SharedValue<number>;
}

export default function SwipeStamp({ direction, progress }: SwipeStampProps) {
  const { label, icon, color, className } = STAMPS[direction];
  const sign = DIRECTION_SIGNS[direction];
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get() * sign, [0.15, 1], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View
      aria-hidden
      testID={`${direction}-stamp`}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, style]}
    >
      <View
        className={`absolute top-20 flex-row items-center gap-2 rounded-tile border-[3px] px-3.5 py-1.5 ${className}`}
      >
        <Icon name={icon} size={28} color={color} />
        <Text variant="title" color={color} allowFontScaling={false} className="tracking-widest">
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}
