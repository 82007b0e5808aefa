import {
  createDatabase,
  createPool,
  type Database,
} from '../../../server/src/database/connection';
import {createTemporaryDatabase} from '../../database';
import {type DatabaseProxy, startDatabaseProxy} from '../../databaseProxy';
import {startMailInbox} from '../../mailInbox';
import type {Random} from '../../random';
import {createServerEnvironment} from '../../serverEnvironment';
import {
  startTerminalSimulator,
  type TerminalSimulator,
} from '../../terminal/simulator';
import type {Counters} from '../counters';
import {pickReaderOutcome} from './readerOutcomes';
import {SERVER_COUNT, ServerCluster} from './serverCluster';
import {createSharedClock, type SharedClock} from './sharedClock';

/** Even a short run crosses the end of a day and of a month in UTC. */
export const START_MS = Date.UTC(2030, 0, 31, 23, 45);

/** The system under test, with the handles that inject faults into it. */
export interface System {
  clock: SharedClock;
  cluster: ServerCluster;
  proxy: DatabaseProxy;
  terminal: TerminalSimulator;
  /** Bypasses `proxy`. Used only for reading. */
  database: Database;
  faultCounts: Counters;
}

export type Cleanup = () => unknown;

/** Appends to `cleanups` as it goes, so the caller can also undo a partial start. */
export async function startSystem(
  random: Random,
  signal: AbortSignal,
  cleanups: Cleanup[],
): Promise<System> {
  const faultCounts: Counters = {};
  const {url, drop} = await createTemporaryDatabase();
  cleanups.push(drop);
  const database = createDatabase(createPool(url));
  cleanups.push(() => database.destroy());
  const proxy = await startDatabaseProxy(url);
  cleanups.push(proxy.stop);
  const inbox = await startMailInbox();
  cleanups.push(inbox.stop);
  const terminal = await startTerminalSimulator({
    chooseOutcome: () => pickReaderOutcome(random, faultCounts),
  });
  cleanups.push(terminal.stop);
  const clock = createSharedClock(START_MS);
  cleanups.push(clock.deleteFiles);

  const environment = {
    ...createServerEnvironment(proxy.url, inbox.smtpUrl),
    HOST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const cluster = new ServerCluster(environment, clock, signal);
  cleanups.push(() => cluster.stop());
  await Promise.all(
    Array.from({length: SERVER_COUNT}, () => cluster.addServer()),
  );
  return {clock, cluster, proxy, terminal, database, faultCounts};
}
