import type { Item } from '@fairsies/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { formatWantCount } from '../../config/labels';
import { Banner, Pill } from '../Common';
import ItemPhoto from './ItemPhoto';
import ItemStatusPill from './ItemStatusPill';

/** The photo of the member's own item, with its status and what that status means. */
export default function ItemOverview({ item }: { item: Item }) {
  const navigation = useNavigation();
  const { status, openMatchId: matchId } = item;

  return (
    <>
      <View className="aspect-[16/9] items-start justify-between p-3">
        <ItemPhoto item={item} variant="full" className="absolute inset-0 rounded-card" />
        <ItemStatusPill status={status} />
        {status !== 'swapped' && (
          <Pill tone="surface" icon="heart" label={formatWantCount(item.wantCount)} />
        )}
      </View>
      {matchId !== null && (
        <Banner
          tone="fair"
          icon="heart"
          message="This item has a match"
          action={{ label: 'Open chat', onPress: () => navigation.navigate('Chat', { matchId }) }}
        />
      )}
      {status === 'paused' && (
        <Banner tone="reminder" message="Nobody sees this item until you resume it." />
      )}
      {status === 'swapped' && (
        <Banner tone="fair" icon="checkmark-circle" message="This item has found a new home." />
      )}
      {status === 'hidden' && (
        <Banner
          tone="error"
          message="This item was hidden after a report. Only a moderator can restore it."
        />
      )}
    </>
  );
}
