import type {MappedColumn, MappedTable} from '../columns/mapColumns';
import type {Cell, SheetRow} from '../file/sheets';
import {abbreviateCell, RowRejection} from './rowRejection';
import {isPlaceholder} from './textCells';

const FORMULA_ERROR =
  /^#(?:N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!)$/;

export type CellParser<Value> = (cell: Cell) => Value;

/** Returns undefined for an empty cell or a missing column. A rejection gains the header and the value. */
export function readCell<Value>(
  row: SheetRow,
  column: MappedColumn | undefined,
  parseCell: CellParser<Value>,
): Value | undefined {
  const cell = (column && row.cells[column.index]) ?? '';
  if (!column || cell === '' || isPlaceholder(cell)) {
    return undefined;
  }
  try {
    if (FORMULA_ERROR.test(String(cell))) {
      throw new RowRejection('A formula in the spreadsheet failed');
    }
    return parseCell(cell);
  } catch (error) {
    if (error instanceof RowRejection) {
      error.message = `${column.header} “${abbreviateCell(cell)}”: ${error.message}`;
    }
    throw error;
  }
}

export function findColumn(
  table: MappedTable,
  field: string,
): MappedColumn | undefined {
  return table.mappedColumns.find(column => column.field === field);
}

export function assertRowAligned(table: MappedTable, row: SheetRow): void {
  if (
    row.cells.length > table.headers.length ||
    row.cellCount > table.maxCellCount
  ) {
    throw new RowRejection(
      'This row has more cells than the header. Put quotation marks around any value that contains a comma or semicolon',
    );
  }
}
