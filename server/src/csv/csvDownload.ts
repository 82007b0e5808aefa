import {formatDecimalAmount} from '@dueback/domain/money/currency';
import type {TableColumn} from '@dueback/domain/tableColumns';
import Papa from 'papaparse';

import {FileDownload} from '../http/fileDownload';
import {escapeSpreadsheetText} from './spreadsheetText';

const NEWLINE = '\r\n';

export interface CsvTable<Row> {
  columns: readonly TableColumn<Row>[];
  /** `[rows]` for rows in memory, or `iteratePages` for a query of any size. */
  batches: Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;
}

function formatCell<Row>(
  column: TableColumn<Row>,
  row: Row,
  currency: string,
): string {
  const value = column.getValue(row);
  if (value === null) {
    return '';
  }
  switch (column.type) {
    case 'text':
      return escapeSpreadsheetText(String(value));
    case 'money':
      return formatDecimalAmount(Number(value), currency);
    case 'percent':
      return `${value}%`;
    case 'localDateTime':
      return String(value).replace('T', ' ');
    case 'date':
    case 'number':
      return String(value);
  }
}

function formatRecords(records: string[][]): string {
  return Papa.unparse(records, {newline: NEWLINE}) + NEWLINE;
}

async function* generateCsv<Row>(
  {columns, batches}: CsvTable<Row>,
  currency: string,
): AsyncGenerator<string> {
  const headers = columns.map(({header}) => escapeSpreadsheetText(header));
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield Papa.BYTE_ORDER_MARK + formatRecords([headers]);
  for await (const rows of batches) {
    if (rows.length > 0) {
      yield formatRecords(
        rows.map(row =>
          columns.map(column => formatCell(column, row, currency)),
        ),
      );
    }
  }
}

/** Batches are read with backpressure, so memory does not grow with the file. */
export function createCsvDownload<Row>({
  fileName,
  currency,
  ...table
}: CsvTable<Row> & {fileName: string; currency: string}): FileDownload {
  return new FileDownload(fileName, generateCsv(table, currency));
}
