import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {createStorefrontOrder, payOnline} from '../../test/onlineOrderFixtures';
import {
  applyEdit,
  createContext,
  getInstant,
  payOrder,
} from '../../test/orderFixtures';
import {calculateOrderBalance, calculateOrderValue} from './balance';
import {cancelOrder} from './cancellation';
import {approveTender} from './settlement';

const AFFILIATE = {id: 'hotel', code: 'HOTEL', commissionPct: 5, active: true};

describe('an amount that differs from a total of 2200', () => {
  it.each([
    [1980, undefined, {amount: 1980, tax: 180, commission: 90}],
    [1980, 200, {amount: 1980, tax: 200, commission: 89}],
    [150, 200, {amount: 150, tax: 150, commission: 0}],
    [0, undefined, {amount: 0, tax: 0, commission: 0}],
    [2700, undefined, {amount: 2700, tax: 200, commission: 100}],
  ])(
    'sets the value for %i paid with reported tax %s',
    (amount, tax, expectedValue) => {
      const order = createStorefrontOrder({
        location: {taxRatePct: 10},
        affiliate: AFFILIATE,
        tax,
        payment: {amount},
      });

      expect(calculateOrderValue(order)).toEqual(expectedValue);
    },
  );
});

it('settles a paid order at a value that covers its tax, for any amounts', () => {
  const amount = fc.nat(5000);
  const fields = fc.record({
    tax: fc.option(amount),
    discountTotal: fc.option(amount),
    payment: fc.record({amount, depositAmount: fc.option(amount)}),
    location: fc.record({
      taxRatePct: fc.nat(100),
      pricesIncludeTax: fc.boolean(),
    }),
  });

  fc.assert(
    fc.property(fields.map(createStorefrontOrder), order => {
      const value = calculateOrderValue(order);
      expect(calculateOrderBalance(order)).toMatchObject({
        balanceDue: 0,
        refundDue: 0,
      });
      expect(value.amount).toBeGreaterThanOrEqual(value.tax);
    }),
  );
});

describe('a deposit of 5000', () => {
  const createOrder = depositAmount =>
    createStorefrontOrder({
      item: {depositAmount: 5000},
      payment: {amount: 2000, depositAmount},
    });

  it.each([
    [undefined, {depositHeld: 0, depositDue: 5000}],
    [3000, {depositHeld: 3000, depositDue: 2000}],
    [8000, {depositHeld: 8000, depositDue: 0, refundDue: 0}],
  ])('accounts for %s taken online', (depositAmount, expectedBalance) => {
    expect(calculateOrderBalance(createOrder(depositAmount))).toMatchObject(
      expectedBalance,
    );
  });

  it('stays raised through an edit', () => {
    expect(applyEdit(createOrder(8000), {endAt: getInstant(48)}).deposit).toBe(
      8000,
    );
  });
});

describe('a second payment', () => {
  it.each([
    [
      {amount: 2000, providerRef: 'a'},
      {amount: 2000, providerRef: 'a'},
    ],
    [{amount: 2000}, {amount: 2000, providerRef: 'a'}],
    [{amount: 0}, {amount: 0}],
  ])(
    'changes nothing when %o is repeated as %o',
    (payment, repeatedPayment) => {
      const order = createStorefrontOrder({payment});

      expect(payOnline(order, repeatedPayment)).toBe(order);
    },
  );

  it('is owed back when its providerRef differs', () => {
    const order = createStorefrontOrder({
      payment: {amount: 2000, providerRef: 'a'},
    });

    const paidOrder = payOnline(order, {amount: 2000, providerRef: 'b'});

    expect(calculateOrderBalance(paidOrder).refundPending).toBe(2000);
  });
});

describe('a payment after the counter acted', () => {
  it('is refunded in the storefront when the counter took cash', () => {
    const order = payOnline(payOrder(createStorefrontOrder()), {amount: 1900});

    expect(order.tenders).toMatchObject([
      {type: 'payment', processor: 'cash', amount: 2000},
      {type: 'payment', processor: 'storefront', amount: 1900},
      {
        type: 'refund',
        processor: 'storefront',
        amount: 1900,
        status: 'pending',
      },
    ]);
  });

  it('first covers what a part payment left', () => {
    const order = payOnline(payOrder(createStorefrontOrder(), {amount: 500}), {
      amount: 2000,
    });

    expect(calculateOrderBalance(order)).toMatchObject({
      amountDue: 0,
      refundPending: 500,
    });
  });

  it('is owed back in full on a cancelled order', () => {
    const cancelledOrder = cancelOrder(
      createStorefrontOrder(),
      {},
      createContext(),
    );

    const order = payOnline(cancelledOrder, {amount: 2000, depositAmount: 500});

    expect({...order, ...calculateOrderBalance(order)}).toMatchObject({
      status: 'cancelled',
      refundPending: 2500,
    });
  });

  it('leaves the price of an added day due', () => {
    const editedOrder = applyEdit(createStorefrontOrder(), {
      endAt: getInstant(48),
    });

    const order = payOnline(editedOrder, {amount: 2000});

    expect(calculateOrderBalance(order).balanceDue).toBe(2000);
  });

  it('makes a card payment in progress owed back once it succeeds', () => {
    const paidOrder = payOnline(
      payOrder(createStorefrontOrder(), {method: 'card'}),
      {amount: 2000},
    );

    const order = approveTender(
      paidOrder,
      paidOrder.tenders[0].id,
      {},
      createContext(),
    );

    expect(calculateOrderBalance(order).refundDue).toBe(2000);
  });
});
