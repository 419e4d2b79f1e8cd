import type { Match, MatchPage } from '@fairsies/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { findListedMatch } from '../services/matchCache';
import { queryKeys } from '../services/queryClient';

export function getActivityTimestamp(match: Match): string {
  return match.lastMessage?.sentAt ?? match.createdAt;
}

/** A new message reorders the list, which can also repeat a match on two pages. */
function selectMatches({ pages }: InfiniteData<MatchPage>): Match[] {
  const matchesById = new Map(
    pages.flatMap((page) => page.matches).map((match) => [match.id, match]),
  );
  const getTime = (match: Match): number => Date.parse(getActivityTimestamp(match));
  return [...matchesById.values()].sort((first, second) => getTime(second) - getTime(first));
}

export function useMatches(): UseInfiniteQueryResult<Match[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.matchList,
    queryFn: ({ pageParam, signal }) => api.listMatches({ query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectMatches,
  });
}

export function useMatch(matchId: string): UseQueryResult<Match> {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.match(matchId),
    queryFn: ({ signal }) => api.getMatch({ params: { id: matchId }, signal }),
    initialData: () => findListedMatch(queryClient, matchId),
    staleTime: 0,
  });
}

export function useMatchAction(
  matchId: string,
  action: 'markMatchSwapped' | 'cancelMatch',
): UseMutationResult<Match, Error, void> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api[action]({ params: { id: matchId } }),
    // The response is not cached, because the other member's action can overtake it on the socket.
    onSuccess: () =>
      Promise.all(
        [queryKeys.matches, queryKeys.items].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
