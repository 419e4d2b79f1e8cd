import type { Want } from '@fairsies/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';
import { getQueuedActions } from '../stores/offlineQueue';
import { formatValue } from '../utils/formatValue';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** Lists the member's wants, without those whose removal is still queued. */
export function useWants(): UseInfiniteQueryResult<Want[]> {
  const { api, queue } = useAccount();
  const queuedActions = getQueuedActions(useStore(queue.store));
  useRefetchOnFocus(queryKeys.wantList);

  return useInfiniteQuery({
    queryKey: queryKeys.wantList,
    queryFn: ({ pageParam, signal }) => api.listWants({ query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap((page) => page.wants).filter(({ id }) => queuedActions.get(id) !== 'undo'),
  });
}

/** Says what to list next, when the member has wants that none of their items is fair for. */
export function useListingHint(): string | null {
  const { api } = useAccount();
  useRefetchOnFocus(queryKeys.listingHint);
  const hint = useQuery({
    queryKey: queryKeys.listingHint,
    queryFn: ({ signal }) => api.getListingHint({ signal }),
  }).data?.hint;
  if (!hint) return null;
  return `Something worth about ${formatValue(hint)} would be fair for ${hint.wantCount} of your wants`;
}
