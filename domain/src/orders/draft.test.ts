import {expect, it} from 'vitest';

import {createDraft, RESTRICTED_STAFF} from '../../test/orderFixtures';

it('merges lines of the same item', () => {
  const order = createDraft({
    lines: [
      {itemId: 'bike', qty: 1},
      {itemId: 'bike', qty: 2},
    ],
  });

  expect(order.lines).toMatchObject([{qty: 3, price: 6000}]);
});

it('keeps the deposit out of the taxed total', () => {
  const order = createDraft({
    item: {depositAmount: 5000},
    qty: 2,
    location: {taxRatePct: 10},
  });

  expect(order).toMatchObject({total: 4400, deposit: 10000});
});

it('refuses an item without a price', () => {
  expect(() => createDraft({item: {priceTiers: {}}})).toThrow(
    'No price set for City bike.',
  );
});

it('refuses an inactive item', () => {
  expect(() => createDraft({item: {active: false}})).toThrow(
    'City bike is no longer for rent.',
  );
});

it('refuses an empty period', () => {
  expect(() => createDraft({endHours: 0})).toThrow(
    'The due-back time must be after the start.',
  );
});

it('refuses a manual discount from staff without the permission', () => {
  const manualDiscount = {type: 'percent', value: 10};

  expect(() => createDraft({manualDiscount, user: RESTRICTED_STAFF})).toThrow(
    'not allowed to give discounts',
  );
});

it('refuses an amount beyond the limit', () => {
  expect(() =>
    createDraft({item: {priceTiers: {day: 999_999_999_999}}, qty: 100_000}),
  ).toThrow('too large');
});
