import {CURRENCIES} from '@dueback/domain/money/currency';

import type {Option} from '../options';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF'];

/** The common currencies, then the rest by code. */
export const CURRENCY_OPTIONS: Option[] = [
  ...COMMON_CURRENCY_CODES.flatMap(commonCode =>
    CURRENCIES.filter(({code}) => code === commonCode),
  ),
  ...CURRENCIES.filter(({code}) => !COMMON_CURRENCY_CODES.includes(code)),
].map(({code, name}) => ({value: code, label: `${name} (${code})`}));
