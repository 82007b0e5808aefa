import {MAX_SIGN_IN_ATTEMPTS_PER_MINUTE} from '@dueback/domain/limits';
import type {Pool} from 'mysql2';
import {RateLimiterMySQL} from 'rate-limiter-flexible';

import {consumeRateLimit, createMinuteLimiter} from '../../http/rateLimit';
import {hashText} from '../../secrets';

const WINDOW_SECONDS = 15 * 60;
const MAX_ATTEMPTS_PER_ADDRESS = 10;
const MAX_ATTEMPTS_PER_SUBJECT = 50;

interface Attempt {
  /** The throttled key, such as `login:` followed by the e-mail address. */
  subject: string;
  ipAddress: string | undefined;
}

/**
 * Throttles guesses of a secret across instances, and bounds the password
 * hashing that one address can cause on this instance.
 */
export interface AttemptLimiter {
  /** Throws `rate_limited` when there have been too many attempts. */
  consumeAttempt(attempt: Attempt): Promise<void>;
  resetAttempts(attempt: Attempt): Promise<void>;
}

function getAddressKey({subject, ipAddress}: Attempt): string {
  return hashText(`${ipAddress} ${subject}`);
}

export function createAttemptLimiter(
  pool: Pool,
  databaseUrl: string,
): AttemptLimiter {
  const storeOptions = {
    storeClient: pool,
    storeType: 'pool',
    dbName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    tableName: 'attempt_limits',
    tableCreated: true,
    duration: WINDOW_SECONDS,
  };
  const addressLimiter = new RateLimiterMySQL({
    ...storeOptions,
    keyPrefix: 'address',
    points: MAX_ATTEMPTS_PER_ADDRESS,
  });
  const subjectLimiter = new RateLimiterMySQL({
    ...storeOptions,
    keyPrefix: 'subject',
    points: MAX_ATTEMPTS_PER_SUBJECT,
  });
  const hashingLimiter = createMinuteLimiter(MAX_SIGN_IN_ATTEMPTS_PER_MINUTE);

  return {
    async consumeAttempt(attempt) {
      await consumeRateLimit(addressLimiter, getAddressKey(attempt));
      await consumeRateLimit(subjectLimiter, hashText(attempt.subject));
      // Counted last, so that a throttled tablet does not lock out the others at its address.
      await consumeRateLimit(hashingLimiter, String(attempt.ipAddress));
    },
    async resetAttempts(attempt) {
      await addressLimiter.delete(getAddressKey(attempt));
      await subjectLimiter.delete(hashText(attempt.subject));
    },
  };
}
