import {sql} from 'kysely';
import {beforeAll, describe, expect, it} from 'vitest';

import {inviteStaff} from '../../../test/api/invitationFixture';
import {createStore} from '../../../test/api/storeFixture';
import {createStorefront} from '../../../test/api/storefrontFixture';
import {createLogger} from '../../src/logger';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer();

function formatLogLine(error) {
  const lines = [];
  createLogger({write: line => lines.push(line)}).error({error}, 'Job failed');
  return lines[0];
}

it('logs nothing for requests that carry secrets or customer data', async () => {
  const initialLineCount = server.logLines.length;
  const store = await createStore(server.apiUrl);
  const storefront = await createStorefront(store, await store.createItem());

  await inviteStaff(server, store);
  await storefront.postOrder();
  await storefront.sendOrder({lines: []});
  await store.api.get('/customers', {search: 'Jordan'});

  expect(server.logLines.slice(initialLineCount)).toEqual([]);
});

describe('the log entry of a failed query that quotes customer data', () => {
  let logLine;

  beforeAll(async () => {
    const store = await createStore(server.apiUrl);
    const customer = {
      name: 'Maya Chen\n at Maya:1:1',
      email: 'maya@example.com',
    };
    await sql`alter table customers add unique key (name)`.execute(
      server.context.database,
    );
    await store.createCustomer(customer);

    await store.api.send('POST', '/customers?search=Maya', customer);
    logLine = server.logLines.at(-1);
  });

  it('has only diagnostic fields', () => {
    expect(JSON.parse(logLine)).toEqual({
      level: 50,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      msg: 'Request failed',
      status: 500,
      method: 'POST',
      route: '/customers',
      businessId: expect.any(String),
      error: {
        name: 'Error',
        code: 'ER_DUP_ENTRY',
        errno: 1062,
        stackFrames: expect.any(Array),
      },
    });
  });

  it('names the source file of the query', () => {
    expect(logLine).toContain('customerRepository.ts');
  });

  it('omits the customer', () => {
    expect(logLine).not.toMatch(/Maya|maya@/);
  });
});

describe('the log entry of an SMTP rejection', () => {
  const cause = Object.assign(new Error('550 maya@example.com is unknown'), {
    code: 'EENVELOPE',
    responseCode: 550,
    rejected: ['maya@example.com'],
  });
  const logLine = formatLogLine(new Error('Delivery failed', {cause}));

  it('has the response code', () => {
    expect(JSON.parse(logLine).error.cause).toMatchObject({
      code: 'EENVELOPE',
      responseCode: 550,
    });
  });

  it('omits the recipient', () => {
    expect(logLine).not.toContain('maya@');
  });
});
