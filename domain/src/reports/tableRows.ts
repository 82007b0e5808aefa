import {sumBy} from '../collections';
import type {TableColumn} from '../tableColumns';
import {foldText} from '../text';

export function isNumericColumn<Row>({type}: TableColumn<Row>): boolean {
  return type === 'money' || type === 'number' || type === 'percent';
}

/** Returns null for a column whose values are not summable. */
export function sumColumn<Row>(
  rows: readonly Row[],
  column: TableColumn<Row>,
): number | null {
  return (column.type === 'money' || column.type === 'number') &&
    !column.isRatio
    ? sumBy(rows, row => column.getValue(row) ?? 0)
    : null;
}

/** Empty cells come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  column: TableColumn<Row>,
  isDescending: boolean,
): Row[] {
  const entries = rows.map(row => {
    const value = column.getValue(row);
    return {row, key: typeof value === 'string' ? foldText(value) : value};
  });
  entries.sort(({key: left}, {key: right}) => {
    if (left === null || right === null) {
      return Number(left === null) - Number(right === null);
    }
    const order = Number(left > right) - Number(left < right);
    return isDescending ? -order : order;
  });
  return entries.map(({row}) => row);
}
