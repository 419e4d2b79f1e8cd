import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../context/AccountContext';
import type { QueuedMessage } from '../stores/offlineQueue';

/** Returns the refused messages of a match, then its unsent ones, each oldest first. */
export function useQueuedMessages(matchId: string): QueuedMessage[] {
  return useStore(
    useAccount().queue.store,
    useShallow(({ entries, refusedMessages }) =>
      [...refusedMessages, ...entries.filter((entry) => entry.kind === 'message')].filter(
        (message) => message.matchId === matchId,
      ),
    ),
  );
}
