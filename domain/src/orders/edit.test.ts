import {describe, expect, it} from 'vitest';

import {
  applyEdit,
  checkInAtHour,
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  createItem,
  createOutOrder,
  getInstant,
  RESTRICTED_STAFF,
} from '../../test/orderFixtures';
import {calculateOrderBalance, calculateOrderValue} from './balance';
import {confirmOrder} from './confirmation';
import {writeOffBalance} from './corrections';
import {editOrder} from './edit';
import {refundOrder} from './refunds';

const setQuantity = (order, qty) =>
  applyEdit(order, {lines: [{itemId: 'bike', qty}]});

it('charges nothing to extend five days to seven', () => {
  const order = applyEdit(createOutOrder({endHours: 5 * 24}), {
    endAt: getInstant(7 * 24),
  });

  expect(calculateOrderBalance(order).balanceDue).toBe(0);
});

it('prices an extension only for the units still out', () => {
  const partlyReturnedOrder = checkInAtHour(createOutOrder({qty: 4}), 20, {
    qty: 3,
  });

  expect(applyEdit(partlyReturnedOrder, {endAt: getInstant(48)}).total).toBe(
    10000,
  );
});

it('uses the stored tiers of an existing line', () => {
  const items = [createItem({priceTiers: {day: 9900}})];

  expect(
    applyEdit(createConfirmedOrder(), {
      items,
      lines: [{itemId: 'bike', qty: 2}],
    }).total,
  ).toBe(4000);
});

it('does not let a coupon discount grow', () => {
  expect(
    setQuantity(createConfirmedOrder({coupon: createCoupon()}), 5)
      .discountTotal,
  ).toBe(200);
});

it('lets a percentage discount shrink', () => {
  expect(
    setQuantity(createConfirmedOrder({coupon: createCoupon(), qty: 5}), 1)
      .discountTotal,
  ).toBe(200);
});

it('sends a surplus deposit back', () => {
  const order = setQuantity(
    createConfirmedOrder({item: {depositAmount: 5000}, qty: 2}),
    1,
  );

  expect(order.payments.at(-1)).toMatchObject({
    kind: 'deposit_refund',
    amount: 5000,
  });
});

it('refuses to take the value below zero', () => {
  const order = refundOrder(
    createConfirmedOrder({qty: 2}),
    {amount: 3000, reason: 'Goodwill'},
    createContext(),
  );

  expect(() => setQuantity(order, 1)).toThrow(
    'less than what has already been refunded',
  );
});

it('leaves no tax when an edit removes what several refunds left', () => {
  const refundAmount = (order, amount) =>
    refundOrder(order, {amount, reason: 'Goodwill'}, createContext());
  const paidOrder = createConfirmedOrder({qty: 2, location: {taxRatePct: 10}});
  const refundedOrder = [6, 6, 2188].reduce(refundAmount, paidOrder);

  expect(calculateOrderValue(setQuantity(refundedOrder, 1))).toEqual({
    amount: 0,
    tax: 0,
    commission: 0,
  });
});

it('refuses a stale version', () => {
  expect(() => applyEdit(createConfirmedOrder(), {version: 99})).toThrow(
    'Someone else changed this order.',
  );
});

it('refuses to change the lines of an order that is out', () => {
  expect(() => setQuantity(createOutOrder(), 2)).toThrow(
    'only the due-back time and the customer can change',
  );
});

it('refuses a returned order', () => {
  expect(() =>
    applyEdit(checkInAtHour(createOutOrder(), 24), {endAt: getInstant(48)}),
  ).toThrow('already completed');
});

describe('shortening a rental', () => {
  const setEnd = (order, hours) => applyEdit(order, {endAt: getInstant(hours)});
  const outOrder = createOutOrder({qty: 2, endHours: 72});
  const refundedOrder = refundOrder(
    outOrder,
    {lines: [{orderLineId: outOrder.lines[0].id, qty: 1}], reason: 'Flat tire'},
    createContext(),
  );
  const writtenOffOrder = writeOffBalance(
    setEnd(outOrder, 96),
    {reason: 'Goodwill'},
    createContext(),
  );

  it('does not credit a refunded unit a second time', () => {
    expect(() => setEnd(refundedOrder, 48)).toThrow(
      'Check in the refunded City bike',
    );
  });

  it('credits the other unit once the refunded one is back', () => {
    const order = setEnd(checkInAtHour(refundedOrder, 1, {qty: 1}), 48);

    expect(calculateOrderBalance(order).refundDue).toBe(2000);
  });

  it('does not refund time that was written off', () => {
    expect(() => setEnd(writtenOffOrder, 72)).toThrow('written off');
  });

  it('takes back an extension made after a write-off', () => {
    const order = setEnd(setEnd(writtenOffOrder, 120), 96);

    expect(calculateOrderBalance(order).balanceDue).toBe(0);
  });
});

describe('removing the customer', () => {
  const customerId = 'customer';

  it('is refused when they pay at pickup', () => {
    const order = confirmOrder(
      createDraft({customerId}),
      {deferPayment: true},
      createContext(),
    );

    expect(() => applyEdit(order, {customerId: null})).toThrow(
      'needs a customer',
    );
  });

  it('is allowed once the order is paid', () => {
    const order = createConfirmedOrder({customerId});

    expect(applyEdit(order, {customerId: null}).customerId).toBeNull();
  });
});

describe('staff without the discount permission', () => {
  const draft = createDraft({
    qty: 2,
    manualDiscount: {type: 'percent', value: 50},
  });
  const setDraftQuantity = qty =>
    editOrder(
      draft,
      {version: draft.version, lines: [{itemId: 'bike', qty}]},
      [],
      createContext({user: RESTRICTED_STAFF}),
    );

  it("cannot enlarge the manual discount on a colleague's draft", () => {
    expect(() => setDraftQuantity(10)).toThrow('not allowed to give discounts');
  });

  it('can remove a coupon that precedes a manual discount', () => {
    const order = createDraft({
      coupon: createCoupon(),
      manualDiscount: {type: 'percent', value: 50},
    });
    const input = {version: order.version, removeCoupon: true};

    expect(
      editOrder(order, input, [], createContext({user: RESTRICTED_STAFF}))
        .total,
    ).toBe(1000);
  });

  it("can remove units from a colleague's discounted draft", () => {
    expect(setDraftQuantity(1).discountTotal).toBe(1000);
  });
});
