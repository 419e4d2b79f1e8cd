import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

/** A pulsing placeholder. `className` gives its size and radius. */
export default function Skeleton({ className }: { className: string }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View style={[{ flex: 1 }, !isMotionReduced && PULSE]}>
        <View className="flex-1 bg-border" />
      </Animated.View>
    </View>
  );
}
