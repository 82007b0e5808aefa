import {once} from 'node:events';

import type {Order} from '@dueback/domain/api/orders';

import {createRandom} from '../random';
import {readFinalState} from './checks/finalState';
import {runChecks} from './checks/runChecks';
import {type Counters, countOccurrences} from './counters';
import {type Cleanup, startSystem} from './infrastructure/system';
import {drainPendingWork} from './workload/drain';
import {runWorkload, type WorkloadOptions} from './workload/runWorkload';

interface SimulationOptions extends WorkloadOptions {
  seed: number;
  /** Ends the run with an error, after its processes and its database are removed. */
  signal: AbortSignal;
}

export interface SimulationResult {
  operationCount: number;
  outcomeCounts: Record<string, Counters>;
  faultCounts: Counters;
  recordCounts: Counters;
  loggedErrorCounts: Counters;
  violationsByCheck: Record<string, string[]>;
}

function listRecordNames({status, tenders, adjustments}: Order): string[] {
  return [
    `order ${status}`,
    ...tenders.map(
      tender => `tender ${tender.processor} ${tender.type} ${tender.status}`,
    ),
    ...adjustments.map(({kind}) => `adjustment ${kind}`),
  ];
}

async function runPhases(
  {seed, signal, ...workloadOptions}: SimulationOptions,
  cleanups: Cleanup[],
): Promise<SimulationResult> {
  const random = createRandom(seed);
  const system = await startSystem(random.forkGenerator(), signal, cleanups);
  const tablet = await runWorkload(system, random, workloadOptions);
  await drainPendingWork(system, tablet);
  const state = await readFinalState(system, tablet);
  return {
    violationsByCheck: await runChecks(state),
    operationCount: tablet.workload.startedOperationCount,
    outcomeCounts: state.history.outcomeCounts,
    faultCounts: system.faultCounts,
    recordCounts: countOccurrences(state.orders.flatMap(listRecordNames)),
    loggedErrorCounts: countOccurrences(
      await system.cluster.listLoggedErrors(),
    ),
  };
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

export async function runSimulation(
  options: SimulationOptions,
): Promise<SimulationResult> {
  const cleanups: Cleanup[] = [];
  const completion = new AbortController();
  try {
    return await Promise.race([
      runPhases({...options, signal: completion.signal}, cleanups),
      rejectOnAbort(options.signal),
    ]);
  } finally {
    // Stops the clients that are still running after an error or an abort.
    completion.abort();
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }
}
