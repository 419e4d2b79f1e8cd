import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../Common';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

export default function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View className="gap-2">
      {!!title && (
        <Text variant="label" color="secondary" role="heading" className="px-1">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={`border-border ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
