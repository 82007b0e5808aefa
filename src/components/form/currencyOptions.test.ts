import {filterOptions} from '../options';
import {CURRENCY_OPTIONS} from './currencyOptions';

const findCodes = search =>
  filterOptions(CURRENCY_OPTIONS, search).map(option => option.value);

it('omits units of account', () => {
  expect(findCodes('euro')).toEqual(['EUR']);
});

it('finds a currency by its country', () => {
  expect(findCodes('japan')).toEqual(['JPY']);
});
