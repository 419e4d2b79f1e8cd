import type { Match, MatchPage, Message } from '@fairsies/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { mergeMessages, type MessageHistory } from './messageHistory';
import { queryKeys } from './queryClient';

/** Unlike `invalidateQueries` alone, also restarts a first fetch, whose response can be outdated. */
export function restartQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

export function findListedMatch(queryClient: QueryClient, matchId: string): Match | undefined {
  return queryClient
    .getQueryData<InfiniteData<MatchPage>>(queryKeys.matchList)
    ?.pages.flatMap((page) => page.matches)
    .find((match) => match.id === matchId);
}

/** Applies `update` to a match in the list and in its own query, and refetches where that is not enough. */
export function updateCachedMatch(
  queryClient: QueryClient,
  matchId: string,
  update: (match: Match) => Match,
): void {
  const detailKey = queryKeys.match(matchId);
  const isSettled = (queryKey: QueryKey): boolean => {
    const state = queryClient.getQueryState(queryKey);
    return state?.status === 'success' && state.fetchStatus === 'idle' && !state.isInvalidated;
  };
  const isDetailCurrent = isSettled(detailKey);
  const isListCurrent = isSettled(queryKeys.matchList) && findListedMatch(queryClient, matchId);

  queryClient.setQueryData<Match>(detailKey, (match) => match && update(match));
  queryClient.setQueryData<InfiniteData<MatchPage>>(
    queryKeys.matchList,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          matches: page.matches.map((match) => (match.id === matchId ? update(match) : match)),
        })),
      },
  );
  if (!isDetailCurrent) restartQueries(queryClient, detailKey);
  if (!isListCurrent) restartQueries(queryClient, queryKeys.matchList);
}

export function cacheMatch(queryClient: QueryClient, match: Match): void {
  updateCachedMatch(queryClient, match.id, () => match);
  restartQueries(queryClient, queryKeys.matchSummary);
}

export function cacheMessage(queryClient: QueryClient, message: Message, memberId: string): void {
  const historyKey = queryKeys.messages(message.matchId);
  const history = queryClient.setQueryData<MessageHistory>(
    historyKey,
    (cached) => cached && mergeMessages(cached, [message]),
  );
  if (!history || history.syncedSequence < message.sequence)
    restartQueries(queryClient, historyKey);

  const isIncoming = message.senderId !== memberId;
  updateCachedMatch(queryClient, message.matchId, (match) =>
    message.sequence > (match.lastMessage?.sequence ?? 0)
      ? { ...match, lastMessage: message, unreadCount: match.unreadCount + (isIncoming ? 1 : 0) }
      : match,
  );
  if (isIncoming) restartQueries(queryClient, queryKeys.matchSummary);
}
