import type { City } from '@fairsies/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';

/** Returns the world's best results, then the smaller towns of `homeCountry`. */
export function useCitySearch(query: string, homeCountry?: string): UseQueryResult<City[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.cities(query, homeCountry),
    async queryFn({ signal }) {
      const responses = await Promise.all(
        [...new Set([undefined, homeCountry])].map((country) =>
          api.searchCities({ query: { query, country }, signal }),
        ),
      );
      const cities = responses.flatMap((response) => response.cities);
      return [...new Map(cities.map((city) => [city.id, city])).values()];
    },
    placeholderData: keepPreviousData,
  });
}
