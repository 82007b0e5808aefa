import type {Random} from '../../random';
import {incrementCounter} from '../counters';
import {SERVER_COUNT} from '../infrastructure/serverCluster';
import type {System} from '../infrastructure/system';

export const OPERATIONS_PER_ROUND = 100;
const ROUNDS_PER_SERVER_KILL = 10;
const ROUNDS_PER_DISCONNECT = 2;
/** Later in a round, too few requests are in flight for a fault to interrupt. */
const MAX_OPERATION_OFFSET = 70;

export interface ScheduledFault {
  /** The fault is due once this many operations have started. */
  operationIndex: number;
  inject(): Promise<void> | void;
}

/** Returns the process and database faults of one round, earliest first. */
export function scheduleFaults(
  {cluster, proxy, faultCounts}: System,
  random: Random,
  roundIndex: number,
): ScheduledFault[] {
  function interruptCommit(): void {
    proxy.interruptNextCommit(() =>
      incrementCounter(faultCounts, 'database_commit_interruption'),
    );
  }
  function closeConnections(): void {
    incrementCounter(faultCounts, 'database_disconnect');
    proxy.closeConnections();
  }
  function killServer(): Promise<void> {
    incrementCounter(faultCounts, 'server_kill');
    return cluster.killAndReplaceServer(
      random.pickInteger(0, SERVER_COUNT - 1),
    );
  }

  const injectors = [
    interruptCommit,
    interruptCommit,
    ...(roundIndex % ROUNDS_PER_DISCONNECT === 0 ? [closeConnections] : []),
    ...(roundIndex % ROUNDS_PER_SERVER_KILL === 1 ? [killServer] : []),
  ];
  return injectors
    .map(inject => ({
      inject,
      operationIndex:
        roundIndex * OPERATIONS_PER_ROUND +
        random.pickInteger(1, MAX_OPERATION_OFFSET),
    }))
    .sort((left, right) => left.operationIndex - right.operationIndex);
}
