import type { Match } from '@fairsies/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { playHaptic } from '../utils/haptics';
import { showToast } from '../utils/showToast';
import { useMatchSummary } from './useMatchSummary';

/** Collects the matches made while the member was away, and shows a toast outside the Deck. */
export function useMatchAnnouncements(): void {
  const { matchAnnouncer } = useAccount();
  const navigation = useNavigation();
  const unseenMatches = useMatchSummary()?.unseenMatches;

  useEffect(
    () =>
      matchAnnouncer.store.subscribe(({ pendingMatches, isDeckFocused }) => {
        const [match] = pendingMatches;
        if (!match || isDeckFocused) return;
        matchAnnouncer.markAllSeen();
        showToast(
          pendingMatches.length === 1
            ? {
                type: 'match',
                title: `New match with ${match.otherMember.displayName}`,
                message: 'Tap to say hello',
                onPress: () => navigation.navigate('Chat', { matchId: match.id }),
              }
            : {
                type: 'match',
                title: `${pendingMatches.length} new matches`,
                onPress: () => navigation.navigate('Tabs', { screen: 'Matches' }, { pop: true }),
              },
        );
      }),
    [matchAnnouncer, navigation],
  );

  useEffect(() => matchAnnouncer.addMatches(unseenMatches ?? []), [matchAnnouncer, unseenMatches]);
}

/** Returns the match that the Deck should show now. It waits while `isDeferred` is true. */
export function useMatchMoment(isDeferred: boolean): Match | undefined {
  const { matchAnnouncer } = useAccount();
  const match = useStore(matchAnnouncer.store, ({ pendingMatches, isDeckFocused }) =>
    isDeckFocused && !isDeferred ? pendingMatches[0] : undefined,
  );

  useFocusEffect(
    useCallback(() => {
      matchAnnouncer.setDeckFocused(true);
      return () => matchAnnouncer.setDeckFocused(false);
    }, [matchAnnouncer]),
  );

  useEffect(() => {
    if (!match) return;
    matchAnnouncer.markSeen(match.id);
    playHaptic('success');
  }, [match, matchAnnouncer]);

  return match;
}
