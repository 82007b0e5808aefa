import {
  SINGLE_GROUP_NUMBER,
  splitDecimalNumber,
} from '@dueback/domain/money/parseAmount';

import type {MappedColumn} from '../columns/mapColumns';
import {findHeaderCurrencySign} from '../columns/matchHeaders';
import type {SheetRow} from '../file/sheets';
import {type NumberNotation, splitNumberCell} from './numberCells';

function listCurrencySigns(currency: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).flatMap(
    currencyDisplay =>
      new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
        currencyDisplay,
      })
        .formatToParts(0)
        .filter(part => part.type === 'currency')
        .map(part => part.value),
  );
  const countryCode = currency.slice(0, 2);
  return [
    currency,
    ...symbols.flatMap(symbol => [
      symbol,
      `${symbol}.`,
      countryCode + symbol,
      currency.charAt(0) + symbol,
    ]),
    ...(currency === 'CHF' ? ['Fr.'] : []),
  ];
}

/** Returns the decimal separator of `numberText`, if it is unambiguous. */
function inferDecimalSeparator(numberText: string): string | undefined {
  const parts = splitDecimalNumber(numberText);
  const lastSeparator = /[.,](?=\d+$)/.exec(numberText)?.[0];
  if (!parts || !lastSeparator || SINGLE_GROUP_NUMBER.test(numberText)) {
    return undefined;
  }
  if (parts.fraction) {
    return lastSeparator;
  }
  return lastSeparator === '.' ? ',' : '.';
}

function getOnlyElement<Element>(
  elements: ReadonlySet<Element>,
): Element | undefined {
  return elements.size === 1 ? [...elements][0] : undefined;
}

/**
 * Another currency's sign is accepted only when every amount has it, as when a
 * spreadsheet applies its own regional format. It is then `foreignCurrencySign`.
 */
export function inferNumberNotation(
  rows: readonly SheetRow[],
  moneyColumns: readonly MappedColumn[],
  currency: string,
): NumberNotation & {foreignCurrencySign: string | null} {
  const separators = new Set<string | undefined>();
  const signs = new Set<string | undefined>();
  for (const {index, header, location} of moneyColumns) {
    const headerSign = location ? undefined : findHeaderCurrencySign(header);
    const cells = rows
      .map(row => row.cells[index] ?? '')
      .filter(cell => !(cell instanceof Date) && /\d/.test(String(cell)));
    for (const cell of cells) {
      const {numberText, sign} = splitNumberCell(cell);
      signs.add(sign ?? headerSign);
      separators.add(
        typeof cell === 'string'
          ? inferDecimalSeparator(numberText)
          : undefined,
      );
    }
  }
  separators.delete(undefined);
  const ownSigns = listCurrencySigns(currency);
  const fileSign = getOnlyElement(signs) ?? currency;
  return {
    currency,
    currencySigns: new Set([...ownSigns, fileSign]),
    decimalSeparator: getOnlyElement(separators),
    foreignCurrencySign: ownSigns.includes(fileSign) ? null : fileSign,
  };
}
