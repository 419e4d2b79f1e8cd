import type { DeckCard } from '@fairsies/contract';
import { View } from 'react-native';

import { Text } from '../Common';
import ItemPhoto from './ItemPhoto';

interface FairForBadgeProps {
  item: DeckCard['fairFor'];
  className?: string;
}

/** Names the viewer's item that another member's item is fair for. */
export default function FairForBadge({ item, className = '' }: FairForBadgeProps) {
  if (!item) return null;
  return (
    <View
      className={`max-w-full flex-row items-center gap-2 self-start rounded-full bg-fair-soft p-1 pr-3 ${className}`}
    >
      <ItemPhoto item={item} className="h-7 w-7 rounded-full" />
      <Text variant="small" color="fair" numberOfLines={1} className="shrink">
        Fair for your{' '}
        <Text variant="label" color="fair">
          {item.title}
        </Text>
      </Text>
    </View>
  );
}
