import {setTimeout as sleep} from 'node:timers/promises';

import type {Database} from './connection';
import {isDatabaseError} from './errors';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_JITTER_MS = 20;

/**
 * Runs `operation` with a copy of `context` whose `database` is a transaction.
 * A deadlock runs it again, so it must have no effect outside the database.
 *
 * Lock in this order: idempotency key, order, customer, reader, stock rows by
 * item id, coupon, order counter, report totals by key, event counter.
 */
export async function runTransaction<
  Context extends {database: Database},
  Result,
>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await context.database
        .transaction()
        .execute(database => operation({...context, database}));
    } catch (error) {
      if (
        !isDatabaseError(error, 'deadlock') ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
      await sleep(Math.random() * RETRY_JITTER_MS * attemptCount);
    }
  }
}

/** Runs several reads against one consistent state of the database, without locks. */
export function readSnapshot<Context extends {database: Database}, Result>(
  context: Context,
  operation: (snapshot: Context) => Promise<Result>,
): Promise<Result> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(database => operation({...context, database}));
}
