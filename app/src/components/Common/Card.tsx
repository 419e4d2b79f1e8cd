import { View, type ViewProps } from 'react-native';

export default function Card({ className = '', ...viewProps }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...viewProps}
    />
  );
}
