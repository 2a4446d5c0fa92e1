import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { hashToken } from '../modules/auth/tokens.ts';
import { HttpError } from './HttpError.ts';

type RateLimit = { name: string; limit: number; windowSeconds: number };

/** Counts one attempt for `key`, and throws a 429 `HttpError` past the limit. */
export type ConsumeAttempt = (key: string) => Promise<void>;

async function consumePoint(
  limiter: RateLimiterAbstract,
  { name, limit, windowSeconds }: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new HttpError('rate_limited', `${name} limit is ${limit} in ${windowSeconds} seconds`, {
      retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
    });
  }
}

export function createInstanceRateLimiter(rateLimit: RateLimit): ConsumeAttempt {
  const limiter = new RateLimiterMemory({
    points: rateLimit.limit,
    duration: rateLimit.windowSeconds,
  });
  return (key) => consumePoint(limiter, rateLimit, key);
}

/** Counts in PostgreSQL, across all instances. Keys are hashed, since they can be addresses. */
export function createSharedRateLimiter(pool: Pool, rateLimit: RateLimit): ConsumeAttempt {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.limit,
    duration: rateLimit.windowSeconds,
  });
  return (key) => consumePoint(limiter, rateLimit, hashToken(key).toString('base64url'));
}
