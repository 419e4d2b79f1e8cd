import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_SIZES } from '../../config/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import FormField, { type FormFieldProps } from './FormField';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export interface TextFieldProps extends FormFieldProps, TextInputProps {
  icon?: IconName;
  /** Fixed text before and after the input, such as a currency symbol. */
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  error,
  hint,
  className,
  icon,
  prefix,
  suffix,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-primary' : 'border-border';

  return (
    <FormField label={label} error={error} hint={hint} className={className}>
      <View
        className={`min-h-control flex-row items-center gap-2 rounded-control border bg-surface px-3.5 ${error ? 'border-error' : restingBorder}`}
      >
        {icon && <Icon name={icon} size={20} color="inactive" />}
        {!!prefix && <Text color="secondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inactive}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // The text-body class also sets a line height, which misaligns a single-line input on iOS.
          style={[{ fontSize: FONT_SIZES.body.fontSize }, style]}
          className={`min-w-0 flex-1 self-stretch px-0 py-3 text-primary web:outline-none ${inputProps.multiline ? 'min-h-24' : ''}`}
          {...inputProps}
        />
        {!!suffix && <Text color="secondary">{suffix}</Text>}
      </View>
    </FormField>
  );
}
