import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import FormField, { type FormFieldProps } from './FormField';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export interface SelectFieldProps extends FormFieldProps {
  valueLabel: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  /** Makes the field a button. Without it, `children` must cover the field and handle presses. */
  onPress?: () => void;
  children?: ReactNode;
}

/** A field that shows a value which is chosen elsewhere: in a sheet or the platform's picker. */
export default function SelectField({
  valueLabel,
  placeholder,
  icon,
  onPress,
  children,
  ...fieldProps
}: SelectFieldProps) {
  const content = (
    <View
      aria-hidden
      className={`min-h-control flex-row items-center gap-2 rounded-control border bg-surface px-3.5 ${fieldProps.error ? 'border-error' : 'border-border'}`}
    >
      {icon && <Icon name={icon} size={20} color="inactive" />}
      <Text color={valueLabel ? 'primary' : 'inactive'} numberOfLines={1} className="flex-1">
        {valueLabel ?? placeholder}
      </Text>
      <Icon name="chevron-down" size={18} color="inactive" />
    </View>
  );

  return (
    <FormField {...fieldProps}>
      <View>
        {onPress ? (
          <Pressable
            role="button"
            aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
            onPress={() => onPress()}
            className="active:opacity-70"
          >
            {content}
          </Pressable>
        ) : (
          content
        )}
        {children}
      </View>
    </FormField>
  );
}
