import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import Button, { type ButtonProps } from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export default function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-border/60">
        <Icon name={icon} size={42} color="inactive" />
      </View>
      <Text variant="header" role="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" className="max-w-72 text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-4 min-w-48 max-w-full" {...action} />}
      {children}
    </ScrollView>
  );
}
