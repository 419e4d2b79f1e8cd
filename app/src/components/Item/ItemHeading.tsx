import type { PublicItem } from '@fairsies/contract';
import { View } from 'react-native';

import { Text } from '../Common';
import ItemTags from './ItemTags';
import ItemValueLabel from './ItemValueLabel';

export default function ItemHeading({ item }: { item: PublicItem }) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1 gap-2">
        <Text variant="headline" role="heading">
          {item.title}
        </Text>
        <ItemTags item={item} />
      </View>
      <ItemValueLabel item={item} />
    </View>
  );
}
