import type {CalendarView} from '../api/planning';
import {DAYS_PER_WEEK, HOUR_MS} from '../time/constants';
import type {RentalPeriod} from '../time/rentalPeriod';
import {
  addDaysToBusinessDate,
  getBusinessDate,
  getBusinessDateStart,
  parseLocalDateTime,
} from '../time/zones';
import {
  addBuffer,
  calculateAvailableUnits,
  type Interval,
  type ItemStock,
} from './availability';

export const DAY_COUNT_BY_VIEW: Record<CalendarView, number> = {
  days: 2 * DAYS_PER_WEEK,
  hours: 1,
};

const PROPOSED_START_TIME = '09:00';
const PROPOSED_END_TIME = '17:00';

/** Returns the columns of a view. A day with a daylight saving change has fewer or more than 24 hours. */
export function listCalendarSlots(
  view: CalendarView,
  date: string,
  timezone: string,
): Interval[] {
  const getDay = (dayIndex: number): Interval => ({
    startMs: getBusinessDateStart(
      addDaysToBusinessDate(date, dayIndex),
      timezone,
    ).getTime(),
    endMs: getBusinessDateStart(
      addDaysToBusinessDate(date, dayIndex + 1),
      timezone,
    ).getTime(),
  });
  if (view === 'days') {
    return Array.from({length: DAY_COUNT_BY_VIEW.days}, (_, index) =>
      getDay(index),
    );
  }
  const {startMs, endMs} = getDay(0);
  return Array.from(
    {length: Math.ceil((endMs - startMs) / HOUR_MS)},
    (_, index) => ({
      startMs: startMs + index * HOUR_MS,
      endMs: Math.min(endMs, startMs + (index + 1) * HOUR_MS),
    }),
  );
}

/** Returns what the Register shows for a rental of the whole `slot`, or null once it has ended. */
export function calculateSlotUnits(
  stock: ItemStock,
  bufferMinutes: number,
  slot: Interval,
  now: Date,
): number | null {
  return slot.endMs <= now.getTime()
    ? null
    : calculateAvailableUnits(stock, addBuffer(slot, bufferMinutes), now);
}

/** Proposes the slot's hour, or its day's business hours, from `now` at the earliest and for at least an hour. */
export function proposeRentalPeriod(
  view: CalendarView,
  slot: Interval,
  now: Date,
  timezone: string,
): RentalPeriod {
  const date = getBusinessDate(slot.startMs, timezone);
  const getTimeMs = (time: string): number =>
    parseLocalDateTime(`${date}T${time}`, timezone).getTime();
  const interval =
    view === 'hours'
      ? slot
      : {
          startMs: getTimeMs(PROPOSED_START_TIME),
          endMs: getTimeMs(PROPOSED_END_TIME),
        };
  const startMs = Math.max(interval.startMs, now.getTime());
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(Math.max(interval.endMs, startMs + HOUR_MS)).toISOString(),
  };
}
