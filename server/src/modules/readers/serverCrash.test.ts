import {afterEach, beforeEach, expect, it} from 'vitest';

import {createTemporaryDatabase} from '../../../../dev/database';
import {startMailInbox} from '../../../../dev/mailInbox';
import {createServerEnvironment} from '../../../../dev/serverEnvironment';
import {startServerProcess} from '../../../../dev/serverProcess';
import {createStore} from '../../../../test/api/storeFixture';
import {
  calculateReaderNetAmount,
  connectTerminal,
  payByReader,
  waitForTenders,
} from '../../../../test/api/terminalFixture';
import {parseConfig} from '../../config';
import {LEASE_DURATION_MS} from '../../jobs/jobRunner';
import {createLogger} from '../../logger';
import {startServer} from '../../server';

let database, inbox, environment, firstServer, secondServer;
let store, simulator, draft;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  inbox = await startMailInbox();
  environment = createServerEnvironment(database.url, inbox.smtpUrl);
  firstServer = await startServerProcess(environment, 'source');
  secondServer = undefined;
  store = await createStore(firstServer.apiUrl);
  simulator = await connectTerminal(store);
  draft = await store.createDraft(await store.createItem());
});

afterEach(async () => {
  await firstServer.stop();
  await secondServer?.stop();
  await simulator.stop();
  await inbox.stop();
  await database.drop();
});

/** Stops the first server once the reader has its request. The second one's clock is past the job's lease. */
async function replaceServer(signal) {
  await expect.poll(() => simulator.queuedOutcomes).toEqual([]);
  await firstServer.stop(signal);
  secondServer = await startServer({
    config: parseConfig(environment),
    logger: createLogger(process.stderr),
    getCurrentTime: () => new Date(Date.now() + LEASE_DURATION_MS),
  });
  store.api.apiUrl = `http://127.0.0.1:${secondServer.port}`;
  await expect
    .poll(() => simulator.getRequests('TransactionStatus'))
    .not.toEqual([]);
}

it.each(['SIGKILL', 'SIGTERM'])(
  'charges once after a %s mid-payment',
  async signal => {
    simulator.queueOutcome({delayMs: Infinity});
    await store.payOrder(draft, {method: 'card'});

    await replaceServer(signal);
    simulator.finishTransactions();

    expect(calculateReaderNetAmount(await waitForTenders(store, draft))).toBe(
      2000,
    );
    expect(simulator.getNetCapturedAmount()).toBe(2000);
  },
);

it('refunds once after a SIGKILL mid-refund', async () => {
  await payByReader(store, draft);
  simulator.queueOutcome({delayMs: Infinity});
  await store.api.post(`/orders/${draft.id}/refunds`, {
    amount: 500,
    reason: 'Flat tyre',
  });

  await replaceServer('SIGKILL');
  simulator.finishTransactions();

  expect(calculateReaderNetAmount(await waitForTenders(store, draft))).toBe(
    1500,
  );
  expect(simulator.getNetCapturedAmount()).toBe(1500);
});
