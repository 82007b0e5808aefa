import {foldText} from '@dueback/domain/text';

import {
  escapeSpreadsheetText,
  unescapeSpreadsheetText,
} from '../../../csv/spreadsheetText';
import type {Cell} from '../file/sheets';
import {RowRejection} from './rowRejection';

/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_INTEGER = 1e15;
export const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
/** The form ="007", with which some programs protect leading zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const PLACEHOLDER = /^(?:[-–—]+|n\/a|null)$/i;
const TRUE_TEXT = /^(?:yes|y|true|1|x|active|published|unlisted)$/i;
const FALSE_TEXT = /^(?:no|n|false|0|-1|inactive|draft|archived)$/i;

export function collapseWhitespace(text: string): string {
  return text.replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}

/** Whether `cell` is a placeholder for an empty value. */
export function isPlaceholder(cell: Cell): boolean {
  return PLACEHOLDER.test(String(cell));
}

export function parseText(cell: Cell): string {
  if (cell instanceof Date) {
    throw new RowRejection(
      'The spreadsheet turned this into a date. Format the column as text and type it again',
    );
  }
  return unescapeSpreadsheetText(String(cell).replace(TEXT_FORMULA, '$1'));
}

export function parseLine(cell: Cell): string {
  return collapseWhitespace(parseText(cell));
}

/** Parses text in which a leading apostrophe is always a spreadsheet's text marker. */
export function parseToken(cell: Cell): string {
  return typeof cell === 'string' && cell.startsWith("'")
    ? cell.slice(1)
    : parseText(cell);
}

/** Protects the leading apostrophe of an exported `token` from `parseToken`. */
export function escapeToken(token: string): string {
  return token.startsWith("'") && escapeSpreadsheetText(token) === token
    ? `'${token}`
    : token;
}

/** Parses a SKU or a phone number, whose digits a spreadsheet may have rounded. */
export function parseIdentifier(cell: Cell): string {
  const isRounded =
    typeof cell === 'number'
      ? cell >= MIN_ROUNDED_INTEGER
      : SCIENTIFIC_NOTATION.test(String(cell));
  if (isRounded) {
    throw new RowRejection(
      'The spreadsheet turned this into a rounded number, so digits are lost. Format the column as text and type it again',
    );
  }
  return parseToken(cell);
}

export function parseBoolean(cell: Cell): boolean {
  const text = parseToken(cell);
  if (!TRUE_TEXT.test(text) && !FALSE_TEXT.test(text)) {
    throw new RowRejection('Write Yes or No');
  }
  return TRUE_TEXT.test(text);
}

/** Returns `name` normalized for comparison. */
export function getNameKey(name: string): string {
  return collapseWhitespace(foldText(name))
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-');
}

/** Keeps `storedText` when the cell is empty or differs only in whitespace. */
export function mergeText(
  storedText: string | null,
  text: string | undefined,
): string | null {
  return text &&
    collapseWhitespace(text) !== collapseWhitespace(storedText ?? '')
    ? text
    : storedText;
}
