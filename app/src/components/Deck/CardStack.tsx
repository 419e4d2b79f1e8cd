import type { SwipeDirection } from '@fairsies/contract';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useDeckState } from '../../hooks/useDeck';
import { VISIBLE_CARD_COUNT } from '../../stores/deckStore';
import type { CardFaceProps } from './CardFace';
import SwipeCard, { SWIPE_DURATION_MS, type SwipeCardProps } from './SwipeCard';
import { DIRECTION_SIGNS } from './SwipeStamp';

const NEXT_CARD_SCALE = 0.96;
const TIMING = { duration: SWIPE_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface StackLayerProps extends SwipeCardProps {
  /** The direction of the swipe that was undone to bring this card back. */
  entryDirection?: SwipeDirection;
}

function StackLayer({ isTop, entryDirection, ...cardProps }: StackLayerProps) {
  const { width } = useWindowDimensions();
  const isSwiped = cardProps.exitDirection !== undefined;
  const targetScale = isTop || isSwiped ? 1 : NEXT_CARD_SCALE;
  const scale = useSharedValue(targetScale);
  const entryOffset = useSharedValue(0);

  // A Swiper cannot show its card again, so an undo mounts a new one.
  const [swipeState, setSwipeState] = useState({ isSwiped, undoCount: 0 });
  if (swipeState.isSwiped !== isSwiped) {
    setSwipeState({ isSwiped, undoCount: swipeState.undoCount + (isSwiped ? 0 : 1) });
  }

  useLayoutEffect(() => scale.set(withTiming(targetScale, TIMING)), [scale, targetScale]);
  useLayoutEffect(() => {
    if (!entryDirection) return;
    const moveOffScreen = withTiming(DIRECTION_SIGNS[entryDirection], { duration: 0 });
    entryOffset.set(withSequence(moveOffScreen, withTiming(0, TIMING)));
  }, [entryDirection, entryOffset]);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: entryOffset.get() * width },
      { rotate: `${entryOffset.get() * 15}deg` },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isTop}
      testID={isTop ? 'top-card' : undefined}
      // An animated style is inline on the web, where CSS has no box-none.
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, style]}
    >
      <SwipeCard key={swipeState.undoCount} isTop={isTop} {...cardProps} />
    </Animated.View>
  );
}

/** The next card, the top card and the card that is leaving. Each stays mounted as it moves up. */
export default function CardStack(handlers: Pick<CardFaceProps, 'onOpen' | 'onSafetyRequest'>) {
  const cards = useDeckState((state) => state.cards);
  const lastAction = useDeckState((state) => state.lastAction);
  const layerCards = cards.slice(0, VISIBLE_CARD_COUNT).reverse();
  if (lastAction?.kind === 'swipe') layerCards.push(lastAction.card);

  return (
    <View pointerEvents="box-none" className="absolute inset-0 web:touch-none web:select-none">
      {layerCards.map((card) => {
        const action = lastAction?.card.id === card.id ? lastAction : undefined;
        return (
          <StackLayer
            key={card.id}
            card={card}
            isTop={card.id === cards[0]?.id}
            exitDirection={action?.kind === 'swipe' ? action.direction : undefined}
            entryDirection={action?.kind === 'undo' ? action.direction : undefined}
            {...handlers}
          />
        );
      })}
    </View>
  );
}
