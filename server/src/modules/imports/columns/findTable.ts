import {createInputError} from '@dueback/domain/api/errors';
import {MAX_IMPORT_ROW_COUNT} from '@dueback/domain/limits';

import {abbreviateCell} from '../cells/rowRejection';
import {
  createRowCountError,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from '../file/sheets';
import type {HeaderMatcher} from './matchHeaders';

/** Fits a field's label with the longest location name. */
const MAX_HEADER_LENGTH = 250;

export interface Table {
  /** Unique and not empty. */
  headers: string[];
  rows: SheetRow[];
  /** A row with more cells has a delimiter inside an unquoted value. */
  maxCellCount: number;
  warnings: string[];
}

function readHeaderTexts(row: SheetRow): string[] {
  return row.cells.map(cell => abbreviateCell(cell, MAX_HEADER_LENGTH));
}

function listUniqueHeaders(headerRow: SheetRow, columnCount: number): string[] {
  const texts = readHeaderTexts(headerRow);
  const headers = new Set<string>();
  for (let index = 0; index < columnCount; index += 1) {
    let header = texts[index] || `Column ${index + 1}`;
    while (headers.has(header)) {
      header += ` (column ${index + 1})`;
    }
    headers.add(header);
  }
  return [...headers];
}

/** Removes the suffix that made a repeated header unique. */
export function getOriginalHeader(header: string): string {
  return header.replace(/ \(column \d+\)$/, '');
}

/** The header is the row, of any sheet, with the most known names; among equals, the first of the widest. */
export function findTable(
  allSheets: readonly Sheet[],
  matchHeaders: HeaderMatcher,
): Table {
  const sheets = allSheets.filter(sheet => sheet.rows.length > 0);
  const [candidate] = sheets
    .flatMap(sheet =>
      sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(headerRow => ({
        sheet,
        headerRow,
        matchCount: matchHeaders(readHeaderTexts(headerRow)).filter(Boolean)
          .length,
        valueCount: headerRow.cells.filter(cell => cell !== '').length,
      })),
    )
    .sort(
      (left, right) =>
        right.matchCount - left.matchCount ||
        right.valueCount - left.valueCount,
    );
  if (!candidate) {
    throw createInputError('file', 'The file is empty.');
  }
  const {sheet, headerRow} = candidate;
  const rows = sheet.rows.filter(
    row =>
      row.rowNumber > headerRow.rowNumber &&
      !headerRow.cells.every((cell, index) => row.cells[index] === cell),
  );
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw createRowCountError();
  }
  const usedColumnCount = Math.max(
    headerRow.cells.length,
    ...rows.map(row => row.cells.length),
  );
  return {
    headers: listUniqueHeaders(
      headerRow,
      Math.min(headerRow.cellCount, usedColumnCount),
    ),
    rows,
    // Some programs end every row but the header with a delimiter.
    maxCellCount: Math.max(
      headerRow.cellCount,
      rows.length > 1 ? Math.min(...rows.map(row => row.cellCount)) : 0,
    ),
    warnings:
      sheets.length > 1
        ? [
            `Only the sheet “${sheet.name}” is read. To import another sheet, save it as its own file.`,
          ]
        : [],
  };
}
