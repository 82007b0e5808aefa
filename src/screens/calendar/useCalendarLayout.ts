import type {CalendarView} from '@dueback/domain/api/planning';
import type {Interval} from '@dueback/domain/availability/availability';
import {listCalendarSlots} from '@dueback/domain/availability/calendar';
import {DAYS_PER_WEEK} from '@dueback/domain/time/constants';
import {useMemo} from 'react';

import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useResponsive} from '../../hooks/useResponsive';
import {sizes, spacing} from '../../theme/theme';

export const NAME_COLUMN_WIDTH = 200;
export const CARD_PADDING = spacing.sm;
const HOUR_COLUMN_COUNTS = [12, 8, 6];

export interface CalendarSlot extends Interval {
  shortLabel: string;
  label: string;
}

export interface CalendarLayout {
  slots: CalendarSlot[];
  /** A table has names beside the cells and one header. Otherwise labelled cells wrap below each name. */
  isTable: boolean;
  /** The rows of one item's cells, without those that have ended. An index past the last slot is padding. */
  slotIndexRows: number[][];
}

function listIndexRows(length: number, columnCount: number): number[][] {
  return Array.from(
    {length: Math.ceil(length / columnCount)},
    (_row, rowIndex) =>
      Array.from(
        {length: columnCount},
        (_cell, index) => rowIndex * columnCount + index,
      ),
  );
}

/** Fits the slots to the screen's width, so that the calendar scrolls in one direction only. */
export function useCalendarLayout(
  view: CalendarView,
  date: string,
): CalendarLayout {
  const {timezone, formatDate, formatDateTime} = useFormatters();
  const nowMs = useNow().getTime();
  const {width, isWide} = useResponsive();
  const gridWidth =
    width - (isWide ? sizes.rail : 0) - 2 * (spacing.lg + CARD_PADDING);

  return useMemo(() => {
    const intervals = listCalendarSlots(view, date, timezone);
    const isDayView = view === 'days';
    const isTable =
      NAME_COLUMN_WIDTH + intervals.length * sizes.touchTarget <= gridWidth;
    const dayPattern = isTable ? 'EEE d' : 'EEEEEE d';
    const columnCounts = [
      intervals.length,
      ...(isDayView ? [DAYS_PER_WEEK] : HOUR_COLUMN_COUNTS),
    ];
    const columnCount =
      columnCounts.find(count => count * sizes.touchTarget <= gridWidth) ??
      Math.min(...columnCounts);
    const endedCount = intervals.filter(({endMs}) => endMs <= nowMs).length;
    return {
      isTable,
      slotIndexRows: listIndexRows(intervals.length, columnCount).slice(
        Math.floor(endedCount / columnCount),
      ),
      slots: intervals.map(interval => ({
        ...interval,
        shortLabel: formatDate(
          interval.startMs,
          isDayView ? dayPattern : 'haaa',
        ),
        label: isDayView
          ? formatDate(interval.startMs, 'EEE d MMM')
          : formatDateTime(interval.startMs),
      })),
    };
  }, [view, date, timezone, formatDate, formatDateTime, gridWidth, nowMs]);
}
