import {expect, it} from 'vitest';

import {convertToMinorUnits, formatMoney} from './currency';

it.each([
  {currency: 'USD', expected: '$1,234.50'},
  {currency: 'JPY', expected: '¥123,450'},
  {currency: 'BHD', expected: 'BHD\u00a0123.450'},
  {currency: 'IQD', expected: 'IQD\u00a0123.450'},
])('formats 123450 $currency as $expected', ({currency, expected}) => {
  expect(formatMoney(123450, currency)).toBe(expected);
});

it('converts 19.99 without a floating-point error', () => {
  expect(convertToMinorUnits(19.99, 'USD')).toBe(1999);
});
