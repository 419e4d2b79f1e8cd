import { Pressable } from 'react-native';

import Icon from './Icon';
import Text from './Text';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export default function RadioRow({ label, isSelected, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 rounded-tile border px-3.5 py-2 active:opacity-70 ${isSelected ? 'border-accent bg-error-soft' : 'border-border bg-surface'}`}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'inactive'}
      />
      <Text color={isSelected ? 'error' : 'primary'} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
