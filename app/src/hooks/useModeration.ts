import type { Report, ReportStatus } from '@fairsies/contract';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';
import { showErrorToast, showToast } from '../utils/showToast';

const CONFIRMATIONS = {
  dismissReport: 'Report dismissed',
  hideItem: 'Item hidden',
  restoreItem: 'Item restored',
  suspendMember: 'Member suspended',
  reinstateMember: 'Member reinstated',
};

export type ModerationAction = keyof typeof CONFIRMATIONS;

export function useReports(status: ReportStatus): UseInfiniteQueryResult<Report[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...queryKeys.reports, status],
    queryFn: ({ pageParam, signal }) =>
      api.listReports({ query: { status, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reports),
    staleTime: 0,
  });
}

/** The mutation takes the id of the report, item or member that `action` applies to. */
export function useModerationAction(
  action: ModerationAction,
): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation<void, Error, string>({
    mutationFn: (id) => api[action]({ params: { id } }),
    onSuccess: () => showToast({ type: 'success', title: CONFIRMATIONS[action] }),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.reports }),
  });
}
