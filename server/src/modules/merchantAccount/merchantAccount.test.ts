import {describe, expect, it} from 'vitest';

import {setUpReaderStore} from '../../../test/readerStore';
import {createStaff} from '../../../test/staffFixture';

const fixture = setUpReaderStore();
const {server, payNewOrder, getNetAmounts} = fixture;

const saveAccount = fields =>
  fixture.store.api.send('PUT', '/merchant-account', {
    type: 'nexo',
    merchantAccountId: 'MID-1',
    ...fields,
  });
const getReaderStatus = () =>
  fixture.store.api.get('/readers/status', {
    locationId: fixture.store.location.id,
  });
const pairReader = (api, location, readerId) =>
  api.send('PUT', `/locations/${location.id}/reader`, {readerId});

describe('a nexo merchant account', () => {
  it.each(['endpointUrl', 'apiKey', 'notificationHmacKey'])(
    'never stores, returns or logs %s as plain text',
    async name => {
      const {store, simulator} = fixture;
      const outputs = [
        await saveAccount(simulator.credentials),
        await payNewOrder({fault: 'lose_reply'}),
        await store.api.get('/merchant-account'),
        await server.context.database
          .selectFrom('terminalAccounts')
          .selectAll()
          .execute(),
        server.logLines,
      ];

      expect(JSON.stringify(outputs)).not.toContain(
        simulator.credentials[name],
      );
    },
  );

  it('keeps the credentials that are left blank', async () => {
    await saveAccount({
      endpointUrl: '',
      apiKey: '',
      notificationHmacKey: 'AB12',
    });

    expect(await getReaderStatus()).toEqual({
      isReady: true,
      message: 'Reader ready',
    });
  });

  it('requires the API key with a new address', async () => {
    const {body} = await saveAccount({
      endpointUrl: `${fixture.simulator.url}/other`,
    });

    expect(body.error.details.field).toBe('apiKey');
  });

  it('requires an address with a new merchant account ID', async () => {
    const {body} = await saveAccount({
      merchantAccountId: 'MID-2',
      apiKey: 'key',
    });

    expect(body.error.details.field).toBe('endpointUrl');
  });

  it('fails a payment for certain when the key is refused', async () => {
    await saveAccount({apiKey: 'mistyped'});

    expect((await payNewOrder()).tenders).toMatchObject([
      {status: 'failed', isOutcomeUnknown: false},
    ]);
  });
});

describe('changing the merchant account', () => {
  it('settles a payment in flight at the address that received it', async () => {
    const order = await fixture.startPayment({fault: 'lose_reply'});
    await fixture.connectSimulator();

    fixture.simulator.finishTransactions();

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
  });

  it('refunds on the reader of the account that took the payment', async () => {
    const {store, simulator} = fixture;
    const order = await payNewOrder();
    await fixture.connectSimulator({merchantAccountId: 'MID-2'});
    await pairReader(store.api, store.location, 'replacement');

    await fixture.waitUntilSettled(await fixture.refundOrder(order, 500));

    expect(simulator.getRequests('Reversal')).toMatchObject([
      {MessageHeader: {POIID: store.location.readerId}},
    ]);
  });

  it('refunds a reader payment after a switch to standalone', async () => {
    const order = await payNewOrder();
    await saveAccount({type: 'standalone'});

    await fixture.refundOrder(order, 500);

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1500,
      captured: 1500,
    });
  });

  it('sends a new refund to the new address of the same account', async () => {
    const order = await payNewOrder();
    const movedSimulator = await fixture.connectSimulator({
      state: fixture.simulator.state,
    });

    await fixture.waitUntilSettled(await fixture.refundOrder(order, 500));

    expect(movedSimulator.getRequests('Reversal')).toHaveLength(1);
  });
});

describe('the connection test', () => {
  it.each([
    ['refused the API key', () => saveAccount({apiKey: 'mistyped'})],
    [
      'does not lead to a Terminal API',
      () =>
        saveAccount({
          endpointUrl: `${fixture.simulator.url}/other`,
          apiKey: 'key',
        }),
    ],
    [
      'reader is not responding',
      () => fixture.simulator.disconnectReader(fixture.store.location.readerId),
    ],
    [
      'can no longer be read',
      () =>
        server.context.database
          .updateTable('terminalAccounts')
          .set({encryptedApiKey: 'undecryptable'})
          .where('businessId', '=', fixture.store.login.business.id)
          .execute(),
    ],
    ['order #1001', () => fixture.startPayment()],
    [
      'Pair a card reader in Settings',
      () => pairReader(fixture.store.api, fixture.store.location, ''),
    ],
  ])('reports "%s"', async (message, injectFault) => {
    await injectFault();

    expect(await getReaderStatus()).toEqual({
      isReady: false,
      message: expect.stringContaining(message),
    });
  });
});

describe('pairing a reader', () => {
  it('is open to staff at their location', async () => {
    const {api} = await createStaff(server, fixture.store);

    const {body} = await pairReader(api, fixture.store.location, ' V400m-1 ');

    expect(body.readerId).toBe('V400m-1');
  });

  it('is refused to staff at another location', async () => {
    const {api} = await createStaff(server, fixture.store);

    const {status} = await pairReader(
      api,
      await fixture.store.createLocation(),
      'V400m-1',
    );

    expect(status).toBe(403);
  });
});
