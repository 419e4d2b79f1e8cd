import type { SwipeDirection } from '@fairsies/contract';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDeckActions } from '../../hooks/useDeck';
import { detectFlick, type DragSample } from '../../utils/detectFlick';
import { playHaptic } from '../../utils/haptics';
import CardFace, { type CardFaceProps } from './CardFace';
import SwipeStamp, { DIRECTION_SIGNS } from './SwipeStamp';

export const SWIPE_DURATION_MS = 220;

export interface SwipeCardProps extends CardFaceProps {
  /** Set once the card's swipe is recorded. A card that is still in place then leaves. */
  exitDirection?: SwipeDirection;
}

/**
 * One draggable card. Each card has its own `Swiper`, because one that is given a changing array
 * loses its index. `Swiper` renders again only when its `cards` prop changes.
 */
export default function SwipeCard({
  card,
  isTop,
  exitDirection,
  onOpen,
  onSafetyRequest,
}: SwipeCardProps) {
  const { commitDrag, setDragging } = useDeckActions();
  const threshold = useWindowDimensions().width / 4;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const swiperRef = useRef<Swiper<Pick<CardFaceProps, 'card' | 'isTop'>>>(null);
  const dragSamples = useRef<DragSample[]>([]);
  const hasLeft = useRef(false);

  useEffect(() => {
    if (!exitDirection || hasLeft.current) return;
    progress.set(DIRECTION_SIGNS[exitDirection]);
    if (exitDirection === 'want') swiperRef.current?.swipeRight();
    else swiperRef.current?.swipeLeft();
  }, [exitDirection, progress]);

  useEffect(() => () => setDragging(card.id, false), [card.id, setDragging]);

  const handleSwiping = (offsetX: number) => {
    const previousSample = dragSamples.current.at(-1);
    if (!previousSample) setDragging(card.id, true);
    else if (Math.abs(previousSample.offsetX) <= threshold && Math.abs(offsetX) > threshold) {
      playHaptic('threshold');
    }
    dragSamples.current.push({ offsetX, timeMs: performance.now() });
    progress.set(offsetX / threshold);
  };

  const handleSwipeAborted = () => {
    const direction = detectFlick(dragSamples.current, performance.now());
    if (direction) commitDrag(card, direction);
    else progress.set(withTiming(0));
    setDragging(card.id, false);
    // A browser follows the release with a click, which must not count as a tap.
    setTimeout(() => (dragSamples.current = []));
  };

  const handleSwiped = (direction: SwipeDirection) => {
    hasLeft.current = true;
    if (!exitDirection) commitDrag(card, direction);
    setDragging(card.id, false);
  };

  const isTap = () => dragSamples.current.length === 0;

  // A stable element lets React skip the content when Swiper renders during a drag.
  const content = (
    <>
      <CardFace
        card={card}
        isTop={isTop}
        onOpen={() => isTap() && onOpen(card)}
        onSafetyRequest={(request) => isTap() && onSafetyRequest(request)}
      />
      <SwipeStamp direction="want" progress={progress} />
      <SwipeStamp direction="pass" progress={progress} />
    </>
  );

  return (
    <Swiper
      ref={swiperRef}
      cards={[{ card, isTop }]}
      renderCard={() => content}
      backgroundColor="transparent"
      cardStyle={styles.card}
      // A leaving card still covers the top one, and must not take the next drag.
      pointerEvents={isTop ? 'box-none' : 'none'}
      horizontalThreshold={threshold}
      disableTopSwipe
      disableBottomSwipe
      swipeAnimationDuration={isMotionReduced ? 0 : SWIPE_DURATION_MS}
      onSwiping={handleSwiping}
      onSwipedAborted={handleSwipeAborted}
      onSwipedLeft={() => handleSwiped('pass')}
      onSwipedRight={() => handleSwiped('want')}
    />
  );
}

const styles = StyleSheet.create({
  card: { top: 0, left: 0, width: '100%', height: '100%' },
});
