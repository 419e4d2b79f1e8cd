import type { Match } from '@fairsies/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { restartQueries, updateCachedMatch } from '../services/matchCache';
import {
  fetchMessageHistory,
  mergeMessages,
  type MessageHistory,
} from '../services/messageHistory';
import { queryKeys } from '../services/queryClient';
import { useConnectionEvent, useIsOffline } from './useConnection';

/** Loads a chat, and catches up by `since` whenever it is opened or the socket reconnects. */
export function useMessageHistory(matchId: string): UseQueryResult<MessageHistory> {
  const { api, queryClient } = useAccount();
  const queryKey = queryKeys.messages(matchId);
  const getCachedHistory = (): MessageHistory | undefined => queryClient.getQueryData(queryKey);
  useConnectionEvent('connected', () => restartQueries(queryClient, queryKey));

  return useQuery({
    queryKey,
    async queryFn({ signal }) {
      const history = await fetchMessageHistory(api, matchId, getCachedHistory(), signal);
      // Socket events and older pages can reach the cache during the request.
      return mergeMessages(history, getCachedHistory()?.messages ?? []);
    },
    staleTime: 0,
  });
}

/** The mutation adds the page before the given sequence to the history. */
export function useOlderMessages(matchId: string): UseMutationResult<void, Error, number> {
  const { api, queryClient } = useAccount();
  return useMutation({
    async mutationFn(before) {
      const { messages } = await api.listMessages({ params: { id: matchId }, query: { before } });
      queryClient.setQueryData<MessageHistory>(
        queryKeys.messages(matchId),
        (history) => history && mergeMessages(history, messages),
      );
    },
  });
}

/** Marks `match` read up to `syncedSequence` while its chat is on screen. */
export function useReadReceipt(match: Match, syncedSequence: number | undefined): void {
  const { api, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const shouldMarkRead = isFocused && (match.unreadCount > 0 || !match.isOpened);

  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      api.markMatchRead({ params: { id: match.id }, body: { sequence } }),
    onSuccess(_, sequence) {
      updateCachedMatch(queryClient, match.id, (cached) => ({
        ...cached,
        isOpened: true,
        unreadCount: (cached.lastMessage?.sequence ?? 0) > sequence ? cached.unreadCount : 0,
      }));
      restartQueries(queryClient, queryKeys.matchSummary);
    },
  });

  // isOffline is a dependency so that a failed request is repeated after reconnecting.
  useEffect(() => {
    if (shouldMarkRead && syncedSequence !== undefined) markRead(syncedSequence);
  }, [shouldMarkRead, syncedSequence, markRead, isOffline]);
}
