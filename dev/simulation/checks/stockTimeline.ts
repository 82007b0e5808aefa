/** Rebuilds, from the replies that clients received, who held an item's units and when. */
import type {Item} from '@dueback/domain/api/catalogue';
import type {Location} from '@dueback/domain/api/locations';
import type {Order} from '@dueback/domain/api/orders';
import {sumBy} from '@dueback/domain/collections';
import type {HistoryType} from '@dueback/domain/orders/types';
import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {History, OrderObservation} from '../history';
import type {FinalState} from './finalState';
import type {RentalState, StockTimeline, UnitChange} from './stockModel';

const STOCK_EVENT_TYPES: HistoryType[] = [
  'confirmed',
  'edited',
  'extended',
  'handed_over',
  'handover_undone',
  'unit_swapped',
  'checked_in',
  'cancelled',
];

/** Returns when each write between two observations that can change the order's units began. */
function listStockEventTimes(
  order: Order,
  previous: OrderObservation | undefined,
  current: OrderObservation,
): number[] {
  const entries = order.history.slice(
    previous?.historyLength,
    current.historyLength,
  );
  const tenders = order.tenders.slice(
    previous?.tenderCount,
    current.tenderCount,
  );
  const events: {createdAt: string}[] = entries.filter(({type}) =>
    STOCK_EVENT_TYPES.includes(type),
  );
  if (!previous || previous.status === 'draft') {
    // A draft holds its units from the start of a card payment until its failure.
    events.push(
      ...tenders.filter(
        ({type, processor}) => type === 'payment' && processor === 'nexo',
      ),
      ...entries.filter(({type}) => type === 'payment_failed'),
    );
  }
  return events.map(event => Date.parse(event.createdAt));
}

function listRentalStates(
  order: Order,
  history: History,
  itemId: string,
): RentalState[] {
  const observations = history.observationsByOrder.get(order.id) ?? [];
  return observations.flatMap((current, index) => {
    const previous = observations[index - 1];
    const eventTimes = listStockEventTimes(order, previous, current);
    if (eventTimes.length === 0) {
      return [];
    }
    const isPaidOnline = order.history
      .slice(previous?.historyLength, current.historyLength)
      .some(({type}) => type === 'paid_online');
    const isHolding =
      current.status === 'draft'
        ? current.hasPendingPayment
        : current.status !== 'cancelled';
    const lines = current.outstandingLines.filter(
      line => isHolding && line.itemId === itemId,
    );
    return {
      orderNumber: order.number,
      commit: {
        earliestMs: Math.min(...eventTimes),
        latestMs: current.observedMs,
      },
      isRefusable: eventTimes.length === 1 && !isPaidOnline,
      isOut: current.status === 'out',
      qty: sumBy(lines, line => line.qty),
      startMs: Math.min(
        Date.parse(current.startAt),
        Date.parse(current.handedOverAt ?? current.startAt),
      ),
      endMs: Date.parse(current.endAt),
    };
  });
}

/** A returned unit is unavailable for its buffer, and a damaged or missing one until it is resolved. */
function listReturnChanges(
  order: Order,
  history: History,
  item: Item,
): UnitChange[] {
  const observations = history.observationsByOrder.get(order.id) ?? [];
  return order.returns.flatMap(
    ({itemId, qty, condition, returnedAt}, index) => {
      const observation = observations.find(
        ({returnCount}) => returnCount > index,
      );
      if (itemId !== item.id || !observation) {
        return [];
      }
      const returnedMs = Date.parse(returnedAt);
      return {
        cause: condition === 'ok' ? 'buffer' : 'downtime',
        commit: {earliestMs: returnedMs, latestMs: observation.observedMs},
        unitDelta: -qty,
        endMs:
          condition === 'ok'
            ? returnedMs + item.bufferMinutes * MINUTE_MS
            : Infinity,
      };
    },
  );
}

function listStaffChanges(
  history: History,
  locationId: string,
  itemId: string,
): UnitChange[] {
  const transfers = history.transfers
    .filter(transfer => transfer.itemId === itemId)
    .map(
      ({commit, qty, sourceLocationId, destinationLocationId}): UnitChange => ({
        cause: 'transfer',
        commit,
        unitDelta:
          (destinationLocationId === locationId ? qty : 0) -
          (sourceLocationId === locationId ? qty : 0),
        endMs: Infinity,
      }),
    );
  const resolutions = history.resolvedDowntimes
    .filter(
      downtime =>
        downtime.itemId === itemId && downtime.locationId === locationId,
    )
    .map(({commit, qty}): UnitChange => ({
      cause: 'downtime',
      commit,
      unitDelta: qty,
      endMs: Infinity,
    }));
  return [...transfers, ...resolutions].filter(
    change => change.unitDelta !== 0,
  );
}

function buildStockTimeline(
  {orders, history}: FinalState,
  location: Location,
  item: Item,
): StockTimeline {
  const localOrders = orders.filter(order => order.locationId === location.id);
  return {
    label: `${item.sku} at ${location.name}`,
    itemId: item.id,
    locationId: location.id,
    initialUnits:
      item.stock.find(entry => entry.locationId === location.id)?.units ?? 0,
    bufferMs: item.bufferMinutes * MINUTE_MS,
    rentals: localOrders
      .map(order => listRentalStates(order, history, item.id))
      .filter(states => states.some(state => state.qty > 0)),
    unitChanges: [
      ...localOrders.flatMap(order => listReturnChanges(order, history, item)),
      ...listStaffChanges(history, location.id, item.id),
    ],
  };
}

export function buildStockTimelines(state: FinalState): StockTimeline[] {
  const {locations, items} = state.business;
  return locations.flatMap(location =>
    items.map(item => buildStockTimeline(state, location, item)),
  );
}
