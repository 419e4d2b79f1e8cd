import { CONDITIONS, type Condition } from '@fairsies/contract';
import { Pressable, View } from 'react-native';

import { CONDITION_LABELS } from '../../config/labels';
import { FormField, Text } from '../Common';

interface ConditionFieldProps {
  value: Condition;
  onChange: (condition: Condition) => void;
}

export default function ConditionField({ value, onChange }: ConditionFieldProps) {
  return (
    <FormField label="Condition">
      <View
        role="radiogroup"
        aria-label="Condition"
        className="flex-row flex-wrap rounded-control bg-muted"
      >
        {CONDITIONS.map((condition) => {
          const isSelected = condition === value;
          return (
            <Pressable
              key={condition}
              role="radio"
              aria-label={CONDITION_LABELS[condition]}
              aria-checked={isSelected}
              onPress={() => onChange(condition)}
              className={`min-h-touch min-w-touch grow items-center justify-center rounded-control border px-2 active:opacity-70 ${isSelected ? 'border-reminder/40 bg-reminder-soft' : 'border-muted bg-muted'}`}
            >
              <Text variant="label" color={isSelected ? 'reminder' : 'secondary'}>
                {CONDITION_LABELS[condition]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FormField>
  );
}
