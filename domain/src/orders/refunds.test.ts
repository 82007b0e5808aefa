import {describe, expect, it} from 'vitest';

import {createStorefrontOrder} from '../../test/onlineOrderFixtures';
import {
  applyEdit,
  checkInAtHour,
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  createItem,
  createOutOrder,
  payOrder,
  RESTRICTED_STAFF,
} from '../../test/orderFixtures';
import {calculateOrderBalance, calculateOrderValue} from './balance';
import {handOverOrder} from './handover';
import {deriveLedgerEntries} from './ledger';
import {recordRepayment, refundMoneyOwed, refundOrder} from './refunds';
import {approveTender, failTender} from './settlement';

const applyRefund = (order, input) =>
  refundOrder(order, {reason: 'Goodwill', ...input}, createContext());
const refundUnit = (order, lineIndex = 0) =>
  applyRefund(order, {
    lines: [{orderLineId: order.lines[lineIndex].id, qty: 1}],
  });

function payByCard(order, input) {
  const pendingOrder = payOrder(order, {method: 'card', ...input});
  return approveTender(
    pendingOrder,
    pendingOrder.tenders.at(-1).id,
    {},
    createContext(),
  );
}

function failLastTender(order) {
  return failTender(
    order,
    order.tenders.at(-1).id,
    {failureReason: 'Declined'},
    createContext(),
  );
}

describe('by amount', () => {
  it('goes back to the newest payment first', () => {
    const order = payByCard(payOrder(createDraft(), {amount: 1200}));

    expect(applyRefund(order, {amount: 1000}).tenders.slice(2)).toMatchObject([
      {method: 'card', amount: 800, status: 'pending'},
      {method: 'cash', amount: 200, status: 'succeeded'},
    ]);
  });

  it('lowers every part of the sale in proportion', () => {
    const order = createConfirmedOrder({
      qty: 5,
      commissionPct: 5,
      location: {taxRatePct: 10},
    });

    const entries = deriveLedgerEntries(
      order,
      applyRefund(order, {amount: 2200}),
    );

    expect(entries).toMatchObject([
      {netSales: -2000, tax: -200, commission: -100},
    ]);
  });

  it('creates no balance', () => {
    expect(
      calculateOrderBalance(applyRefund(createConfirmedOrder(), {amount: 500}))
        .balanceDue,
    ).toBe(0);
  });

  it('settles money already owed without changing sales', () => {
    const editedOrder = applyEdit(createConfirmedOrder({qty: 5}), {
      lines: [{itemId: 'bike', qty: 3}],
    });

    const order = applyRefund(editedOrder, {amount: 4000, reason: null});

    expect(calculateOrderValue(order).amount).toBe(6000);
    expect(calculateOrderBalance(order).balanceDue).toBe(0);
  });

  it('needs a reason beyond what is owed', () => {
    expect(() =>
      applyRefund(createConfirmedOrder(), {amount: 500, reason: null}),
    ).toThrow('Enter a reason');
  });

  it('counts a pending refund against the limit', () => {
    const order = applyRefund(payByCard(createDraft()), {amount: 1500});

    expect(() => applyRefund(order, {amount: 501})).toThrow(
      'At most $5.00 can be refunded.',
    );
  });

  it('does not reach a deposit that is still required', () => {
    const order = createOutOrder({item: {depositAmount: 5000}});

    expect(() => applyRefund(order, {amount: 2001})).toThrow(
      'At most $20.00 can be refunded.',
    );
  });
});

describe('by line', () => {
  it("returns the line's share of the discounted, taxed total", () => {
    const order = createOutOrder({
      items: [
        createItem({priceTiers: {day: 6000}}),
        createItem({itemId: 'kayak', priceTiers: {day: 4000}}),
      ],
      coupon: createCoupon({type: 'fixed', value: 1000}),
      location: {taxRatePct: 10},
    });

    expect(refundUnit(order, 1).tenders.at(-1).amount).toBe(3960);
  });

  it('adds up to the whole over all units', () => {
    const order = createOutOrder({
      qty: 3,
      coupon: createCoupon({type: 'fixed', value: 5000}),
    });

    const {tenders} = refundUnit(refundUnit(refundUnit(order)));

    expect(tenders.slice(1).map(tender => tender.amount)).toEqual([
      333, 334, 333,
    ]);
  });

  it('applies once per unit', () => {
    expect(() => refundUnit(refundUnit(createOutOrder()))).toThrow(
      'Only 0 of City bike can still be refunded.',
    );
  });

  it('is refused before the handover', () => {
    expect(() => refundUnit(createConfirmedOrder())).toThrow(
      'not been checked out',
    );
  });
});

describe('on an order with an unpaid fee', () => {
  const order = checkInAtHour(createOutOrder(), 24, {damageFee: 8000});

  it('sends back the amount entered', () => {
    expect(applyRefund(order, {amount: 500}).tenders.at(-1)).toMatchObject({
      type: 'refund',
      amount: 500,
    });
  });

  it('sends back the price of a line', () => {
    expect(refundUnit(order).tenders.at(-1)).toMatchObject({
      type: 'refund',
      amount: 2000,
    });
  });

  it('leaves the fee due', () => {
    expect(
      calculateOrderBalance(applyRefund(order, {amount: 500})).balanceDue,
    ).toBe(8000);
  });

  it('cannot be repeated to write off the fee', () => {
    const refundedOrder = applyRefund(order, {amount: 2000});

    expect(() => applyRefund(refundedOrder, {amount: 2000})).toThrow(
      'At most $0.00 can be refunded.',
    );
  });
});

describe('of a line that a storefront sold', () => {
  const createOutOnlineOrder = amount =>
    handOverOrder(
      createStorefrontOrder({
        lines: [{item: createItem(), qty: 2}],
        payment: {amount},
      }),
      createContext(),
    );

  it('is its share of a payment below the total', () => {
    expect(refundUnit(createOutOnlineOrder(3000)).tenders.at(-1).amount).toBe(
      1500,
    );
  });

  it('excludes what was paid above the total', () => {
    expect(refundUnit(createOutOnlineOrder(4500)).tenders.at(-1).amount).toBe(
      2000,
    );
  });
});

describe('that failed', () => {
  const order = failLastTender(
    applyRefund(payByCard(createDraft()), {amount: 1500}),
  );

  it('stays visible as money owed', () => {
    expect(calculateOrderBalance(order)).toMatchObject({
      balanceDue: -1500,
      refundDue: 1500,
    });
  });

  it('can be sent again', () => {
    expect(
      refundMoneyOwed(order, createContext()).tenders.at(-1),
    ).toMatchObject({status: 'pending', amount: 1500});
  });

  it('can be repaid in cash', () => {
    expect(
      calculateOrderBalance(
        recordRepayment(order, {method: 'cash'}, createContext()),
      ).balanceDue,
    ).toBe(0);
  });

  it('needs no permission to retry when it is a deposit', () => {
    const outOrder = handOverOrder(
      payByCard(createDraft({item: {depositAmount: 5000}})),
      createContext(),
    );
    const owingOrder = failLastTender(checkInAtHour(outOrder, 24));

    const retriedOrder = refundMoneyOwed(
      owingOrder,
      createContext({user: RESTRICTED_STAFF}),
    );

    expect(calculateOrderBalance(retriedOrder).refundPending).toBe(5000);
  });
});
