import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import Button from './Button';
import SelectField, { type SelectFieldProps } from './SelectField';
import Sheet from './Sheet';

interface PickerFieldProps<Value extends string> extends Omit<
  SelectFieldProps,
  'valueLabel' | 'onPress' | 'children'
> {
  value: Value | null | undefined;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** The platform's picker: a wheel in a sheet on iOS, and elsewhere a dialog that the field opens. */
export default function PickerField<Value extends string>({
  value,
  options,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) {
  const colors = useThemeColors();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const valueLabel = options.find((option) => option.value === value)?.label;
  const closeWheel = () => setIsWheelVisible(false);

  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value ?? ''}
      onValueChange={(selectedValue) => selectedValue && onChange(selectedValue)}
      itemStyle={{ color: colors.primary }}
      style={!isWheel && [StyleSheet.absoluteFill, { opacity: 0 }]}
    >
      {!valueLabel && <Picker.Item value="" label={fieldProps.placeholder} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <SelectField
      {...fieldProps}
      valueLabel={valueLabel}
      onPress={isWheel ? () => setIsWheelVisible(true) : undefined}
    >
      {isWheel ? (
        <Sheet isVisible={isWheelVisible} title={fieldProps.label} onClose={closeWheel}>
          {picker}
          <Button label="Done" onPress={closeWheel} />
        </Sheet>
      ) : (
        picker
      )}
    </SelectField>
  );
}
