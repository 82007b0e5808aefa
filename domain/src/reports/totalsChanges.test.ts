import {describe, expect, it} from 'vitest';

import {
  checkInAtHour,
  createConfirmedOrder,
  createContext,
  createDraft,
  createItem,
  createOutOrder,
  payOrder,
} from '../../test/orderFixtures';
import {cancelOrder} from '../orders/cancellation';
import {writeOffBalance} from '../orders/corrections';
import {refundOrder} from '../orders/refunds';
import {approveTender} from '../orders/settlement';
import {swapUnits} from '../orders/swap';
import {deriveTotalsChanges} from './totalsChanges';

const BIKE = createItem({priceTiers: {hour: 500, day: 6000}});
const KAYAK = createItem({itemId: 'kayak', priceTiers: {day: 4000}});
const items = [BIKE, KAYAK];

/** Returns the non-zero sums of one measure, by group or by another field. */
function sumChanges(
  previous,
  current,
  {dimension = 'item', measure, keyField = 'groupKey', timezone = 'UTC'},
) {
  const sums = {};
  const changes = deriveTotalsChanges(
    previous,
    current,
    createContext({location: {timezone}}),
  ).filter(change => change.dimension === dimension);
  for (const {[keyField]: key, measures} of changes) {
    sums[key] = (sums[key] ?? 0) + (measures[measure] ?? 0);
  }
  return Object.fromEntries(
    Object.entries(sums).filter(([, sum]) => sum !== 0),
  );
}

const swapForKayak = (order, hours) =>
  swapUnits(
    order,
    {orderLineId: order.lines[0].id, qty: 1, itemId: 'kayak', condition: 'ok'},
    [KAYAK],
    createContext({hours}),
  );

describe('item revenue', () => {
  const sumRevenue = (previous, current) =>
    sumChanges(previous, current, {measure: 'netSales'});

  it('ignores a draft', () => {
    expect(sumRevenue(null, createDraft({items}))).toEqual({});
  });

  it('splits a discounted sale without losing a cent', () => {
    const order = createConfirmedOrder({
      items,
      manualDiscount: {type: 'fixed', value: 999},
      location: {taxRatePct: 10},
    });

    expect(sumRevenue(null, order)).toEqual({bike: 5401, kayak: 3600});
  });

  it('takes a line refund from that item only', () => {
    const order = createOutOrder({items});
    const input = {
      reason: 'Leak',
      lines: [{orderLineId: order.lines[1].id, qty: 1}],
    };

    expect(
      sumRevenue(order, refundOrder(order, input, createContext())),
    ).toEqual({kayak: -4000});
  });

  it('splits an amount refund by price', () => {
    const order = createOutOrder({items});
    const input = {reason: 'Rain', amount: 1000};

    expect(
      sumRevenue(order, refundOrder(order, input, createContext())),
    ).toEqual({bike: -600, kayak: -400});
  });

  it('gives a late fee to the late item', () => {
    const order = createOutOrder({items});

    expect(sumRevenue(order, checkInAtHour(order, 27))).toEqual({bike: 1500});
  });

  it('moves to the replacement in a swap', () => {
    const order = createOutOrder();

    expect(sumRevenue(order, swapForKayak(order, 2))).toEqual({
      bike: -2000,
      kayak: 2000,
    });
  });

  it('takes back the rentals of a cancelled order', () => {
    const order = createConfirmedOrder({qty: 2});

    expect(
      sumChanges(order, cancelOrder(order, {}, createContext()), {
        measure: 'rentedUnitCount',
      }),
    ).toEqual({bike: -2});
  });
});

describe('net sales by tax rate', () => {
  const sumByRate = (previous, current) =>
    sumChanges(previous, current, {dimension: 'tax_rate', measure: 'netSales'});
  const sumRefund = (order, input) =>
    sumByRate(
      order,
      refundOrder(order, {reason: 'Goodwill', ...input}, createContext()),
    );
  const location = {taxRatePct: 10};
  const outOrder = createOutOrder({location});
  const damagedOrder = checkInAtHour(outOrder, 24, {damageFee: 3000});

  it('lists a damage fee as untaxed', () => {
    expect(sumByRate(outOrder, damagedOrder)).toEqual({0: 3000});
  });

  it('takes a written-off damage fee from untaxed sales', () => {
    const order = writeOffBalance(
      damagedOrder,
      {reason: 'Unreachable'},
      createContext(),
    );

    expect(sumByRate(damagedOrder, order)).toEqual({0: -3000});
  });

  it('takes a refunded cancellation fee from untaxed sales', () => {
    const order = cancelOrder(
      createConfirmedOrder({location}),
      {cancellationFee: 500},
      createContext(),
    );

    expect(sumRefund(order, {amount: 500})).toEqual({0: -500});
  });

  it('splits an amount refund in proportion', () => {
    expect(sumRefund(payOrder(damagedOrder), {amount: 2600})).toEqual({
      0: -1500,
      10: -1000,
    });
  });

  it('takes a line refund from taxed sales', () => {
    const lines = [{orderLineId: outOrder.lines[0].id, qty: 1}];

    expect(sumRefund(payOrder(damagedOrder), {lines})).toEqual({10: -2000});
  });
});

describe('rented time', () => {
  const measure = 'rentedMinutes';

  it('is split at midnight in the time zone of the location', () => {
    const order = createOutOrder({qty: 2});

    expect(
      sumChanges(order, checkInAtHour(order, 6), {
        measure,
        keyField: 'businessDate',
        timezone: 'America/New_York',
      }),
    ).toEqual({'2027-06-11': 480, '2027-06-12': 240});
  });

  it('is divided between the two items of a swap', () => {
    const order = createOutOrder();

    expect(
      sumChanges(order, checkInAtHour(swapForKayak(order, 2), 5), {measure}),
    ).toEqual({bike: 120, kayak: 180});
  });
});

it('keeps a tip apart from the payment', () => {
  const pendingOrder = payOrder(createDraft(), {method: 'card'});
  const order = approveTender(
    pendingOrder,
    pendingOrder.tenders[0].id,
    {tipAmount: 300},
    createContext(),
  );

  expect(
    deriveTotalsChanges(pendingOrder, order, createContext()),
  ).toContainEqual({
    dimension: 'processor',
    groupKey: 'standalone',
    businessDate: '2027-06-12',
    measures: {receivedAmount: 2000, tipAmount: 300},
  });
});
