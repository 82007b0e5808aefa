import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {CommitWindow} from '../history';
import {
  countPresentUnits,
  createUnreservedUnitCounter,
  isBefore,
  listPossibleStates,
  type RentalState,
  type StockTimeline,
  type UnitChange,
} from './stockModel';

/** A write that the server may accept only if no shortage remains at `instants`. */
interface StockClaim {
  description: string;
  window: CommitWindow;
  instants: number[];
  /** The units that a transfer inside `window` removed. */
  removedUnits: number;
}

/** Reservations start on a minute boundary or in the past, so every peak lies on one of these instants. */
function listInstants(
  window: CommitWindow,
  startMs: number,
  endMs: number,
): number[] {
  const instants: number[] = [];
  let instantMs = Math.max(startMs, window.latestMs + 1);
  while (instantMs < endMs) {
    instants.push(instantMs);
    instantMs += MINUTE_MS - (instantMs % MINUTE_MS);
  }
  return instants;
}

/** Returns the instants after `window` at which `current` holds more units than `previous`. */
function listAddedInstants(
  previous: RentalState | undefined,
  current: RentalState,
  window: CommitWindow,
  bufferMs: number,
): number[] {
  if (
    !current.isRefusable ||
    current.qty === 0 ||
    current.endMs <= window.latestMs
  ) {
    return [];
  }
  return listInstants(window, current.startMs, current.endMs + bufferMs).filter(
    instantMs =>
      !previous ||
      previous.qty < current.qty ||
      instantMs < previous.startMs ||
      instantMs >= previous.endMs + bufferMs,
  );
}

function listOrderClaims({rentals, bufferMs}: StockTimeline): StockClaim[] {
  return rentals.flatMap(states =>
    states.map((state, index) => ({
      description: `order ${state.orderNumber}`,
      window: state.commit,
      instants: listAddedInstants(
        states[index - 1],
        state,
        state.commit,
        bufferMs,
      ),
      removedUnits: 0,
    })),
  );
}

/** A transfer must leave enough units for each earlier booking, and for each concurrent one that was accepted. */
function listTransferClaims(
  {rentals, bufferMs}: StockTimeline,
  transfer: UnitChange,
): StockClaim[] {
  return rentals.flatMap(states => {
    const index = states.findLastIndex(
      ({commit}) => !isBefore(transfer.commit, commit),
    );
    const booking = states[index];
    if (!booking || booking.isOut || booking.qty === 0) {
      return [];
    }
    const isEarlier = isBefore(booking.commit, transfer.commit);
    const window = isEarlier
      ? transfer.commit
      : {
          earliestMs: Math.min(
            booking.commit.earliestMs,
            transfer.commit.earliestMs,
          ),
          latestMs: Math.max(booking.commit.latestMs, transfer.commit.latestMs),
        };
    if (listPossibleStates(states, window).at(-1) !== booking) {
      return [];
    }
    const instants = isEarlier
      ? listInstants(window, booking.startMs, booking.endMs)
      : listAddedInstants(states[index - 1], booking, window, bufferMs);
    return {
      description: `a transfer together with order ${booking.orderNumber}`,
      window,
      instants: instants.filter(instantMs => instantMs < booking.endMs),
      removedUnits: -transfer.unitDelta,
    };
  });
}

function listOutgoingTransfers({unitChanges}: StockTimeline): UnitChange[] {
  return unitChanges.filter(
    ({cause, unitDelta}) => cause === 'transfer' && unitDelta < 0,
  );
}

export function checkReservedUnits(timeline: StockTimeline): string[] {
  const claims = [
    ...listOrderClaims(timeline),
    ...listOutgoingTransfers(timeline).flatMap(transfer =>
      listTransferClaims(timeline, transfer),
    ),
  ];
  return claims
    .filter(claim => claim.instants.length > 0)
    .flatMap(({description, window, instants, removedUnits}) => {
      const countUnreservedUnits = createUnreservedUnitCounter(
        timeline,
        window,
      );
      const missingUnits =
        removedUnits - Math.min(...instants.map(countUnreservedUnits));
      return missingUnits > 0
        ? `${timeline.label}: ${description} overbooked it by ${missingUnits}`
        : [];
    });
}

/** Not even a paid online order may take a unit out of the store that is not there. */
export function checkPresentUnits(timeline: StockTimeline): string[] {
  const removals = [
    ...timeline.rentals.flat().filter(state => state.isOut),
    ...listOutgoingTransfers(timeline),
  ];
  return removals.flatMap(({commit}) => {
    const presentUnits = countPresentUnits(timeline, commit.latestMs);
    return presentUnits < 0
      ? `${timeline.label}: ${presentUnits} units in the store at ${new Date(commit.latestMs).toISOString()}`
      : [];
  });
}
