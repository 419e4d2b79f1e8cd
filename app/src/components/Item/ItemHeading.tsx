import type { PublicItem } from '@fairsies/contract';
import { View } from 'react-native';

import { Text } from '../Common';
import ItemTags from './ItemTags';
import ItemValueLabel from './ItemValueLabel';

export default function ItemHeading({ item }: { item: PublicItem }) {
  return (
    <View className="gap-1">
      <Text variant="headline" role="heading">
        {item.title}
      </Text>
      <View className="flex-row items-center gap-3">
        <ItemTags item={item} className="flex-1" />
        <ItemValueLabel item={item} />
      </View>
    </View>
  );
}
