import {afterEach, beforeEach, describe, expect, it} from 'vitest';

import {startDatabaseProxy} from '../../../dev/databaseProxy';
import {connectOrderStream} from '../../../dev/orderStreamClient';
import {
  buildPayment,
  createStore,
  PASSWORD,
} from '../../../test/api/storeFixture';
import {createLogger} from '../../src/logger';
import {startServer} from '../../src/server';
import {countRunningStatements, holdOrderLock} from '../databaseLocks';
import {setUpTestServer} from '../testServer';

const directServer = setUpTestServer();
let proxy;
let proxiedServer;
let logEntries;
let store;
let draft;

beforeEach(async () => {
  const {config, getCurrentTime} = directServer.context;
  proxy = await startDatabaseProxy(config.databaseUrl);
  logEntries = [];
  proxiedServer = await startServer({
    config: {...config, databaseUrl: proxy.url},
    logger: createLogger({write: line => logEntries.push(JSON.parse(line))}),
    getCurrentTime,
  });
  store = await createStore(`http://127.0.0.1:${proxiedServer.port}`);
  draft = await store.createDraft(await store.createItem());
});

afterEach(async () => {
  await proxiedServer.stop();
  await proxy.stop();
});

const getHealthStatus = async () =>
  (await store.api.send('GET', '/health')).status;

const sendPayment = () =>
  store.api.send('POST', '/payments', buildPayment(draft), {
    'Idempotency-Key': 'payment-1',
  });

const listWorkerMessages = () =>
  logEntries
    .filter(entry => entry.task === 'claim_jobs')
    .map(entry => entry.msg);

async function interruptPayment() {
  const {database} = directServer.context;
  const transaction = await holdOrderLock(database, draft);
  const response = sendPayment();
  await expect
    .poll(() => countRunningStatements(database, draft.id + "' for update"))
    .toBe(1);
  proxy.startOutage();
  await transaction.rollback().execute();
  return response;
}

async function simulateRestart() {
  proxy.startOutage();
  await expect.poll(listWorkerMessages).toEqual(['Periodic task failed']);
  proxy.endOutage();
}

describe('during a database outage', () => {
  it('answers more requests than the pool has connections with 503', async () => {
    proxy.startOutage();

    const statuses = await Promise.all(
      Array.from({length: 60}, getHealthStatus),
    );

    expect(new Set(statuses)).toEqual(new Set([503]));
  });

  it('does not sign a user out', async () => {
    proxy.startOutage();

    const response = await store.api.send('POST', '/auth/refresh', {
      refreshToken: store.login.refreshToken,
    });

    expect(response.status).toBe(503);
  });

  it('answers a sign-in with 503', async () => {
    proxy.startOutage();

    const response = await store.api.send('POST', '/auth/login', {
      email: store.login.user.email,
      password: PASSWORD,
    });

    expect(response.status).toBe(503);
  });

  it('answers an interrupted transaction with 503', async () => {
    const response = await interruptPayment();

    expect(response.status).toBe(503);
  });
});

describe('after a database outage', () => {
  it('takes an interrupted payment once when it is repeated', async () => {
    await interruptPayment();
    proxy.endOutage();
    await expect.poll(getHealthStatus).toBe(200);

    const response = await sendPayment();

    expect(response.body.payments).toMatchObject([
      {amount: 2000, status: 'succeeded'},
    ]);
  });

  it('resumes the job worker', async () => {
    await simulateRestart();

    await expect
      .poll(listWorkerMessages)
      .toEqual(['Periodic task failed', 'Periodic task recovered']);
  });

  it('delivers events to a stream that stayed open', async () => {
    const stream = await connectOrderStream(store.api, {
      locationId: store.location.id,
    });
    await simulateRestart();

    await store.payOrder(draft);

    await expect.poll(() => stream.events).toMatchObject([{orderId: draft.id}]);
  });
});
