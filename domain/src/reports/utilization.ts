import {getEffectiveStartMs} from '../orders/reservations';
import type {OrderRecord} from '../orders/types';
import {MINUTE_MS} from '../time/constants';
import {getBusinessDate, type Instant, truncateToMinute} from '../time/zones';
import {getRangeInterval, listDates} from './dateRanges';
import type {TotalsChange} from './measures';

function splitIntervalByDate(
  startAt: Instant,
  endAt: Instant,
  timezone: string,
): {businessDate: string; minutes: number}[] {
  const dates = listDates({
    from: getBusinessDate(startAt, timezone),
    to: getBusinessDate(endAt, timezone),
  });
  return dates.map(date => {
    const day = getRangeInterval({from: date, to: date}, timezone);
    const durationMs =
      Math.min(day.endMs, truncateToMinute(endAt).getTime()) -
      Math.max(day.startMs, truncateToMinute(startAt).getTime());
    return {businessDate: date, minutes: durationMs / MINUTE_MS};
  });
}

/** Returns the time that newly returned units were out. Units that are still out are counted when a report is read. */
export function deriveRentedTimeChanges(
  previous: OrderRecord | null,
  current: OrderRecord,
  timezone: string,
): TotalsChange[] {
  const newReturns = current.returns.slice(previous?.returns.length ?? 0);
  return newReturns.flatMap(({itemId, replacementItemId, qty, returnedAt}) => {
    const days = splitIntervalByDate(
      getEffectiveStartMs(current),
      returnedAt,
      timezone,
    );
    const createChanges = (
      groupKey: string,
      unitCount: number,
    ): TotalsChange[] =>
      days.map(({businessDate, minutes}) => ({
        dimension: 'item',
        groupKey,
        businessDate,
        measures: {rentedMinutes: unitCount * minutes},
      }));
    // A replacement is later counted from the order's start, so the time before the swap is subtracted here.
    return [
      ...createChanges(itemId, qty),
      ...(replacementItemId ? createChanges(replacementItemId, -qty) : []),
    ];
  });
}

/** Returns a percentage with one decimal, or null without stock. It exceeds 100 when units have since been removed. */
export function calculateUtilizationPct({
  rentedMinutes,
  stockMinutes,
}: {
  rentedMinutes: number;
  stockMinutes: number;
}): number | null {
  return stockMinutes === 0
    ? null
    : Math.round((rentedMinutes * 1000) / stockMinutes) / 10;
}
