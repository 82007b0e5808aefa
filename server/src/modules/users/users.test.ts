import {beforeEach, describe, expect, it} from 'vitest';

import {createStore, PASSWORD} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let staff;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  staff = await createStaff(server, store);
});

const sendUpdate = (user, changes, api = store.api) =>
  api.send('PATCH', `/users/${user.id}`, changes);

describe('users', () => {
  it('are paged by name', async () => {
    const {nextCursor} = await store.api.get('/users', {limit: 1});

    expect(await store.api.get('/users', {cursor: nextCursor})).toEqual({
      data: [staff.user],
      nextCursor: null,
    });
  });

  it('lose a location at the next request', async () => {
    const location = await store.createLocation({name: 'Lakeside'});
    await sendUpdate(staff.user, {locationIds: [location.id]});

    expect(
      (await staff.api.send('GET', `/orders?locationId=${store.location.id}`))
        .status,
    ).toBe(403);
  });

  it('keep the permissions that an update omits', async () => {
    await sendUpdate(staff.user, {canRefund: false});
    await sendUpdate(staff.user, {canDiscount: true});

    expect((await staff.api.get('/me')).user).toEqual({
      ...staff.user,
      canRefund: false,
      canDiscount: true,
    });
  });

  it('cannot lose their last location', async () => {
    expect(await sendUpdate(staff.user, {locationIds: []})).toMatchObject({
      status: 422,
      body: {error: {details: {field: 'locationIds'}}},
    });
  });

  it('cannot be demoted without a location', async () => {
    await sendUpdate(staff.user, {role: 'admin', locationIds: []});

    expect(await sendUpdate(staff.user, {role: 'staff'})).toMatchObject({
      status: 422,
      body: {error: {details: {field: 'locationIds'}}},
    });
  });

  it('cannot promote themselves', async () => {
    expect(
      (await sendUpdate(staff.user, {role: 'admin'}, staff.api)).status,
    ).toBe(403);
  });

  it('are not found by another business', async () => {
    const {api} = await createStore(server.apiUrl);

    expect((await sendUpdate(staff.user, {active: false}, api)).status).toBe(
      404,
    );
  });
});

describe('a deactivated user', () => {
  beforeEach(async () => {
    await sendUpdate(staff.user, {active: false});
  });

  it('is refused at the next request', async () => {
    expect(await staff.api.send('GET', '/me')).toMatchObject({
      status: 401,
      body: {error: {code: 'user_deactivated'}},
    });
  });

  it('does not regain an old session on reactivation', async () => {
    await sendUpdate(staff.user, {active: true});

    expect((await staff.api.send('GET', '/me')).status).toBe(401);
  });

  it('can sign in after reactivation', async () => {
    await sendUpdate(staff.user, {active: true});

    const login = await server.anonymousApi.post('/auth/login', {
      email: staff.user.email,
      password: PASSWORD,
    });

    expect(login.user).toEqual(staff.user);
  });
});

describe('the last active Admin', () => {
  it('cannot be deactivated', async () => {
    expect(
      (await sendUpdate(store.login.user, {active: false})).body.error.code,
    ).toBe('last_admin');
  });

  it('cannot be demoted', async () => {
    expect(
      (await sendUpdate(store.login.user, {role: 'staff'})).body.error.code,
    ).toBe('last_admin');
  });

  it('remains when two Admins deactivate themselves in parallel', async () => {
    await sendUpdate(staff.user, {role: 'admin'});

    const responses = await Promise.all([
      sendUpdate(store.login.user, {active: false}),
      sendUpdate(staff.user, {active: false}, staff.api),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});
