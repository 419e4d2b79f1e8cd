import type { MatchSummary } from '@fairsies/contract';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';

export function useMatchSummary(): MatchSummary | undefined {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.matchSummary,
    queryFn: ({ signal }) => api.getMatchSummary({ signal }),
  }).data;
}
