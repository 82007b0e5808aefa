import {appendAmountKey, listQuickAmounts} from './cashAmounts';

it.each([
  [3700, 'USD', [4000, 5000, 10000]],
  [2000, 'USD', [5000, 10000]],
  [1234, 'USD', [1300, 1500, 2000]],
  [19743, 'USD', [19800, 20000]],
  [3700, 'JPY', [4000, 5000, 10000]],
  [3250, 'BHD', [4000, 5000, 10000]],
])('rounds %i %s up to %j', (amount, currency, expected) => {
  expect(listQuickAmounts(amount, currency)).toEqual(expected);
});

it.each([
  ['', '5', 'USD', '5'],
  ['', '.', 'USD', '0.'],
  ['0', '0', 'USD', '0'],
  ['5.', '.', 'USD', '5.'],
  ['5.25', '1', 'USD', '5.25'],
  ['5.25', '1', 'BHD', '5.251'],
  ['5', '00', 'JPY', '500'],
  ['9999999999', '9', 'USD', '9999999999'],
])(
  'turns "%s" with key %s in %s into "%s"',
  (text, key, currency, expected) => {
    expect(appendAmountKey(text, key, currency)).toBe(expected);
  },
);
