import type { ItemValue } from '@fairsies/contract';
import { View } from 'react-native';

import { formatValue } from '../../utils/formatValue';
import { Text } from '../Common';

const MAX_HEADLINE_LENGTH = 7;

export default function ItemValueLabel({ item }: { item: ItemValue }) {
  const amount = formatValue(item);
  return (
    <View className="items-end">
      <Text
        variant={amount.length > MAX_HEADLINE_LENGTH ? 'label' : 'headline'}
        maxFontSizeMultiplier={1.3}
      >
        {amount}
      </Text>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        value
      </Text>
    </View>
  );
}
