import {CURRENCIES} from '@dueback/domain/money/currency';

import type {Option} from '../options';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF'];

/** The common currencies, then the rest by code. */
export const CURRENCY_OPTIONS: Option[] = [
  ...COMMON_CURRENCY_CODES.flatMap(commonCode =>
    CURRENCIES.filter(({code}) => code === commonCode),
  ),
  ...CURRENCIES.filter(({code}) => !COMMON_CURRENCY_CODES.includes(code)),
].map(({code, name, countries}) => ({
  value: code,
  label: `${name} (${code})`,
  // Names such as "Yen" and "Zloty" would not match a search for their country.
  description:
    countries.length === 1 ? countries[0]?.replace(' (The)', '') : undefined,
}));
