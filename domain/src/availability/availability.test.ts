import fc from 'fast-check';
import {expect, it} from 'vitest';

import {createReservation, getDate} from '../../test/orderFixtures';
import {calculateAvailableUnits} from './availability';

function getAvailableUnits({
  units = 1,
  reservations,
  startHours,
  endHours,
  nowHours = 0,
}) {
  const interval = {
    startMs: getDate(startHours).getTime(),
    endMs: getDate(endHours).getTime(),
  };
  return calculateAvailableUnits(
    {units, reservations: reservations.map(createReservation)},
    interval,
    getDate(nowHours),
  );
}

it('counts only the busiest instant', () => {
  const reservations = [
    {qty: 2, startHours: 9, endHours: 12},
    {qty: 2, startHours: 13, endHours: 17},
  ];

  expect(
    getAvailableUnits({units: 3, reservations, startHours: 9, endHours: 17}),
  ).toBe(1);
});

it('frees a unit at the instant its booking ends', () => {
  const reservations = [{startHours: 9, endHours: 12}];

  expect(getAvailableUnits({reservations, startHours: 12, endHours: 14})).toBe(
    1,
  );
});

it('blocks a unit during its buffer', () => {
  const reservations = [{startHours: 9, endHours: 12, bufferMinutes: 30}];

  expect(getAvailableUnits({reservations, startHours: 12, endHours: 14})).toBe(
    0,
  );
});

it('blocks an overdue unit for at least two hours', () => {
  const reservations = [{state: 'out', startHours: 0, endHours: 9}];

  expect(
    getAvailableUnits({
      reservations,
      nowHours: 10,
      startHours: 11,
      endHours: 13,
    }),
  ).toBe(0);
});

it('expects a slightly overdue unit back by the next day', () => {
  const reservations = [{state: 'out', startHours: 0, endHours: 9}];

  expect(
    getAvailableUnits({
      reservations,
      nowHours: 10,
      startHours: 34,
      endHours: 36,
    }),
  ).toBe(1);
});

it('blocks an overdue unit for as long as it is already late', () => {
  const reservations = [{state: 'out', startHours: 0, endHours: 10}];

  expect(
    getAvailableUnits({
      reservations,
      nowHours: 40,
      startHours: 69,
      endHours: 72,
    }),
  ).toBe(0);
});

it('ignores a booking that was never collected', () => {
  const reservations = [{startHours: 0, endHours: 9, bufferMinutes: 600}];

  expect(
    getAvailableUnits({
      reservations,
      nowHours: 10,
      startHours: 8,
      endHours: 12,
    }),
  ).toBe(1);
});

it('is never negative', () => {
  const reservations = [{qty: 5, startHours: 0, endHours: 9}];

  expect(getAvailableUnits({reservations, startHours: 1, endHours: 2})).toBe(0);
});

function isOccupiedAtHour(
  {state, startHours, endHours, bufferMinutes},
  hour,
  nowHours,
) {
  const lateHours = nowHours - endHours;
  if (state === 'booked' && lateHours >= 0) {
    return false;
  }
  const returnHours =
    state === 'out' && lateHours >= 0
      ? nowHours + Math.max(2, lateHours)
      : endHours;
  return startHours <= hour && hour < returnHours + bufferMinutes / 60;
}

function calculateBruteForceUnits({
  units,
  reservations,
  startHours,
  endHours,
  nowHours,
}) {
  let availableUnits = units;
  for (let hour = startHours; hour < endHours; hour += 1) {
    const occupyingReservations = reservations.filter(reservation =>
      isOccupiedAtHour(reservation, Math.max(hour, nowHours), nowHours),
    );
    availableUnits = Math.min(
      availableUnits,
      units - occupyingReservations.reduce((sum, {qty}) => sum + qty, 0),
    );
  }
  return Math.max(0, availableUnits);
}

it('equals an hour-by-hour count for any reservations', () => {
  const intervalArbitrary = fc
    .tuple(fc.nat(48), fc.integer({min: 1, max: 24}))
    .map(([startHours, lengthHours]) => ({
      startHours,
      endHours: startHours + lengthHours,
    }));
  const reservationArbitrary = fc
    .tuple(
      intervalArbitrary,
      fc.constantFrom('booked', 'out', 'returned', 'downtime'),
      fc.integer({min: 1, max: 3}),
      fc.constantFrom(0, 60, 180),
    )
    .map(([interval, state, qty, bufferMinutes]) => ({
      ...interval,
      state,
      qty,
      bufferMinutes,
    }));

  fc.assert(
    fc.property(
      fc.nat(15),
      fc.array(reservationArbitrary),
      intervalArbitrary,
      fc.nat(36),
      (units, reservations, interval, nowHours) => {
        const scenario = {units, reservations, nowHours, ...interval};

        expect(getAvailableUnits(scenario)).toBe(
          calculateBruteForceUnits(scenario),
        );
      },
    ),
    {seed: 1, numRuns: 5000},
  );
});
