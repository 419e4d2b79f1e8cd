import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import TextField, { type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a field of a React Hook Form. */
export default function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  error,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          error={fieldState.error?.message ?? error}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
