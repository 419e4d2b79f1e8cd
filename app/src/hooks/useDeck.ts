import type { DeckCard, SwipeDirection, WiderRadius } from '@fairsies/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useMember } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';
import type { DeckState } from '../stores/deckStore';
import { describeCard } from '../utils/describeCard';
import { playHaptic } from '../utils/haptics';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const EMPTY_DECK_POLL_INTERVAL_MS = 20_000;

export interface DeckActions {
  /** Records a completed drag. */
  commitDrag(card: DeckCard, direction: SwipeDirection): void;
  /** `swipeCard` and `undoSwipe` do nothing during a drag, whose outcome is not yet recorded. */
  swipeCard(card: DeckCard, direction: SwipeDirection): void;
  undoSwipe(): void;
  setDragging(cardId: string, isDragging: boolean): void;
}

export function useDeckState<Slice>(selector: (state: DeckState) => Slice): Slice {
  return useStore(useAccount().deck.store, selector);
}

export function useDeckActions(): DeckActions {
  const { deck } = useAccount();
  return useMemo(() => {
    function runButtonAction(action: () => void): void {
      if (deck.store.getState().draggedCardId !== null) return;
      action();
      const [topCard] = deck.store.getState().cards;
      if (topCard) AccessibilityInfo.announceForAccessibility(describeCard(topCard));
    }
    function commitDrag(card: DeckCard, direction: SwipeDirection): void {
      deck.swipeCard(card, direction);
      playHaptic(direction);
    }
    return {
      commitDrag,
      swipeCard: (card, direction) => runButtonAction(() => commitDrag(card, direction)),
      undoSwipe: () => runButtonAction(deck.undoSwipe),
      setDragging: deck.setDragging,
    };
  }, [deck]);
}

/** Returns the deck's radius filter, or the radius of the profile when none is set. */
export function useDeckRadius(): number {
  const { radiusKm } = useMember();
  return useDeckState((state) => state.filter.radius) ?? radiusKm;
}

/** Polls for new cards, and returns the next radius that has some. For the empty state. */
export function useEmptyDeck(): WiderRadius | null | undefined {
  const { api, deck } = useAccount();
  const query = {
    category: useDeckState((state) => state.filter.category),
    radius: useDeckRadius(),
  };
  const queryKey = queryKeys.widerRadius(query);

  useRefetchOnFocus(queryKey);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(deck.revalidate, EMPTY_DECK_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [deck]),
  );

  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api.getWiderRadius({ query, signal }),
    gcTime: 0,
  }).data?.widerRadius;
}
