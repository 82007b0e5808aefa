import fc from 'fast-check';
import {expect, it} from 'vitest';

import {PRICE_TIERS} from '../../test/orderFixtures';
import {calculateRentalDuration} from '../time/rentalPeriod';
import {
  calculateUnitPrice,
  describeUnitPrice,
  hasPrice,
  resolvePriceTiers,
} from './unitPrice';

it.each([
  {period: '8 days', endAt: '2027-11-07T10:00+01:00', expected: 12000},
  {period: '6 days', endAt: '2027-11-05T10:00+01:00', expected: 10000},
  {period: '23 hours', endAt: '2027-10-31T08:00+01:00', expected: 2000},
  {period: '1 day 1 minute', endAt: '2027-10-31T10:01+01:00', expected: 2500},
  {period: 'a 25-hour day', endAt: '2027-10-31T10:00+01:00', expected: 2000},
  {
    period: '24.5 hours of a 25-hour day',
    endAt: '2027-10-31T09:30+01:00',
    expected: 2000,
  },
])('prices $period at $expected', ({endAt, expected}) => {
  const duration = calculateRentalDuration(
    '2027-10-30T10:00+02:00',
    endAt,
    'Europe/Berlin',
  );

  expect(calculateUnitPrice(PRICE_TIERS, duration)).toBe(expected);
});

it('charges a day for three hours when there is no hourly tier', () => {
  expect(calculateUnitPrice({day: 2000}, {days: 0, hours: 3})).toBe(2000);
});

it('explains the billed combination', () => {
  expect(describeUnitPrice(PRICE_TIERS, {days: 8, hours: 0})).toBe(
    '1 week + 1 day',
  );
});

it('explains a tie with the exact duration', () => {
  expect(describeUnitPrice(PRICE_TIERS, {days: 5, hours: 0})).toBe('5 days');
});

it('replaces only the default of the overridden unit', () => {
  const tiers = [
    {locationId: 'harbor', unit: 'day', amount: 2500},
    {locationId: 'airport', unit: 'week', amount: 1},
    {locationId: null, unit: 'day', amount: 2000},
    {locationId: null, unit: 'week', amount: 10000},
  ];

  expect(resolvePriceTiers(tiers, 'harbor')).toEqual({day: 2500, week: 10000});
});

function calculateBruteForcePrice(
  {hour = Infinity, day = Infinity, week = Infinity},
  hourCount,
) {
  const priceByHourCount = [0];
  const getPrice = hours => priceByHourCount[Math.max(0, hours)];
  for (let hours = 1; hours <= hourCount; hours += 1) {
    priceByHourCount.push(
      Math.min(
        getPrice(hours - 1) + hour,
        getPrice(hours - 24) + day,
        getPrice(hours - 168) + week,
      ),
    );
  }
  return getPrice(hourCount);
}

it('equals the brute-force cheapest cover for any tiers', () => {
  const tiersArbitrary = fc
    .record(
      {hour: fc.nat(500), day: fc.nat(12_000), week: fc.nat(84_000)},
      {requiredKeys: []},
    )
    .filter(hasPrice);

  fc.assert(
    fc.property(
      tiersArbitrary,
      fc.nat(40),
      fc.nat(24),
      (priceTiers, days, hours) => {
        expect(calculateUnitPrice(priceTiers, {days, hours})).toBe(
          calculateBruteForcePrice(priceTiers, days * 24 + hours),
        );
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});
