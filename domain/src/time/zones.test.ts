import {expect, it} from 'vitest';

import {formatDateTime} from './format';
import {getBusinessDate, parseLocalDateTime} from './zones';

it("takes the business date from the location's zone", () => {
  expect(getBusinessDate('2027-06-12T03:00Z', 'America/Los_Angeles')).toBe(
    '2027-06-11',
  );
});

it("formats an instant in the location's zone", () => {
  expect(formatDateTime('2027-06-12T04:30Z', 'Asia/Kolkata')).toBe(
    'Sat 12 Jun, 10:00 AM',
  );
});

it('moves a skipped wall-clock time forward', () => {
  expect(
    parseLocalDateTime('2027-03-28T02:30', 'Europe/Berlin').toISOString(),
  ).toBe('2027-03-28T01:30:00.000Z');
});
