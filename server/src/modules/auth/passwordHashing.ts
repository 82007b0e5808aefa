import {hash, verify} from '@node-rs/argon2';
import createConcurrencyLimit from 'p-limit';

/** Each Argon2 call takes 19 MB and one of the four threads that also verify tokens and compress responses. */
const MAX_CONCURRENT_HASH_COUNT = 2;

const limitConcurrency = createConcurrencyLimit(MAX_CONCURRENT_HASH_COUNT);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password));
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return limitConcurrency(() => verify(passwordHash, password));
}
