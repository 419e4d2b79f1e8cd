import type { City } from '@fairsies/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';

export function useCitySearch(query: string, country?: string): UseQueryResult<City[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.cities(query, country),
    queryFn: async ({ signal }) =>
      (await api.searchCities({ query: { query, country }, signal })).cities,
    placeholderData: keepPreviousData,
  });
}
