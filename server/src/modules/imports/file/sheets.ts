import {ApiError} from '@dueback/domain/api/errors';
import {MAX_IMPORT_ROW_COUNT} from '@dueback/domain/limits';

/** The header is among this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 1000;
const MAX_CELL_COUNT = 2_000_000;
/** A row of such cells, as "-----", counts as empty. */
const RULE_TEXT = /^[-=_*`~]*$/;

/** Only a workbook has numbers and dates. An empty cell is empty text. */
export type Cell = string | number | Date;

export interface SheetRow {
  rowNumber: number;
  /** Without trailing empty cells. */
  cells: Cell[];
  /** With trailing empty cells. */
  cellCount: number;
}

export interface Sheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
}

export function createSizeError(
  cause = 'The file holds too much data',
): ApiError {
  return new ApiError(
    'payload_too_large',
    `${cause}. Remove what you don’t need, or split it into smaller files.`,
  );
}

export function createRowCountError(): ApiError {
  return createSizeError(
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows`,
  );
}

/** Collects the non-empty rows of a sheet, and throws as soon as they exceed a limit. */
export class RowCollector {
  readonly rows: SheetRow[] = [];
  rowNumber = 0;
  private totalCellCount = 0;

  addRow(values: readonly Cell[]): void {
    this.rowNumber += 1;
    const trimmedValues = values.map(value =>
      typeof value === 'string' ? value.trim() : value,
    );
    const cells = trimmedValues.slice(
      0,
      trimmedValues.findLastIndex(value => value !== '') + 1,
    );
    if (cells.every(cell => RULE_TEXT.test(String(cell)))) {
      return;
    }
    this.rows.push({
      rowNumber: this.rowNumber,
      cells,
      cellCount: values.length,
    });
    this.totalCellCount += cells.length;
    if (this.rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw createRowCountError();
    }
    if (
      cells.length > MAX_COLUMN_COUNT ||
      this.totalCellCount > MAX_CELL_COUNT
    ) {
      throw createSizeError('The file has too many columns');
    }
  }
}
