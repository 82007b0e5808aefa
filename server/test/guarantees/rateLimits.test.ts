import {describe, expect, it} from 'vitest';

import {createStore, PASSWORD} from '../../../test/api/storeFixture';
import {authorizeRequest} from '../../src/http/authorization';
import {createRequestLimiters} from '../../src/http/rateLimit';
import {createStaff} from '../staffFixture';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '20'});

const repeatCall = (callCount, call) =>
  Promise.allSettled(
    Array.from({length: callCount}, (_, index) => call(index)),
  );

const listRejectionCodes = results =>
  results
    .filter(result => result.status === 'rejected')
    .map(result => result.reason.code);

const sendLogin = (ipAddress, email) =>
  server.anonymousApi.send(
    'POST',
    '/auth/login',
    {email, password: PASSWORD},
    {'X-Forwarded-For': ipAddress},
  );

describe('a user above the request rate', () => {
  async function createThrottledStaff(store) {
    const staff = await createStaff(server, store);
    await repeatCall(20, () => staff.api.get('/me'));
    return staff;
  }

  it('gets 429 with the delay', async () => {
    const staff = await createThrottledStaff(await createStore(server.apiUrl));

    const response = await staff.api.send('GET', '/me');

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('does not throttle a colleague at the same address', async () => {
    const store = await createStore(server.apiUrl);
    await createThrottledStaff(store);

    const response = await store.api.send('GET', '/me');

    expect(response.status).toBe(200);
  });
});

describe('one address', () => {
  it('gets 600 sign-in attempts a minute across accounts', async () => {
    const results = await repeatCall(601, index =>
      server.context.attemptLimiter.consumeAttempt({
        subject: `login:${index}@example.com`,
        ipAddress: '192.0.2.1',
      }),
    );

    expect(listRejectionCodes(results)).toEqual(['rate_limited']);
  });

  it('still signs in after one tablet repeated a wrong password 601 times', async () => {
    const store = await createStore(server.apiUrl);
    await repeatCall(601, () =>
      server.context.attemptLimiter.consumeAttempt({
        subject: 'login:sam@example.com',
        ipAddress: '192.0.2.2',
      }),
    );

    const response = await sendLogin('192.0.2.2', store.login.user.email);

    expect(response.status).toBe(200);
  });

  it('signs in 30 tablets at once', async () => {
    const store = await createStore(server.apiUrl);

    const results = await repeatCall(30, () => createStaff(server, store));

    expect(listRejectionCodes(results)).toEqual([]);
  });

  it('gets 6000 requests a minute on a public route', async () => {
    const limiters = createRequestLimiters(20);
    const route = {access: 'public', path: '/photos/:id'};

    const results = await repeatCall(6001, () =>
      authorizeRequest(server.context, limiters, route, {ip: '192.0.2.3'}),
    );

    expect(listRejectionCodes(results)).toEqual(['rate_limited']);
  });
});
