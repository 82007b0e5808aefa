import {
  describeAmbiguousNumber,
  parseAmount,
  SINGLE_GROUP_NUMBER,
  splitCurrencySign,
  splitDecimalNumber,
} from '@dueback/domain/money/parseAmount';

import type {Cell} from '../file/sheets';
import {RowRejection} from './rowRejection';
import {parseToken, SCIENTIFIC_NOTATION} from './textCells';

const SPREADSHEET_PRECISION = 15;
/** A binary fraction's error, as in 19.990000000000002. */
const FLOATING_POINT_ERROR = /^\d+\.\d{10,}$/;

/** What a file's numbers have in common. */
export interface NumberNotation {
  currency: string;
  /** The signs that an amount may carry. */
  currencySigns: ReadonlySet<string>;
  /** Undefined when no value shows it, or when values disagree. */
  decimalSeparator: string | undefined;
}

export function splitNumberCell(
  cell: Cell,
): ReturnType<typeof splitCurrencySign> {
  const {numberText, sign} = splitCurrencySign(parseToken(cell));
  if (FLOATING_POINT_ERROR.test(numberText)) {
    return {
      numberText: Number(numberText).toPrecision(SPREADSHEET_PRECISION),
      sign,
    };
  }
  // "12,-" is a whole amount.
  return {numberText: numberText.replace(/^\+|[.,][-–]{1,2}$/g, ''), sign};
}

/** Rewrites "1.200" as "1200" or "1.2000", which each have one reading. */
function resolveSeparator(
  cell: Cell,
  numberText: string,
  notation: NumberNotation,
): string {
  const decimalSeparator =
    typeof cell === 'number' ? '.' : notation.decimalSeparator;
  if (!decimalSeparator || !SINGLE_GROUP_NUMBER.test(numberText)) {
    return numberText;
  }
  return numberText.includes(decimalSeparator)
    ? `${numberText}0`
    : numberText.replace(/\D/, '');
}

function assertNotRounded(numberText: string): void {
  if (SCIENTIFIC_NOTATION.test(numberText)) {
    throw new RowRejection(
      'Scientific notation may have rounded this number. Format the column as a number and save the file again',
    );
  }
}

export function parseMoney(cell: Cell, notation: NumberNotation): number {
  const {numberText, sign} = splitNumberCell(cell);
  assertNotRounded(numberText);
  const result = parseAmount(
    resolveSeparator(cell, numberText, notation),
    notation.currency,
  );
  if (!result.isValid) {
    throw new RowRejection(result.message);
  }
  if (sign && !notation.currencySigns.has(sign)) {
    throw new RowRejection(
      `This amount is in ${sign}, but your prices are in ${notation.currency}`,
    );
  }
  return result.amount;
}

export function parseCount(cell: Cell, notation: NumberNotation): number {
  const {numberText, sign} = splitNumberCell(cell);
  assertNotRounded(numberText);
  if (/^[-−(]\d/.test(numberText)) {
    throw new RowRejection('This number cannot be negative');
  }
  const resolvedText = resolveSeparator(cell, numberText, notation);
  if (SINGLE_GROUP_NUMBER.test(resolvedText)) {
    throw new RowRejection(describeAmbiguousNumber(resolvedText));
  }
  const parts = splitDecimalNumber(resolvedText);
  if (!parts || sign || Number(parts.fraction) > 0) {
    throw new RowRejection('Enter a whole number');
  }
  return Number(parts.whole);
}
