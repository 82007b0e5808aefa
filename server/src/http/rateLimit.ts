import {ApiError} from '@dueback/domain/api/errors';
import {DEFAULT_RATE_LIMIT_PER_MINUTE} from '@dueback/domain/limits';
import {formatCount} from '@dueback/domain/text';
import {MINUTE_MS} from '@dueback/domain/time/constants';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterRes,
} from 'rate-limiter-flexible';

export interface RequestLimiters {
  /** Keyed by user or API key. */
  callerLimiter: RateLimiterMemory;
  /** Keyed by IP address, for public routes. */
  addressLimiter: RateLimiterMemory;
}

/** The counts are local to this instance. */
export function createMinuteLimiter(limitPerMinute: number): RateLimiterMemory {
  return new RateLimiterMemory({
    points: limitPerMinute,
    duration: MINUTE_MS / 1000,
  });
}

export function createRequestLimiters(
  rateLimitPerMinute: number,
): RequestLimiters {
  return {
    callerLimiter: createMinuteLimiter(rateLimitPerMinute),
    // A store's tablets share one address, so a low limit per user does not lower this one.
    addressLimiter: createMinuteLimiter(
      Math.max(rateLimitPerMinute, DEFAULT_RATE_LIMIT_PER_MINUTE),
    ),
  };
}

/** Counts one use of `key`, and throws `rate_limited` when `limiter` has none left. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const delayText = formatCount(
      Math.ceil(rejection.msBeforeNext / MINUTE_MS),
      'minute',
    );
    throw new ApiError(
      'rate_limited',
      `Too many attempts. Try again in ${delayText}.`,
      {
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}
