import {MINUTE_MS} from '@dueback/domain/time/constants';
import {beforeEach, describe, expect, it} from 'vitest';

import {waitForMailedCode} from '../../../../test/api/invitationFixture';
import {
  createEmailAddress,
  createStore,
  PASSWORD,
} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const NEW_PASSWORD = 'a different passphrase';
const WRONG_CODE = '0000-0000-0000';
const server = setUpTestServer();
let store;
let staff;
let email;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  staff = await createStaff(server, store);
  email = staff.user.email;
});

const sendAuthRequest = (action, body) =>
  server.anonymousApi.send('POST', `/auth/${action}`, body);
const sendTenRequests = sendRequest =>
  Promise.all(Array.from({length: 10}, () => sendRequest()));

describe('a reset request for an unknown address', () => {
  it('succeeds', async () => {
    expect(
      (await sendAuthRequest('forgot-password', {email: createEmailAddress()}))
        .status,
    ).toBe(204);
  });

  it('is throttled after 10 requests', async () => {
    const body = {email: createEmailAddress()};
    await sendTenRequests(() => sendAuthRequest('forgot-password', body));

    expect((await sendAuthRequest('forgot-password', body)).status).toBe(429);
  });
});

describe('a password reset', () => {
  let code;

  beforeEach(async () => {
    await sendAuthRequest('forgot-password', {email});
    code = await waitForMailedCode(server, email);
  });

  const sendReset = fields =>
    sendAuthRequest('reset-password', {
      email,
      code,
      password: NEW_PASSWORD,
      ...fields,
    });

  it('sets the new password', async () => {
    await sendReset();

    expect(
      (await sendAuthRequest('login', {email, password: NEW_PASSWORD})).status,
    ).toBe(200);
  });

  it('ends existing sessions', async () => {
    await sendReset();

    expect((await staff.api.send('GET', '/me')).status).toBe(401);
  });

  it('succeeds once among parallel requests', async () => {
    const responses = await Promise.all([sendReset(), sendReset()]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  });

  it('refuses the code after 30 minutes', async () => {
    server.advanceClock(30 * MINUTE_MS);

    expect((await sendReset()).status).toBe(422);
  });

  it('refuses a deactivated user', async () => {
    await store.api.patch(`/users/${staff.user.id}`, {active: false});

    expect((await sendReset()).status).toBe(422);
  });

  it('answers an unknown address as it does a wrong code', async () => {
    const {body} = await sendReset({code: WRONG_CODE});

    expect(await sendReset({email: createEmailAddress()})).toMatchObject({
      status: 422,
      body,
    });
  });

  it('is throttled after 10 wrong codes', async () => {
    await sendTenRequests(() => sendReset({code: WRONG_CODE}));

    expect((await sendReset()).status).toBe(429);
  });
});

describe('a password change', () => {
  const sendChange = (currentPassword = PASSWORD) =>
    staff.api.send('POST', '/auth/change-password', {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });

  it('invalidates the old password', async () => {
    await sendChange();

    expect(
      (await sendAuthRequest('login', {email, password: PASSWORD})).status,
    ).toBe(401);
  });

  it('keeps the calling session', async () => {
    await sendChange();

    expect((await staff.api.send('GET', '/me')).status).toBe(200);
  });

  it('ends other sessions', async () => {
    const {refreshToken} = (
      await sendAuthRequest('login', {email, password: PASSWORD})
    ).body;

    await sendChange();

    expect((await sendAuthRequest('refresh', {refreshToken})).status).toBe(401);
  });

  it('reports a wrong current password on its field', async () => {
    expect(await sendChange('wrong password')).toMatchObject({
      status: 422,
      body: {error: {details: {field: 'currentPassword'}}},
    });
  });

  it('is throttled after 10 wrong passwords', async () => {
    await sendTenRequests(() => sendChange('wrong password'));

    expect((await sendChange()).status).toBe(429);
  });
});
