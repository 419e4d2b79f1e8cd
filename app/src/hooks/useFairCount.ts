import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';
import { useDebouncedValue } from './useDebouncedValue';

/** Counts the nearby items that are fair for `value`. Undefined until the count for it arrives. */
export function useFairCount(value: number | null, currency: string): number | undefined {
  const { api } = useAccount();
  const isSettled = useDebouncedValue(value) === value;

  return useQuery({
    queryKey: queryKeys.fairCount(value, currency),
    queryFn:
      value !== null && isSettled
        ? ({ signal }) => api.getFairCount({ query: { value, currency }, signal })
        : skipToken,
  }).data?.itemCount;
}
