import type { Item } from '@fairsies/contract';
import { Pressable, View } from 'react-native';

import { formatWantCount, ITEM_STATUS_LABELS } from '../../config/labels';
import { formatValue } from '../../utils/formatValue';
import { Card, Pill, Text } from '../Common';
import ItemPhoto from './ItemPhoto';
import ItemStatusPill from './ItemStatusPill';

interface ItemTileProps {
  item: Item;
  onPress: () => void;
}

export default function ItemTile({ item, onPress }: ItemTileProps) {
  const { title, status, wantCount } = item;
  const valueLabel = `Value ${formatValue(item)}`;
  const hasWants = wantCount > 0 && status !== 'swapped';
  const labels = [title, ITEM_STATUS_LABELS[status], valueLabel];
  if (hasWants) labels.push(formatWantCount(wantCount));

  return (
    <Pressable
      role="button"
      aria-label={labels.join(', ')}
      onPress={onPress}
      className="grow p-1.5 active:opacity-70"
    >
      <Card className="grow">
        <View className="aspect-square items-start justify-between p-2">
          <ItemPhoto item={item} className="absolute inset-0" />
          <ItemStatusPill status={status} />
          {hasWants && (
            <Pill
              tone="surface"
              icon="heart"
              label={`${wantCount} ${wantCount === 1 ? 'want' : 'wants'}`}
            />
          )}
        </View>
        <View className="px-3 py-2.5">
          <Text variant="cardTitle" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {valueLabel}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}
