import {once} from 'node:events';
import {Agent, request as createRequest} from 'node:http';
import {json as readJson} from 'node:stream/consumers';

import {afterAll, beforeAll, describe, expect, it, vi} from 'vitest';

import {connectOrderStream} from '../../../dev/orderStreamClient';
import {startServerProcess} from '../../../dev/serverProcess';
import {buildPayment, createStore} from '../../../test/api/storeFixture';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer();

/** Resolves once the server has received the headers and waits for the body. */
async function openPaymentRequest({apiUrl, token}) {
  const request = createRequest(`${apiUrl}/payments`, {
    method: 'POST',
    agent: new Agent({keepAlive: true}),
    headers: {
      Authorization: `Bearer ${token}`,
      'Idempotency-Key': 'payment-1',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
}

it('keeps an idle connection for 125 seconds', async () => {
  const response = await server.anonymousApi.send('GET', '/health');

  expect(response.headers.get('Keep-Alive')).toBe('timeout=125');
});

describe('SIGTERM during a payment', () => {
  let serverProcess;
  let stream;
  let response;
  let order;

  const listLogMessages = () =>
    serverProcess.logLines.map(line => JSON.parse(line).msg);

  beforeAll(async () => {
    serverProcess = await startServerProcess(server.environment, 'source');
    // These requests leave idle keep-alive connections open.
    const store = await createStore(serverProcess.apiUrl);
    const draft = await store.createDraft(await store.createItem());
    stream = await connectOrderStream(store.api, {
      locationId: store.location.id,
    });
    const request = await openPaymentRequest(store.api);

    const exit = serverProcess.stop('SIGTERM');
    await vi.waitUntil(() => listLogMessages().includes('Server stopping'), {
      timeout: 20_000,
    });
    [response] = await once(
      request.end(JSON.stringify(buildPayment(draft))),
      'response',
    );
    order = await readJson(response);
    await exit;
  });

  afterAll(() => serverProcess?.stop('SIGKILL'));

  it('completes the payment', () => {
    expect(order.status).toBe('confirmed');
  });

  it('tells the client not to reuse its connection', () => {
    expect(response.headers.connection).toBe('close');
  });

  it('ends an open stream', () => {
    expect(stream.isClosed()).toBe(true);
  });

  it('exits before the shutdown timeout', async () => {
    await expect
      .poll(listLogMessages)
      .toEqual(['Server listening', 'Server stopping', 'Server stopped']);
  });
});
