import { View } from 'react-native';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export default function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 w-10 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
