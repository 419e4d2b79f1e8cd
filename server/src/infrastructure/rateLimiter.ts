import { ApiError } from '@fairsies/contract';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { computeKeyedHash } from './keyedHash';

const WINDOW_MINUTES = 10;

/** Requests allowed per subject in each window. */
export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: 5,
  codesPerNetwork: 100,
  signInsPerNetwork: 500,
  uploads: 250,
  suggestions: 250,
  messages: 1500,
  reports: 30,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
type RateLimitName = keyof RateLimits;

const MEMBER_FACING_NOUNS: Record<RateLimitName, string> = {
  codesPerAddress: 'codes for one address',
  codesPerNetwork: 'codes from one network',
  signInsPerNetwork: 'sign-in attempts from one network',
  uploads: 'photos',
  suggestions: 'photo readings',
  messages: 'messages',
  reports: 'reports',
};

export interface RateLimiter {
  /** Counts one request of `subject`, across server processes. Throws RATE_LIMITED past the limit. */
  consumeQuota(name: RateLimitName, subject: string): Promise<void>;
}

export function createRateLimiter(
  pool: pg.Pool,
  limits: RateLimits,
  secretKey: string,
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(limits).map(([name, points]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: WINDOW_MINUTES * 60,
      }),
    ]),
  ) as Record<RateLimitName, RateLimiterPostgres>;

  return {
    async consumeQuota(name, subject) {
      try {
        await limiters[name].consume(computeKeyedHash(secretKey, 'rate-limit', subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(
          'RATE_LIMITED',
          `The limit is ${limits[name]} ${MEMBER_FACING_NOUNS[name]} in ${WINDOW_MINUTES} minutes. Try again in ${Math.ceil(error.msBeforeNext / 60_000)} min.`,
        );
      }
    },
  };
}
