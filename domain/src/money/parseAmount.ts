import {MAX_AMOUNT} from '../limits';
import {formatDecimalAmount, getCurrencyDigits} from './currency';

export type ParsedAmount =
  {isValid: true; amount: number} | {isValid: false; message: string};

const CURRENCY_SIGN =
  '(?:[A-Z]{0,3}[$€£¥₹₩₪₫₱₺₽฿₦]|[A-Z]{3}|kr\\.?|zł|Kč|Ft|Fr\\.|Rp|R)';
const SURROUNDING_CURRENCY_SIGN = new RegExp(
  `^${CURRENCY_SIGN}\\s*|\\s*${CURRENCY_SIGN}$`,
  'g',
);
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits (or two, in Indian notation), then a different decimal separator. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
/** Matches "1.200" and "1,200", where the separator may be either kind. */
export const SINGLE_GROUP_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function splitCurrencySign(text: string): {
  numberText: string;
  sign: string | undefined;
} {
  const normalizedText = text.normalize('NFKC').trim();
  return {
    numberText: normalizedText.replace(SURROUNDING_CURRENCY_SIGN, ''),
    // Of "$5 CAD", the trailing code is the more specific.
    sign: normalizedText.match(SURROUNDING_CURRENCY_SIGN)?.pop()?.trim(),
  };
}

/** `numberText` must match `SINGLE_GROUP_NUMBER`. */
export function describeAmbiguousNumber(numberText: string): string {
  const digitText = numberText.replace(/\D/, '');
  return `“${numberText}” could be thousands or decimals. Write ${digitText} or ${Number(digitText) / 1000}`;
}

export function splitDecimalNumber(
  text: string,
): {whole: string; fraction: string} | null {
  const groupedMatch = GROUPED_NUMBER.exec(text);
  if (groupedMatch) {
    const [, whole = '', , fraction = ''] = groupedMatch;
    return {whole: whole.replace(/\D/g, ''), fraction};
  }
  const [, whole = '', fraction = ''] = UNGROUPED_NUMBER.exec(text) ?? [];
  return whole || fraction ? {whole, fraction} : null;
}

/**
 * Parses major units as people write them ("20", "1.200,50 €", "$1,200.50")
 * into minor units. A value with two possible readings is rejected.
 */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const digits = getCurrencyDigits(currency);
  const {numberText} = splitCurrencySign(text);
  if (/^[-−(].*\d/.test(numberText)) {
    return {isValid: false, message: 'An amount cannot be negative'};
  }
  const parts = splitDecimalNumber(numberText);
  if (!parts) {
    const example = formatDecimalAmount(20 * 10 ** digits, currency);
    return {isValid: false, message: `Enter an amount such as ${example}`};
  }
  if (digits > 0 && SINGLE_GROUP_NUMBER.test(numberText)) {
    return parseSingleGroupNumber(numberText, currency);
  }
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > digits) {
    return {
      isValid: false,
      message: `${currency} amounts have ${digits || 'no'} decimals`,
    };
  }
  const amount = Number(parts.whole + fraction.padEnd(digits, '0'));
  return amount > MAX_AMOUNT
    ? {isValid: false, message: 'This amount is too large'}
    : {isValid: true, amount};
}

/** "1.200" is the normal notation in a currency with three decimals, and ambiguous otherwise. */
function parseSingleGroupNumber(
  numberText: string,
  currency: string,
): ParsedAmount {
  const digits = getCurrencyDigits(currency);
  const digitText = numberText.replace(/\D/, '');
  if (digits >= 3 && numberText.includes('.')) {
    return {isValid: true, amount: Number(digitText) * 10 ** (digits - 3)};
  }
  return {isValid: false, message: describeAmbiguousNumber(numberText)};
}
