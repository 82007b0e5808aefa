import {expect, it} from 'vitest';

import {createNumberColumn} from '../tableColumns';
import {sortRows, sumColumn} from './tableRows';

const ROWS = [{value: 9}, {value: null}, {value: 10}];
const PERCENT_COLUMN = createNumberColumn('Utilization', 'value', 'percent');

it.each([
  [false, [9, 10, null]],
  [true, [10, 9, null]],
])(
  'sorts empty cells last when isDescending is %s',
  (isDescending, expected) => {
    expect(
      sortRows(ROWS, PERCENT_COLUMN, isDescending).map(row => row.value),
    ).toEqual(expected);
  },
);

it('has no total for percentages', () => {
  expect(sumColumn(ROWS, PERCENT_COLUMN)).toBeNull();
});
