import type {BusinessContext} from '../context';
import type {Database} from '../database/connection';
import {createId} from '../database/ids';
import {runTransaction} from '../database/transaction';

export interface Job {
  id: string;
  businessId: string;
  type: string;
  payload: unknown;
  /** 1 on the first run. On a later run, an earlier one may have had any part of its effect. */
  attemptCount: number;
  createdAt: Date;
}

/** Call it in the transaction that makes the work necessary, so that both commit or neither does. */
export async function enqueueJob(
  transaction: Pick<
    BusinessContext,
    'database' | 'businessId' | 'getCurrentTime'
  >,
  type: string,
  payload: unknown,
): Promise<void> {
  const now = transaction.getCurrentTime();
  await transaction.database
    .insertInto('jobs')
    .values({
      id: createId(),
      businessId: transaction.businessId,
      type,
      payloadJson: JSON.stringify(payload),
      attemptCount: 0,
      runAt: now,
      createdAt: now,
    })
    .execute();
}

/** Leases the longest-due job whose type is one of `types`, or returns undefined. */
export function claimJob(
  pool: Database,
  claim: {types: string[]; now: Date; leaseExpiresAt: Date},
): Promise<Job | undefined> {
  return runTransaction({database: pool}, async ({database}) => {
    const row = await database
      .selectFrom('jobs')
      .select([
        'id',
        'businessId',
        'type',
        'payloadJson',
        'attemptCount',
        'createdAt',
      ])
      .where('runAt', '<=', claim.now)
      .where('type', 'in', claim.types)
      .orderBy('runAt')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!row) {
      return undefined;
    }
    const {payloadJson, ...fields} = row;
    const attemptCount = row.attemptCount + 1;
    await database
      .updateTable('jobs')
      .set({attemptCount, runAt: claim.leaseExpiresAt})
      .where('id', '=', row.id)
      .execute();
    return {...fields, attemptCount, payload: JSON.parse(payloadJson)};
  });
}

/** Renews a lease or schedules a retry. Returns false when another worker has claimed the job since. */
export async function rescheduleJob(
  database: Database,
  job: Job,
  runAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('jobs')
    .set({runAt})
    .where('id', '=', job.id)
    .where('attemptCount', '=', job.attemptCount)
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

export async function deleteJob(database: Database, job: Job): Promise<void> {
  await database.deleteFrom('jobs').where('id', '=', job.id).execute();
}
