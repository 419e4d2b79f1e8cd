import { DEFAULT_RATE_LIMITS, type RateLimits } from '@fairsies/server/infrastructure/rateLimiter';

export const UNLIMITED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, 1e9]),
) as RateLimits;
