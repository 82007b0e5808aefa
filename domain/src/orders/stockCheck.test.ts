import {describe, expect, it} from 'vitest';

import {
  applyEdit,
  createConfirmedOrder,
  createContext,
  createDraft,
  createOutOrder,
  createReservation,
  getInstant,
  payOrder,
} from '../../test/orderFixtures';
import {handOverOrder} from './handover';
import {approveTender} from './settlement';
import {assertStockAvailable} from './stockCheck';
import {swapUnits} from './swap';

function checkStock(
  previous,
  current,
  {units = 1, reservations = [], hours = 0},
) {
  const stockByItem = new Map([
    ['bike', {units, reservations: reservations.map(createReservation)}],
  ]);
  assertStockAvailable(previous, current, stockByItem, createContext({hours}));
}

describe('an extension', () => {
  const reservations = [{startHours: 14, endHours: 18}];
  const checkExtension = (order, endHours) =>
    checkStock(order, applyEdit(order, {endAt: getInstant(endHours)}), {
      reservations,
    });

  it('may reach the next booking', () => {
    expect(() =>
      checkExtension(createOutOrder({endHours: 12}), 14),
    ).not.toThrow();
  });

  it('is refused with the latest possible end', () => {
    expect(() => checkExtension(createOutOrder({endHours: 12}), 15)).toThrow(
      'Only 0 of City bike left for these dates. It can stay out until Sat 12 Jun, 2:00 PM.',
    );
  });

  it('leaves the buffer before the next booking', () => {
    const order = createOutOrder({endHours: 12, item: {bufferMinutes: 30}});

    expect(() => checkExtension(order, 14)).toThrow(
      'until Sat 12 Jun, 1:30 PM',
    );
  });
});

describe('a handover', () => {
  const order = createConfirmedOrder({startHours: 10});
  const checkHandover = (hours, reservations) =>
    checkStock(order, handOverOrder(order, createContext({hours})), {
      hours,
      reservations,
    });

  it('is refused while the unit is still out', () => {
    expect(() =>
      checkHandover(10, [{state: 'out', startHours: 0, endHours: 9}]),
    ).toThrow('Only 0 of City bike in the store now.');
  });

  it('is refused early when another booking comes first', () => {
    expect(() => checkHandover(5, [{startHours: 7, endHours: 9}])).toThrow(
      'Only 0 of City bike left',
    );
  });

  it('gives an oversold unit to the first customer who arrives', () => {
    expect(() =>
      checkHandover(10, [{startHours: 10, endHours: 20}]),
    ).not.toThrow();
  });
});

it('lets an order that is already short shrink', () => {
  const order = createConfirmedOrder({qty: 3});

  expect(() =>
    checkStock(order, applyEdit(order, {lines: [{itemId: 'bike', qty: 2}]}), {
      units: 1,
    }),
  ).not.toThrow();
});

it('checks the buffer that an uncollected order has released when it is moved', () => {
  const order = createConfirmedOrder({endHours: 9, item: {bufferMinutes: 600}});
  const movedOrder = applyEdit(order, {hours: 10, endAt: getInstant(12)});

  expect(() =>
    checkStock(order, movedOrder, {
      hours: 10,
      reservations: [{startHours: 10, endHours: 11}],
    }),
  ).toThrow('Only 0');
});

it('never refuses the approval of a payment that reserved its units', () => {
  const order = payOrder(createDraft(), {method: 'card'});

  expect(() =>
    checkStock(
      order,
      approveTender(order, order.tenders[0].id, {}, createContext()),
      {units: 0, hours: 48},
    ),
  ).not.toThrow();
});

it('needs a second unit to replace a damaged one', () => {
  const order = createOutOrder();
  const input = {
    orderLineId: order.lines[0].id,
    qty: 1,
    itemId: 'bike',
    condition: 'damaged',
  };

  expect(() =>
    checkStock(order, swapUnits(order, input, [], createContext()), {units: 1}),
  ).toThrow('Only 0 of City bike');
});
