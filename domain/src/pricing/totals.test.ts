import {expect, it} from 'vitest';

import {calculateTotals} from './totals';

const NO_TERMS = {
  taxRatePct: 0,
  pricesIncludeTax: false,
  automaticDiscount: null,
  coupon: null,
  manualDiscount: null,
  affiliate: null,
};

it('applies each discount to what the previous one left', () => {
  const totals = calculateTotals(10000, {
    ...NO_TERMS,
    automaticDiscount: {type: 'percent', value: 10, minSubtotal: 0},
    coupon: {type: 'percent', value: 10},
    manualDiscount: {type: 'fixed', value: 500},
    taxRatePct: 8.875,
  });

  expect(totals).toMatchObject({discountTotal: 2400, tax: 675, total: 8275});
});

it('rounds a discount half up', () => {
  const totals = calculateTotals(230, {
    ...NO_TERMS,
    coupon: {type: 'percent', value: 5},
  });

  expect(totals).toMatchObject({discountTotal: 12, total: 218});
});

it('never discounts below zero', () => {
  const totals = calculateTotals(2000, {
    ...NO_TERMS,
    coupon: {type: 'fixed', value: 5000},
  });

  expect(totals).toMatchObject({discountTotal: 2000, total: 0});
});

it('does not add tax to a price that includes it', () => {
  const totals = calculateTotals(12000, {
    ...NO_TERMS,
    taxRatePct: 20,
    pricesIncludeTax: true,
  });

  expect(totals).toMatchObject({tax: 2000, total: 12000});
});

it('calculates commission without tax', () => {
  const totals = calculateTotals(12000, {
    ...NO_TERMS,
    taxRatePct: 20,
    pricesIncludeTax: true,
    affiliate: {commissionPct: 5},
  });

  expect(totals.commission).toBe(500);
});
