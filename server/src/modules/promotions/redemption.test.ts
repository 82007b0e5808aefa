import {beforeEach, describe, expect, it} from 'vitest';

import {buildPayment, createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem();
});

describe('a single-use coupon', () => {
  let coupon;

  beforeEach(async () => {
    coupon = await store.api.post('/coupons', {
      code: 'SAVE10',
      type: 'percent',
      value: 10,
      maxUses: 1,
    });
  });

  const createCouponDraft = (draftItem = item) =>
    store.createDraft(draftItem, {couponCode: 'SAVE10'});
  const startCardPayment = async () =>
    store.payOrder(await createCouponDraft(), {method: 'card'});
  const sendPayment = draft =>
    store.api.send('POST', '/payments', buildPayment(draft));
  const getCoupon = async () => (await store.api.get('/coupons')).data[0];

  it('charges only one of 20 parallel payments', async () => {
    // Each draft has its own item, so that no stock lock serializes the payments.
    const drafts = await Promise.all(
      Array.from({length: 20}, async () =>
        createCouponDraft(await store.createItem()),
      ),
    );

    const responses = await Promise.all(drafts.map(sendPayment));

    const orders = await Promise.all(drafts.map(store.getOrder));
    expect(
      responses.filter(({body}) => body.error?.code === 'coupon_invalid'),
    ).toHaveLength(19);
    expect(orders.filter(({status}) => status === 'confirmed')).toHaveLength(1);
    expect(orders.flatMap(({payments}) => payments)).toMatchObject([
      {amount: 1800},
    ]);
    expect((await getCoupon()).usedCount).toBe(1);
  });

  it('is not used by a draft', async () => {
    await createCouponDraft();

    expect(await getCoupon()).toMatchObject({usedCount: 0, pendingCount: 0});
  });

  it('is only reserved by a pending card payment', async () => {
    await startCardPayment();

    expect(await getCoupon()).toMatchObject({usedCount: 0, pendingCount: 1});
  });

  it('is refused while a card payment reserves it', async () => {
    const draft = await createCouponDraft();
    await startCardPayment();

    expect((await sendPayment(draft)).body.error.message).toBe(
      'Coupon no longer valid',
    );
  });

  it('is used when the card payment confirms the order', async () => {
    const order = await startCardPayment();

    await store.api.post(`/payments/${order.payments[0].id}/complete`, {
      approvalCode: 'A1',
    });

    expect(await getCoupon()).toMatchObject({usedCount: 1, pendingCount: 0});
  });

  it('is released by a failed card payment', async () => {
    const failedOrder = await startCardPayment();
    await store.api.post(`/payments/${failedOrder.payments[0].id}/cancel`);

    const order = await store.payOrder(await createCouponDraft());

    expect(order).toMatchObject({status: 'confirmed', total: 1800});
  });

  it('keeps its use count when it is updated', async () => {
    await store.payOrder(await createCouponDraft());

    await store.api.patch(`/coupons/${coupon.id}`, {maxUses: 5});

    expect((await getCoupon()).usedCount).toBe(1);
  });

  it('prices an edited order with the terms that it was made with', async () => {
    const order = await store.payOrder(await createCouponDraft());
    await store.api.patch(`/coupons/${coupon.id}`, {value: 1});

    const editedOrder = await store.api.patch(`/orders/${order.id}`, {
      version: order.version,
      endAt: store.getInstant(2),
    });

    expect(editedOrder).toMatchObject({subtotal: 1000, discountTotal: 100});
  });
});

it('counts the uses that a coupon had before it was entered', async () => {
  await store.api.post('/coupons', {
    code: 'SAVE10',
    type: 'percent',
    value: 10,
    maxUses: 1,
    usedCount: 1,
  });

  await expect(store.createDraft(item, {couponCode: 'SAVE10'})).rejects.toThrow(
    'Coupon no longer valid',
  );
});

describe('a manual discount', () => {
  it.each([
    {canDiscount: false, expectedStatus: 403},
    {canDiscount: true, expectedStatus: 201},
  ])(
    'gets status $expectedStatus when canDiscount is $canDiscount',
    async ({canDiscount, expectedStatus}) => {
      const staff = await createStaff(server, store, {canDiscount});

      const response = await staff.api.send('POST', '/orders', {
        locationId: store.location.id,
        startAt: store.getInstant(0),
        endAt: store.getInstant(24),
        lines: [{itemId: item.id, qty: 1}],
        manualDiscount: {type: 'fixed', value: 500},
      });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
