import type { DeckCard } from '@fairsies/contract';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useDeckActions, useDeckState } from '../../hooks/useDeck';
import { Icon, IconButton } from '../Common';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

export default function DeckButtons({ onOpen }: { onOpen: (card: DeckCard) => void }) {
  const { swipeCard, undoSwipe } = useDeckActions();
  const topCard = useDeckState((state) => state.cards[0]);
  const canUndo = useDeckState((state) => state.history.length > 0);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const size = isCompact ? 52 : 68;

  return (
    <View className={`flex-row items-center justify-center gap-5 ${isCompact ? 'py-2' : 'py-3.5'}`}>
      <IconButton
        icon="arrow-undo"
        variant="outlined"
        color="reminder"
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={undoSwipe}
      />
      <IconButton
        icon="close"
        variant="outlined"
        color="accent"
        size={size}
        accessibilityLabel="Pass"
        isDisabled={!topCard}
        onPress={() => topCard && swipeCard(topCard, 'pass')}
      />
      <Pressable
        role="button"
        aria-label="Want"
        disabled={!topCard}
        onPress={() => topCard && swipeCard(topCard, 'want')}
        style={{ width: size, height: size }}
        className={`items-center justify-center rounded-full bg-fair active:opacity-60 ${topCard ? '' : 'opacity-40'}`}
      >
        <Icon name="heart" size={size / 2} color="surface" />
      </Pressable>
      <IconButton
        icon="information"
        variant="outlined"
        color="secondary"
        accessibilityLabel="Details"
        isDisabled={!topCard}
        onPress={() => topCard && onOpen(topCard)}
      />
    </View>
  );
}
