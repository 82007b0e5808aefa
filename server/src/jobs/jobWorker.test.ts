import {randomUUID} from 'node:crypto';
import {once} from 'node:events';

import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';

import {setUpTestServer} from '../../test/testServer';
import {claimJob, enqueueJob} from './jobRepository';
import {LEASE_DURATION_MS} from './jobRunner';
import {startJobWorker} from './jobWorker';

const server = setUpTestServer();
let type;

beforeEach(() => {
  type = randomUUID();
});

const enqueueTestJob = (payload = 0) =>
  enqueueJob({...server.context, businessId: 'business'}, type, payload);

const listJobs = () =>
  server.context.database
    .selectFrom('jobs')
    .selectAll()
    .where('type', '=', type)
    .execute();

function claimTestJob(clockOffsetMs = 0) {
  const nowMs = server.context.getCurrentTime().getTime() + clockOffsetMs;
  return claimJob(server.context.database, {
    types: [type],
    now: new Date(nowMs),
    leaseExpiresAt: new Date(nowMs + LEASE_DURATION_MS),
  });
}

function startWorker(handler) {
  const worker = startJobWorker(server.context, {[type]: handler});
  onTestFinished(() => worker.stop());
  return worker;
}

async function startBlockingJob() {
  const handler = vi.fn(async (_context, _job, signal) => {
    await once(signal, 'abort');
    signal.throwIfAborted();
  });
  await enqueueTestJob();
  const worker = startWorker(handler);
  await expect.poll(() => handler).toHaveBeenCalled();
  return {worker, signal: handler.mock.calls[0][2]};
}

it('runs each job once across two workers', async () => {
  const payloads = [];
  const handler = async (_context, job) => {
    payloads.push(job.payload);
  };
  await Promise.all(
    Array.from({length: 100}, (_value, index) => enqueueTestJob(index)),
  );

  startWorker(handler);
  startWorker(handler);

  await expect.poll(listJobs).toEqual([]);
  expect(payloads).toHaveLength(100);
  expect(new Set(payloads).size).toBe(100);
});

it.each([
  ['throws', () => Promise.reject(new Error('Host is down'))],
  ['returns retryAfterMs', () => Promise.resolve({retryAfterMs: 1})],
])('runs a job again when its handler %s', async (_title, firstRun) => {
  const handler = vi.fn().mockImplementationOnce(firstRun);
  await enqueueTestJob();

  startWorker(handler);

  await expect.poll(listJobs).toEqual([]);
  expect(handler).toHaveBeenCalledTimes(2);
});

it('withholds a leased job', async () => {
  await enqueueTestJob();
  await claimTestJob();

  expect(await claimTestJob()).toBeUndefined();
});

it('hands out a job again when its lease expires', async () => {
  await enqueueTestJob();
  await claimTestJob();

  expect(await claimTestJob(LEASE_DURATION_MS)).toMatchObject({
    attemptCount: 2,
  });
});

it('renews the lease of a running job', async () => {
  await startBlockingJob();
  const [{runAt}] = await listJobs();

  await expect.poll(listJobs).not.toMatchObject([{runAt}]);

  expect(await listJobs()).toMatchObject([{attemptCount: 1}]);
});

it('aborts a handler whose lease another worker took', async () => {
  const {signal} = await startBlockingJob();

  await claimTestJob(2 * LEASE_DURATION_MS);

  await expect.poll(() => signal.aborted).toBe(true);
});

it('releases its running job when it stops', async () => {
  const {worker} = await startBlockingJob();

  await worker.stop();

  expect(await claimTestJob()).toMatchObject({attemptCount: 2});
});
