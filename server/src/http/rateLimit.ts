import {ApiError} from '@dueback/domain/api/errors';
import {formatCount} from '@dueback/domain/text';
import {MINUTE_MS} from '@dueback/domain/time/constants';
import {type RateLimiterAbstract, RateLimiterRes} from 'rate-limiter-flexible';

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
