import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countries: readonly string[];
  /** Decimal places of the ISO 4217 minor unit. */
  digits: number;
}

/** ISO 4217 also lists funds, metals and units of account, in which no store charges. */
const NON_CIRCULATING_CODE_PATTERN =
  /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|X(A[GU]|B[A-D]|DR|P[DT]|SU|TS|UA|XX))$/;

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(record => !NON_CIRCULATING_CODE_PATTERN.test(record.code))
  .map(record => ({
    code: record.code,
    name: record.currency,
    countries: record.countries,
    digits: record.digits,
  }));

const digitsByCurrency = new Map(
  CURRENCIES.map(({code, digits}) => [code, digits]),
);

// Constructing an Intl.NumberFormat is far slower than using one, especially in Hermes.
const formatterByCurrency = new Map<string, Intl.NumberFormat>();

export function isCurrencyCode(currency: string): boolean {
  return digitsByCurrency.has(currency);
}

export function getCurrencyDigits(currency: string): number {
  const digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    throw new RangeError(
      `currency must be an ISO 4217 code, received ${currency}`,
    );
  }
  return digits;
}

export function convertToMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyDigits(currency);
}

export function convertToMinorUnits(
  majorAmount: number,
  currency: string,
): number {
  return Math.round(majorAmount * 10 ** getCurrencyDigits(currency));
}

function getFormatter(currency: string): Intl.NumberFormat {
  let formatter = formatterByCurrency.get(currency);
  if (!formatter) {
    // Intl's default digits differ from ISO 4217 for some currencies.
    const digits = getCurrencyDigits(currency);
    formatter = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatterByCurrency.set(currency, formatter);
  }
  return formatter;
}

/** Formats minor units for display: 123450 USD is "$1,234.50". */
export function formatMoney(amount: number, currency: string): string {
  return getFormatter(currency).format(convertToMajorUnits(amount, currency));
}

/** Formats minor units for an input or a spreadsheet: 123450 USD is "1234.50". */
export function formatDecimalAmount(amount: number, currency: string): string {
  return convertToMajorUnits(amount, currency).toFixed(
    getCurrencyDigits(currency),
  );
}
