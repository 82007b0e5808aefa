import {addMilliseconds} from 'date-fns/addMilliseconds';

import type {ServerContext} from '../context';
import {claimJob, type Job} from './jobRepository';
import {type JobHandler, LEASE_DURATION_MS, runJob} from './jobRunner';
import {type BackgroundTask, startPeriodicTask} from './periodicTask';

const POLL_INTERVAL_MS = 100;
/** A limit per type keeps a mail outage from delaying payments. */
const MAX_CONCURRENCY_PER_TYPE = 200;

interface RunningJob {
  type: string;
  controller: AbortController;
  completion: Promise<void>;
}

export function startJobWorker(
  server: ServerContext,
  handlers: Record<string, JobHandler>,
): BackgroundTask {
  const runningJobs = new Set<RunningJob>();

  function hasCapacity(type: string): boolean {
    return (
      [...runningJobs].filter(job => job.type === type).length <
      MAX_CONCURRENCY_PER_TYPE
    );
  }

  function startJob(job: Job, handler: JobHandler): void {
    const controller = new AbortController();
    const runningJob: RunningJob = {
      type: job.type,
      controller,
      completion: runJob(server, job, handler, controller)
        .catch(error =>
          server.logger.error(
            {error, jobId: job.id},
            'Job result was not stored',
          ),
        )
        .finally(() => runningJobs.delete(runningJob)),
    };
    runningJobs.add(runningJob);
  }

  async function startDueJobs(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const types = Object.keys(handlers).filter(hasCapacity);
      const now = server.getCurrentTime();
      const leaseExpiresAt = addMilliseconds(now, LEASE_DURATION_MS);
      const job =
        types.length > 0
          ? await claimJob(server.database, {types, now, leaseExpiresAt})
          : undefined;
      const handler = job && handlers[job.type];
      if (!job || !handler) {
        return;
      }
      startJob(job, handler);
    }
  }

  const poller = startPeriodicTask(server.logger, {
    name: 'claim_jobs',
    intervalMs: POLL_INTERVAL_MS,
    run: startDueJobs,
  });

  return {
    async stop() {
      await poller.stop();
      runningJobs.forEach(job => job.controller.abort());
      await Promise.all([...runningJobs].map(job => job.completion));
    },
  };
}
