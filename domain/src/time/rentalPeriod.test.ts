import {expect, it} from 'vitest';

import {addRentalDuration, calculateRentalDuration} from './rentalPeriod';

it('counts the 25 hours across the end of summer time as one day', () => {
  const duration = calculateRentalDuration(
    '2027-10-30T10:00+02:00',
    '2027-10-31T10:00+01:00',
    'Europe/Berlin',
  );

  expect(duration).toEqual({days: 1, hours: 0});
});

it('counts the 23 hours across the start of summer time as one day', () => {
  const duration = calculateRentalDuration(
    '2027-03-27T10:00+01:00',
    '2027-03-28T10:00+02:00',
    'Europe/Berlin',
  );

  expect(duration).toEqual({days: 1, hours: 0});
});

it('limits the remainder to 24 hours', () => {
  const duration = calculateRentalDuration(
    '2027-10-30T10:00+02:00',
    '2027-10-31T09:30+01:00',
    'Europe/Berlin',
  );

  expect(duration).toEqual({days: 0, hours: 24});
});

it('counts elapsed time from a start within the repeated hour', () => {
  const duration = calculateRentalDuration(
    '2027-10-31T02:30+01:00',
    '2027-10-31T03:30+01:00',
    'Europe/Berlin',
  );

  expect(duration).toEqual({days: 0, hours: 1});
});

it('adds days on the wall clock', () => {
  const endAt = addRentalDuration(
    '2027-10-30T10:00+02:00',
    {days: 1, hours: 0},
    'Europe/Berlin',
  );

  expect(endAt.toISOString()).toBe('2027-10-31T09:00:00.000Z');
});
