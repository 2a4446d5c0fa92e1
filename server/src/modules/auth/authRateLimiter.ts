import type { Dependencies } from '../../dependencies.ts';
import { createSharedRateLimiter, type ConsumeAttempt } from '../../http/rateLimits.ts';

/** Every route that checks a password or code shares this count per client address or email. */
export function createAuthRateLimiter({ pool, config }: Dependencies): ConsumeAttempt {
  return createSharedRateLimiter(pool, {
    name: 'authentication attempt',
    limit: config.AUTH_RATE_LIMIT_PER_MINUTE,
    windowSeconds: 60,
  });
}
