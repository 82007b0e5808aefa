import {expect, it} from 'vitest';

import {listCalendarSlots, proposeRentalPeriod} from './calendar';

it.each([
  ['2027-03-28', 23],
  ['2027-06-12', 24],
  ['2027-10-31', 25],
])('divides %s in Berlin into %i hours', (date, hourCount) => {
  expect(listCalendarSlots('hours', date, 'Europe/Berlin')).toHaveLength(
    hourCount,
  );
});

it('bounds a daylight saving day by its local midnights', () => {
  expect(listCalendarSlots('days', '2027-10-30', 'Europe/Berlin')[1]).toEqual({
    startMs: Date.parse('2027-10-30T22:00Z'),
    endMs: Date.parse('2027-10-31T23:00Z'),
  });
});

it.each([
  ['06:00', '09:00', '17:00'],
  ['10:15', '10:15', '17:00'],
  ['19:00', '19:00', '20:00'],
])('proposes at %s a rental from %s to %s', (time, startTime, endTime) => {
  const [slot] = listCalendarSlots('days', '2027-06-12', 'UTC');

  expect(
    proposeRentalPeriod('days', slot, new Date(`2027-06-12T${time}Z`), 'UTC'),
  ).toEqual({
    startAt: `2027-06-12T${startTime}:00.000Z`,
    endAt: `2027-06-12T${endTime}:00.000Z`,
  });
});
