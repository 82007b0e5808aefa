import {buildReceipt} from '../src/documents/receipt';
import {createConfirmedOrder, getDate} from './orderFixtures';

export const SIGNATURE = [
  [
    [100, 300],
    [250, 100],
    [400, 320],
  ],
];

/** Returns the receipt of `order` as number 1042, issued in New York. */
export function createReceipt(
  order = createConfirmedOrder(),
  {business, location} = {},
) {
  return buildReceipt(
    {...order, number: '1042'},
    {
      business: {name: 'Lakeside Rentals', currency: 'USD', ...business},
      location: {
        name: 'Harbor Street',
        address: '12 Harbor Street',
        timezone: 'America/New_York',
        ...location,
      },
    },
    getDate(0),
  );
}
