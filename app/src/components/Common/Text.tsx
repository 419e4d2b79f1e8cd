import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-display font-extrabold',
  title: 'text-title font-bold',
  headline: 'text-headline font-bold',
  header: 'text-header font-semibold',
  cardTitle: 'text-body font-semibold',
  body: 'text-body',
  label: 'text-small font-semibold',
  small: 'text-small',
  badge: 'text-caption font-semibold',
  caption: 'text-caption',
};

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  inactive: 'text-inactive',
  accentText: 'text-accent-text',
  fair: 'text-fair',
  reminder: 'text-reminder',
  error: 'text-error',
  surface: 'text-surface',
  white: 'text-white',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export default function Text({
  variant = 'body',
  color = 'primary',
  className = '',
  ...textProps
}: TextProps) {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
