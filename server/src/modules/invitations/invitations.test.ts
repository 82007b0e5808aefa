import {DAY_MS} from '@dueback/domain/time/constants';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  buildInvitation,
  inviteStaff,
  waitForMailedCode,
} from '../../../../test/api/invitationFixture';
import {
  createEmailAddress,
  createStore,
  PASSWORD,
} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let invitation;
let code;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  invitation = await store.api.post(
    '/invitations',
    buildInvitation(store, {canDiscount: true}),
  );
  code = await waitForMailedCode(server, invitation.email);
});

const sendInvitation = fields =>
  store.api.send('POST', '/invitations', buildInvitation(store, fields));

const sendAcceptance = fields =>
  server.anonymousApi.send('POST', '/invitations/accept', {
    email: invitation.email,
    code,
    displayName: 'Sam Staff',
    password: PASSWORD,
    ...fields,
  });

describe('accepting an invitation', () => {
  it('signs in a user with the invited access', async () => {
    expect((await sendAcceptance()).body.user).toMatchObject({
      businessId: store.login.business.id,
      displayName: 'Sam Staff',
      role: 'staff',
      locationIds: [store.location.id],
      canDiscount: true,
      canRefund: true,
    });
  });

  it('takes a lowercase code with spaces', async () => {
    const typedCode = ` ${code.toLowerCase().replaceAll('-', ' ')} `;

    expect((await sendAcceptance({code: typedCode})).status).toBe(200);
  });

  it('succeeds once among parallel requests', async () => {
    const responses = await Promise.all([
      sendAcceptance(),
      sendAcceptance(),
      sendAcceptance(),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 422, 422]);
  });

  it('refuses the code for another address', async () => {
    expect((await sendAcceptance({email: createEmailAddress()})).status).toBe(
      422,
    );
  });

  it('refuses a code that is 8 days old', async () => {
    server.advanceClock(8 * DAY_MS);

    expect((await sendAcceptance()).status).toBe(422);
  });

  it('is throttled after 10 wrong codes', async () => {
    await Promise.all(
      Array.from({length: 10}, () => sendAcceptance({code: '0000-0000-0000'})),
    );

    expect((await sendAcceptance()).status).toBe(429);
  });

  it('omits a location that was deleted meanwhile', async () => {
    await store.api.delete(`/locations/${store.location.id}`);

    expect((await sendAcceptance()).body.user.locationIds).toEqual([]);
  });
});

describe('a pending invitation', () => {
  it('is listed without its code', async () => {
    expect((await store.api.get('/invitations')).data).toEqual([
      {
        id: invitation.id,
        email: invitation.email,
        role: 'staff',
        locationIds: [store.location.id],
        canDiscount: true,
        canRefund: true,
        expiresAt: invitation.expiresAt,
      },
    ]);
  });

  it('is stored without its code', async () => {
    const rows = await server.context.database
      .selectFrom('invitations')
      .selectAll()
      .execute();

    expect(JSON.stringify(rows).replaceAll('-', '')).not.toContain(
      code.replaceAll('-', ''),
    );
  });

  it('loses its old code when it is resent', async () => {
    await store.api.post(`/invitations/${invitation.id}/resend`);

    expect((await sendAcceptance()).status).toBe(422);
  });

  it('is accepted with the resent code', async () => {
    await store.api.post(`/invitations/${invitation.id}/resend`);
    const newCode = await waitForMailedCode(server, invitation.email, 1);

    expect((await sendAcceptance({code: newCode})).status).toBe(200);
  });

  it('is replaced by a second invitation to the address', async () => {
    await sendInvitation({email: invitation.email, role: 'admin'});

    expect((await store.api.get('/invitations')).data).toMatchObject([
      {role: 'admin'},
    ]);
  });

  it('cannot be accepted once revoked', async () => {
    await store.api.delete(`/invitations/${invitation.id}`);

    expect((await sendAcceptance()).status).toBe(422);
  });

  it('is not found by another business', async () => {
    const {api} = await createStore(server.apiUrl);

    expect(
      (await api.send('DELETE', `/invitations/${invitation.id}`)).status,
    ).toBe(404);
  });
});

describe('inviting', () => {
  it('refuses an address that has an account', async () => {
    expect((await sendInvitation({email: store.login.user.email})).status).toBe(
      409,
    );
  });

  it("refuses another business's location", async () => {
    const {location} = await createStore(server.apiUrl);

    expect((await sendInvitation({locationIds: [location.id]})).status).toBe(
      404,
    );
  });

  it('refuses staff without a location', async () => {
    expect((await sendInvitation({locationIds: []})).status).toBe(422);
  });

  it('is forbidden to staff', async () => {
    const {api} = await inviteStaff(server, store);

    expect(
      (await api.send('POST', '/invitations', buildInvitation(store))).status,
    ).toBe(403);
  });
});
