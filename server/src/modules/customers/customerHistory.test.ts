import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;
let customerId;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem();
  customerId = (
    await store.createCustomer({
      email: 'maya@example.com',
      phone: '415 555 0134',
      notes: 'Size M',
    })
  ).id;
});

const LATE_PERIOD = {startHours: -27, endHours: -3};
const createReturnedOrder = async options =>
  store.checkInOrder(
    await store.createOutOrder(item, {customerId, ...options}),
  );
const getSummary = (api = store.api) =>
  api.get(`/customers/${customerId}/summary`);
const sendErasure = (api = store.api) =>
  api.send('POST', `/customers/${customerId}/erase`);

describe("a customer's history", () => {
  async function createStaffAtOtherLocation() {
    const location = await store.createLocation({name: 'Lakeside'});
    return createStaff(server, store, {locationIds: [location.id]});
  }

  it('lists the latest order first, without abandoned drafts', async () => {
    await createReturnedOrder();
    await store.createConfirmedOrder(item, {customerId, startHours: 48});
    await store.createDraft(item, {customerId});

    expect(
      (await store.api.get(`/customers/${customerId}/orders`)).data,
    ).toMatchObject([{number: '1002'}, {number: '1001'}]);
  });

  it('counts a late return with its unpaid fee', async () => {
    await createReturnedOrder();
    await createReturnedOrder(LATE_PERIOD);
    await store.createDraft(item, {customerId});

    expect(await getSummary()).toEqual({
      rentalCount: 2,
      lateReturnCount: 1,
      balanceDue: 1500,
      refundDue: 0,
    });
  });

  it('does not count a return within the grace period as late', async () => {
    await createReturnedOrder({startHours: -24, endHours: -0.1});

    expect((await getSummary()).lateReturnCount).toBe(0);
  });

  it('does not count a late check-in with an earlier return time as late', async () => {
    await store.checkInOrder(
      await store.createOutOrder(item, {customerId, ...LATE_PERIOD}),
      {returnedAt: store.getInstant(-4)},
    );

    expect((await getSummary()).lateReturnCount).toBe(0);
  });

  it('counts a late return while other units are still out', async () => {
    await store.checkInOrder(
      await store.createOutOrder(item, {customerId, qty: 2, ...LATE_PERIOD}),
      {qty: 1},
    );

    expect((await getSummary()).lateReturnCount).toBe(1);
  });

  it('omits orders where the user does not work', async () => {
    await createReturnedOrder();
    const {api} = await createStaffAtOtherLocation();

    expect((await api.get(`/customers/${customerId}/orders`)).data).toEqual([]);
  });

  it('omits balances where the user does not work', async () => {
    await createReturnedOrder(LATE_PERIOD);
    const {api} = await createStaffAtOtherLocation();

    expect((await getSummary(api)).balanceDue).toBe(0);
  });
});

describe('erasing a customer', () => {
  it('keeps the order without personal data', async () => {
    const order = await createReturnedOrder({notes: 'Staying at 4 Elm Street'});

    await sendErasure();

    expect(await store.getOrder(order)).toMatchObject({
      total: 2000,
      balanceDue: 0,
      notes: null,
      customer: {name: 'Erased customer', email: null, phone: null},
    });
  });

  it('leaves no notes or search terms in the database', async () => {
    await sendErasure();

    const rows = await server.context.database
      .selectFrom('customers')
      .leftJoin('customerSearchTerms', 'customerId', 'id')
      .select(['notes', 'term'])
      .where('id', '=', customerId)
      .execute();
    expect(rows).toEqual([{notes: null, term: null}]);
  });

  it('removes the signature from an agreement', async () => {
    const terms = 'Return it clean.';
    await store.api.patch('/business', {rentalTerms: terms});
    const {id, version} = await store.createConfirmedOrder(item, {customerId});
    await store.api.post(`/orders/${id}/agreement`, {
      version,
      terms,
      signerName: 'Maya Chen',
      signature: [
        [
          [0, 0],
          [300, 100],
        ],
      ],
    });
    await store.api.post(`/orders/${id}/cancel`);

    await sendErasure();

    const rows = await server.context.database
      .selectFrom('agreements')
      .select('signerJson')
      .where('orderId', '=', id)
      .execute();
    expect(rows).toEqual([{signerJson: null}]);
    expect(JSON.stringify(await store.getOrder({id}))).not.toContain('Maya');
  });

  it('removes the customer from the list', async () => {
    await sendErasure();

    expect((await store.api.get('/customers')).data).toEqual([]);
  });

  it('detaches an abandoned draft', async () => {
    const draft = await store.createDraft(item, {customerId});

    await sendErasure();

    expect((await store.getOrder(draft)).customer).toBeNull();
  });

  it('names an open order that prevents it', async () => {
    await store.createConfirmedOrder(item, {customerId});

    expect((await sendErasure()).body.error.message).toBe(
      'Order #1001 is still open. Complete or cancel it first.',
    );
  });

  it('names an unpaid order that prevents it', async () => {
    await createReturnedOrder(LATE_PERIOD);

    expect((await sendErasure()).body.error.message).toBe(
      'Money is still owed on order #1001. Settle it first.',
    );
  });

  it('changes nothing when it is refused', async () => {
    await store.createOutOrder(item, {customerId});

    await sendErasure();

    expect(
      (await store.api.get('/customers', {search: 'maya'})).data,
    ).toMatchObject([{notes: 'Size M'}]);
  });

  it('is forbidden to staff', async () => {
    const {api} = await createStaff(server, store);

    expect((await sendErasure(api)).status).toBe(403);
  });

  it("does not find another business's customer", async () => {
    const {api} = await createStore(server.apiUrl);

    expect((await sendErasure(api)).status).toBe(404);
  });
});
