import {DAY_MS, MINUTE_MS} from '@dueback/domain/time/constants';
import {describe, expect, it} from 'vitest';

import {
  createEmailAddress,
  createEmptyBusiness,
  PASSWORD,
} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

const logIn = (email, password) =>
  server.anonymousApi.send('POST', '/auth/login', {email, password});
const refreshSession = refreshToken =>
  server.anonymousApi.send('POST', '/auth/refresh', {refreshToken});

async function failLogins(email, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await logIn(email, 'wrong password');
  }
}

describe('sign-in', () => {
  it('accepts an e-mail address as a tablet keyboard types it', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);

    const response = await logIn(
      ` ${login.user.email.toUpperCase()} `,
      PASSWORD,
    );

    expect(response.body.user).toEqual(login.user);
  });

  it('answers an unknown address like a wrong password', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);

    const wrongPassword = await logIn(login.user.email, 'wrong password');
    const unknownAddress = await logIn(createEmailAddress(), PASSWORD);

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('is throttled after ten failures', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);
    await failLogins(login.user.email, 10);

    const response = await logIn(login.user.email, PASSWORD);

    expect(response.status).toBe(429);
  });

  it('does not throttle a colleague at the same IP address', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);
    await failLogins(createEmailAddress(), 11);

    const response = await logIn(login.user.email, PASSWORD);

    expect(response.status).toBe(200);
  });
});

describe('tokens', () => {
  it('expires an access token after 15 minutes', async () => {
    const {api} = await createEmptyBusiness(server.apiUrl);

    server.advanceClock(16 * MINUTE_MS);

    expect((await api.send('GET', '/me')).status).toBe(401);
  });

  it('does not accept an access token as a refresh token', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);

    expect((await refreshSession(login.accessToken)).status).toBe(401);
  });

  it('repeats the new refresh token when the first reply was lost', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);
    const lostResponse = await refreshSession(login.refreshToken);

    const repeatedResponse = await refreshSession(login.refreshToken);

    expect(repeatedResponse).toMatchObject({
      status: 200,
      body: {refreshToken: lostResponse.body.refreshToken},
    });
  });

  it('ends the session when a superseded refresh token is reused', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);
    const secondResponse = await refreshSession(login.refreshToken);
    const thirdResponse = await refreshSession(
      secondResponse.body.refreshToken,
    );

    await refreshSession(login.refreshToken);

    expect((await refreshSession(thirdResponse.body.refreshToken)).status).toBe(
      401,
    );
  });

  it('expires a session that is idle for 60 days', async () => {
    const {login} = await createEmptyBusiness(server.apiUrl);

    server.advanceClock(61 * DAY_MS);

    expect((await refreshSession(login.refreshToken)).status).toBe(401);
  });

  it('revokes the access token at sign-out', async () => {
    const {api, login} = await createEmptyBusiness(server.apiUrl);

    await api.post('/auth/logout', {refreshToken: login.refreshToken});

    expect((await api.send('GET', '/me')).status).toBe(401);
  });
});
