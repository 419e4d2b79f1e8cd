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
      <Text color="secondary" className="max-w-[272px] self-center text-center">
        {message}
      </Text>
    </View>
  );
}
