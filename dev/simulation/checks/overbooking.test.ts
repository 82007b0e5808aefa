import {MINUTE_MS} from '@dueback/domain/time/constants';
import {describe, expect, it} from 'vitest';

import {checkPresentUnits, checkReservedUnits} from './overbooking';

/** One unit, booked from minute 10 to minute 20 by a write that committed between the two instants. */
function buildState(orderNumber, [earliestMs, latestMs], fields = {}) {
  return {
    orderNumber,
    commit: {earliestMs, latestMs},
    isRefusable: true,
    isOut: false,
    qty: 1,
    startMs: 10 * MINUTE_MS,
    endMs: 20 * MINUTE_MS,
    ...fields,
  };
}

function buildRemoval(cause, [earliestMs, latestMs]) {
  return {
    cause,
    commit: {earliestMs, latestMs},
    unitDelta: -1,
    endMs: Infinity,
  };
}

function buildTimeline(rentals, fields = {}) {
  return {
    label: 'BIKE',
    initialUnits: 1,
    bufferMs: 0,
    rentals,
    unitChanges: [],
    ...fields,
  };
}

const BOOKING = buildState('1001', [100, 200]);
const NEXT_PERIOD = {startMs: 20 * MINUTE_MS, endMs: 30 * MINUTE_MS};

describe('checkReservedUnits', () => {
  it('reports two concurrent sales of the last unit', () => {
    const timeline = buildTimeline([
      [BOOKING],
      [buildState('1002', [110, 210])],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1002 overbooked it by 1',
    ]);
  });

  it('accepts a booking that starts when another ends', () => {
    const timeline = buildTimeline([
      [BOOKING],
      [buildState('1002', [300, 400], NEXT_PERIOD)],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([]);
  });

  it('reports a booking inside the buffer of another', () => {
    const timeline = buildTimeline(
      [[BOOKING], [buildState('1002', [300, 400], NEXT_PERIOD)]],
      {bufferMs: MINUTE_MS},
    );

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1002 overbooked it by 1',
    ]);
  });

  it('reports an extension into the next booking', () => {
    const timeline = buildTimeline([
      [BOOKING, buildState('1001', [500, 600], {endMs: 21 * MINUTE_MS})],
      [buildState('1002', [300, 400], NEXT_PERIOD)],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1001 overbooked it by 1',
    ]);
  });

  it('accepts a paid online order that may have followed the sale', () => {
    const timeline = buildTimeline([
      [BOOKING],
      [buildState('1002', [50, 150], {isRefusable: false})],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([]);
  });

  it('reports a sale after a paid online order took the last unit', () => {
    const timeline = buildTimeline([
      [BOOKING],
      [buildState('1002', [50, 99], {isRefusable: false})],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1001 overbooked it by 1',
    ]);
  });

  it('accepts a sale during the cancellation that frees its unit', () => {
    const timeline = buildTimeline([
      [BOOKING, buildState('1001', [390, 500], {qty: 0})],
      [buildState('1002', [300, 400])],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([]);
  });

  it('reports a sale of a unit that is overdue', () => {
    const timeline = buildTimeline([
      [BOOKING],
      [buildState('1000', [1, 2], {isOut: true, startMs: 0, endMs: 50})],
    ]);

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1001 overbooked it by 1',
    ]);
  });

  it('reports a sale of a unit that came back damaged', () => {
    const timeline = buildTimeline([[BOOKING]], {
      unitChanges: [buildRemoval('downtime', [50, 99])],
    });

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: order 1001 overbooked it by 1',
    ]);
  });

  it('reports a transfer concurrent with the sale of the last unit', () => {
    const timeline = buildTimeline([[BOOKING]], {
      unitChanges: [buildRemoval('transfer', [110, 190])],
    });

    expect(checkReservedUnits(timeline)).toEqual([
      'BIKE: a transfer together with order 1001 overbooked it by 1',
    ]);
  });
});

describe('checkPresentUnits', () => {
  const handover = buildState('1001', [100, 200], {isOut: true});

  it('reports two concurrent handovers of the last unit', () => {
    const timeline = buildTimeline([
      [handover],
      [buildState('1002', [110, 210], {isOut: true})],
    ]);

    expect(checkPresentUnits(timeline)).toEqual([
      'BIKE: -1 units in the store at 1970-01-01T00:00:00.210Z',
    ]);
  });

  it('accepts a handover during the check-in that frees its unit', () => {
    const timeline = buildTimeline([
      [handover, buildState('1001', [390, 500], {qty: 0})],
      [buildState('1002', [300, 400], {isOut: true})],
    ]);

    expect(checkPresentUnits(timeline)).toEqual([]);
  });
});
