/**
 * An independent model of availability. Clients know only a window for each
 * commit, so every function returns an upper bound on the unreserved units: a
 * negative result is a shortage in every possible order of the commits.
 */
import {sumBy} from '@dueback/domain/collections';
import {HOUR_MS} from '@dueback/domain/time/constants';

import type {CommitWindow} from '../history';

const MIN_OVERDUE_BLOCK_MS = 2 * HOUR_MS;

/** The units of one item that an order holds after a write. */
export interface RentalState {
  orderNumber: string;
  commit: CommitWindow;
  /** False for a paid online order, and when several writes lie between two replies. */
  isRefusable: boolean;
  isOut: boolean;
  qty: number;
  startMs: number;
  /** Excludes the buffer. */
  endMs: number;
}

export interface UnitChange {
  cause: 'transfer' | 'downtime' | 'buffer';
  commit: CommitWindow;
  unitDelta: number;
  /** When the change stops applying. */
  endMs: number;
}

/** One item at one location. */
export interface StockTimeline {
  label: string;
  itemId: string;
  locationId: string;
  initialUnits: number;
  bufferMs: number;
  /** For each order, its states in commit order. */
  rentals: RentalState[][];
  unitChanges: UnitChange[];
}

export function isBefore(left: CommitWindow, right: CommitWindow): boolean {
  return left.latestMs < right.earliestMs;
}

/**
 * Returns the states that an order may have at the end of `window`. Returns
 * none if it may have taken units during `window` without a stock check.
 */
export function listPossibleStates(
  states: readonly RentalState[],
  window: CommitWindow,
): RentalState[] {
  const lastIndex = states.findLastIndex(
    ({commit}) => commit.latestMs <= window.latestMs,
  );
  const startedStates = states.filter(({commit}) => !isBefore(window, commit));
  const hasUncheckedWrite = startedStates.some(
    ({commit, isRefusable}) => !isRefusable && !isBefore(commit, window),
  );
  return lastIndex < 0 || hasUncheckedWrite
    ? []
    : startedStates.slice(lastIndex);
}

/** Returns the decreases that certainly precede `window`, and the increases that may precede its end. */
function listAppliedChanges(
  {unitChanges}: StockTimeline,
  window: CommitWindow,
): UnitChange[] {
  return unitChanges.filter(({commit, unitDelta}) =>
    unitDelta < 0 ? isBefore(commit, window) : !isBefore(window, commit),
  );
}

function countServiceableUnits(
  timeline: StockTimeline,
  window: CommitWindow,
): number {
  const changes = listAppliedChanges(timeline, window).filter(
    ({cause}) => cause !== 'buffer',
  );
  return timeline.initialUnits + sumBy(changes, change => change.unitDelta);
}

function calculateReleaseMs(
  state: RentalState,
  bufferMs: number,
  window: CommitWindow,
): number {
  const overdueMs = window.earliestMs - state.endMs;
  if (state.isOut && overdueMs >= 0 && isBefore(state.commit, window)) {
    return (
      window.earliestMs + Math.max(overdueMs, MIN_OVERDUE_BLOCK_MS) + bufferMs
    );
  }
  return state.endMs > window.latestMs ? state.endMs + bufferMs : state.endMs;
}

/** Returns a function from an instant after `window` to the units that are unreserved at that instant. */
export function createUnreservedUnitCounter(
  timeline: StockTimeline,
  window: CommitWindow,
): (instantMs: number) => number {
  const units = countServiceableUnits(timeline, window);
  const buffers = listAppliedChanges(timeline, window).filter(
    ({cause, endMs}) => cause === 'buffer' && endMs > window.latestMs,
  );
  const rentals = timeline.rentals
    .map(states => listPossibleStates(states, window))
    .filter(states => states.some(state => state.qty > 0));
  return instantMs => {
    const getHeldQty = (state: RentalState): number =>
      state.startMs <= instantMs &&
      instantMs < calculateReleaseMs(state, timeline.bufferMs, window)
        ? state.qty
        : 0;
    return (
      units +
      sumBy(buffers, ({endMs, unitDelta}) =>
        instantMs < endMs ? unitDelta : 0,
      ) -
      sumBy(rentals, states => Math.min(...states.map(getHeldQty)))
    );
  };
}

/** Returns the units that are in the store and in service once the writes acknowledged by `instantMs` apply. */
export function countPresentUnits(
  timeline: StockTimeline,
  instantMs: number,
): number {
  const window = {earliestMs: instantMs + 1, latestMs: instantMs + 1};
  const outUnits = sumBy(timeline.rentals, states => {
    const quantities = listPossibleStates(states, window).map(state =>
      state.isOut ? state.qty : 0,
    );
    return quantities.length > 0 ? Math.min(...quantities) : 0;
  });
  return countServiceableUnits(timeline, window) - outUnits;
}
