import type {RowError} from '@dueback/domain/api/imports';
import type {z} from 'zod';

import type {Cell} from '../file/sheets';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one row. `message` is written for users, without a final period. */
export class RowRejection extends Error {}

export function abbreviateCell(
  cell: Cell,
  maxLength = MAX_QUOTED_LENGTH,
): string {
  const text =
    cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell);
  const abbreviation =
    text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
  return abbreviation.replace(/\s+/g, ' ');
}

export function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  messagePrefix = '',
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new RowRejection(messagePrefix + result.error.issues[0]?.message);
  }
  return result.data;
}

/** Omits a row for which `convertRow` returns undefined, and appends each `RowRejection` to `rowErrors`. */
export function convertRows<Row extends {rowNumber: number}, Result>(
  rows: readonly Row[],
  rowErrors: RowError[],
  convertRow: (row: Row) => Result | undefined,
): Result[] {
  return rows.flatMap(row => {
    try {
      return convertRow(row) ?? [];
    } catch (error) {
      if (!(error instanceof RowRejection)) {
        throw error;
      }
      rowErrors.push({rowNumber: row.rowNumber, message: `${error.message}.`});
      return [];
    }
  });
}
