import type { DeckFilter } from '@fairsies/contract';
import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from './apiErrors';

const STALE_TIME_MS = 30_000;

export const queryKeys = {
  items: ['items'],
  wants: ['wants'],
  wantList: ['wants', 'list'],
  listingHint: ['wants', 'listingHint'],
  fairCount: (value: number | null, currency: string) => ['fairCount', value, currency] as const,
  widerRadius: (filter: DeckFilter) => ['widerRadius', filter] as const,
  matches: ['matches'],
  matchList: ['matches', 'list'],
  matchSummary: ['matches', 'summary'],
  match: (matchId: string) => ['matches', 'detail', matchId] as const,
  messages: (matchId: string) => ['messages', matchId] as const,
  blocks: ['blocks'],
  reports: ['reports'],
  cities: (query: string, country?: string) => ['cities', query, country] as const,
} as const;

export function createQueryClient(isOffline: () => boolean): QueryClient {
  // With networkMode 'always', an offline request fails instead of pausing, so screens can say why.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error) && !isOffline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
