import {MINUTE_MS} from '@dueback/domain/time/constants';
import {addMilliseconds} from 'date-fns/addMilliseconds';

import type {BusinessContext, ServerContext} from '../context';
import {deleteJob, type Job, rescheduleJob} from './jobRepository';

export const LEASE_DURATION_MS = 15_000;
const LEASE_RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 3;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Nothing when the job is finished, or the delay before it must run again. */
export type JobResult = {retryAfterMs: number} | void;

/**
 * A handler that throws is retried with exponential backoff. `signal` aborts
 * when the server stops or the lease is lost.
 */
export type JobHandler = (
  context: BusinessContext,
  job: Job,
  signal: AbortSignal,
) => Promise<JobResult>;

/**
 * Returns a delay in proportion to the job's age, so that delays grow
 * exponentially. `attemptCount` is not used, because polling also increments it.
 */
export function calculateBackoffMs(job: Job, now: Date, ageRatio = 1): number {
  const delayMs = (now.getTime() - job.createdAt.getTime()) * ageRatio;
  return Math.min(
    Math.max(delayMs, INITIAL_RETRY_DELAY_MS),
    MAX_RETRY_DELAY_MS,
  );
}

async function invokeHandler(
  server: ServerContext,
  job: Job,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<JobResult> {
  try {
    return await handler(
      {...server, businessId: job.businessId, user: null},
      job,
      signal,
    );
  } catch (error) {
    if (signal.aborted) {
      return {retryAfterMs: 0};
    }
    server.logger.error(
      {error, jobId: job.id, type: job.type, attemptCount: job.attemptCount},
      'Job failed',
    );
    return {retryAfterMs: calculateBackoffMs(job, server.getCurrentTime())};
  }
}

/** Runs a claimed job while renewing its lease, then deletes or reschedules it. */
export async function runJob(
  server: ServerContext,
  job: Job,
  handler: JobHandler,
  controller: AbortController,
): Promise<void> {
  const postponeJob = (delayMs: number): Promise<boolean> =>
    rescheduleJob(
      server.database,
      job,
      addMilliseconds(server.getCurrentTime(), delayMs),
    );

  async function renewLease(): Promise<void> {
    try {
      if (!(await postponeJob(LEASE_DURATION_MS))) {
        controller.abort();
      }
    } catch (error) {
      server.logger.warn({error, jobId: job.id}, 'Lease renewal failed');
    }
  }

  let renewal = Promise.resolve();
  const renewalTimer = setInterval(() => {
    renewal = renewal.then(renewLease);
  }, LEASE_RENEWAL_INTERVAL_MS);
  const result = await invokeHandler(server, job, handler, controller.signal);
  clearInterval(renewalTimer);
  // A renewal in progress would overwrite the retry time.
  await renewal;

  await (result
    ? postponeJob(result.retryAfterMs)
    : deleteJob(server.database, job));
}
