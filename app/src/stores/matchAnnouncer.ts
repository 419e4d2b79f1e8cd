import type { ApiClient, Match } from '@fairsies/contract';
import { createStore, type StoreApi } from 'zustand';

interface AnnouncerState {
  /** New matches that await their match moment or toast, oldest first. */
  pendingMatches: Match[];
  isDeckFocused: boolean;
}

/** Merges the socket event, the swipe result and the match summary into one announcement. */
export interface MatchAnnouncer {
  store: StoreApi<AnnouncerState>;
  addMatches(matches: Match[]): void;
  /** Records that the match was announced, so that no device announces it again. */
  markSeen(matchId: string): void;
  /** Marks every pending match seen and removes it. */
  markAllSeen(): void;
  removeMatch(matchId: string): void;
  setDeckFocused(isDeckFocused: boolean): void;
}

export function createMatchAnnouncer(api: Pick<ApiClient, 'markMatchSeen'>): MatchAnnouncer {
  const store = createStore<AnnouncerState>(() => ({ pendingMatches: [], isDeckFocused: false }));
  const seenMatchIds = new Set<string>();

  function markSeen(matchId: string): void {
    seenMatchIds.add(matchId);
    // After a failure the next summary lists the match again, which repeats this request.
    api.markMatchSeen({ params: { id: matchId } }).catch(() => undefined);
  }

  return {
    store,
    addMatches(matches) {
      const pendingMatches = [...store.getState().pendingMatches];
      for (const match of matches) {
        if (match.isSeen || pendingMatches.some(({ id }) => id === match.id)) continue;
        if (seenMatchIds.has(match.id)) markSeen(match.id);
        else pendingMatches.push(match);
      }
      store.setState({ pendingMatches });
    },
    markSeen,
    markAllSeen() {
      for (const { id } of store.getState().pendingMatches) markSeen(id);
      store.setState({ pendingMatches: [] });
    },
    removeMatch(matchId) {
      store.setState(({ pendingMatches }) => ({
        pendingMatches: pendingMatches.filter(({ id }) => id !== matchId),
      }));
    },
    setDeckFocused: (isDeckFocused) => store.setState({ isDeckFocused }),
  };
}
