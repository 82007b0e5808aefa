import {expect, it} from 'vitest';

import {
  allocateAmount,
  calculateIncludedTax,
  calculatePercentage,
} from './arithmetic';

it('rounds 8.7% of 1500 up to 131, where floating point gives 130', () => {
  expect(calculatePercentage(1500, 8.7)).toBe(131);
});

it('stays exact when the product exceeds the safe integer range', () => {
  expect(calculatePercentage(999_999_999_999, 99.9999)).toBe(999_998_999_999);
});

it('extracts included tax', () => {
  expect(calculateIncludedTax(12000, 20)).toBe(2000);
});

it('gives the remainder of a split to the largest fractions', () => {
  expect(allocateAmount(100, [1, 2, 4])).toEqual([14, 29, 57]);
});

it('rejects a fractional amount', () => {
  expect(() => calculatePercentage(1.5, 10)).toThrow(
    'amount must be a non-negative integer, received 1.5',
  );
});
