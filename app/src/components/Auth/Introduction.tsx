import { View } from 'react-native';

import { Text } from '../Common';

interface IntroductionProps {
  title: string;
  message: string;
}

export default function Introduction({ title, message }: IntroductionProps) {
  return (
    <View className="gap-2 pb-2">
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="px-2 text-center web:text-balance">
        {message}
      </Text>
    </View>
  );
}
