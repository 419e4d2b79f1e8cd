import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useDeckState, useEmptyDeck } from '../../hooks/useDeck';
import { formatNearbyCount } from '../../utils/formatValue';
import { Button, Card, EmptyState, ErrorState, Skeleton } from '../Common';

const SKELETON_DELAY_MS = 600;

function EmptyDeck() {
  const { deck } = useAccount();
  const hasCategory = useDeckState((state) => state.filter.category !== undefined);
  const widerRadius = useEmptyDeck();

  return (
    <EmptyState
      icon="compass-outline"
      title="No more items near you — widen your radius."
      message={
        widerRadius === null
          ? 'There is nothing further out yet either. New items will show up here.'
          : undefined
      }
      action={
        widerRadius
          ? {
              label: `Widen to ${widerRadius.radiusKm} km · ${formatNearbyCount(widerRadius.itemCount)} ${widerRadius.itemCount === 1 ? 'item' : 'items'}`,
              onPress: () => deck.setFilter({ radius: widerRadius.radiusKm }),
            }
          : undefined
      }
    >
      {hasCategory && (
        <Button
          label="Show all categories"
          variant="secondary"
          onPress={() => deck.setFilter({ category: undefined })}
          className="mt-1 min-w-48"
        />
      )}
    </EmptyState>
  );
}

/** What shows while the deck has no card: its empty, error or loading state. */
export default function DeckPlaceholder() {
  const { deck } = useAccount();
  const isExhausted = useDeckState((state) => state.isExhausted);
  const error = useDeckState((state) => state.error);
  const hasJustSwiped = useDeckState((state) => state.lastAction !== null);
  // The read that follows the last card usually ends before a skeleton is worth showing.
  const [isSkeletonVisible, setIsSkeletonVisible] = useState(!hasJustSwiped);
  useEffect(() => {
    const timer = setTimeout(() => setIsSkeletonVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (error) return <ErrorState error={error} onRetry={deck.refresh} />;
  if (isExhausted) return <EmptyDeck />;
  if (!isSkeletonVisible) return null;
  return (
    <Card accessible role="progressbar" aria-label="Loading" className="flex-1">
      <Skeleton className="flex-1" />
      <View className="gap-2.5 p-gutter">
        <Skeleton className="h-5 w-2/3 rounded-full" />
        <Skeleton className="h-3.5 w-1/3 rounded-full" />
      </View>
    </Card>
  );
}
