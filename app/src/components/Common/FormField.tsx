import type { ReactNode } from 'react';
import { View } from 'react-native';

import Text from './Text';

export interface FormFieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** A label above any control, with its error or hint below. */
export default function FormField({
  label,
  error,
  hint,
  className = '',
  children,
}: FormFieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Text variant="small" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
