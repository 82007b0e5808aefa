import type {Order} from '@dueback/domain/api/orders';
import {groupBy} from '@dueback/domain/collections';
import type {HistoryType, Tender} from '@dueback/domain/orders/types';

import {countOccurrences} from '../counters';
import {compareValues, type FinalState} from './finalState';

/** The history entries of which one staff request appends exactly one. */
const REQUEST_HISTORY_TYPES: HistoryType[] = [
  'created',
  'edited',
  'extended',
  'handed_over',
  'handover_undone',
  'unit_swapped',
  'checked_in',
  'balance_written_off',
  'cancelled',
];

function describePayment({processor, amount, providerRef}: Tender): string {
  switch (processor) {
    case 'cash':
      return `cash payment ${amount}`;
    case 'storefront':
      return `storefront payment ${providerRef}`;
    default:
      // A reader may approve less than was requested, so the amount is omitted.
      return `${processor} payment`;
  }
}

/** Returns one name for each request that left a record in `order`. */
function listStoredEffects({history, tenders, adjustments}: Order): string[] {
  return [
    ...history
      .filter(
        ({type, userId}) => userId && REQUEST_HISTORY_TYPES.includes(type),
      )
      .map(entry => entry.type),
    ...tenders.filter(({type}) => type === 'payment').map(describePayment),
    ...adjustments
      .filter(({kind, reason}) => kind === 'refund' && reason)
      .map(({reason}) => `refund ${reason}`),
  ];
}

function compareOccurrences(
  subject: string,
  storedNames: readonly string[],
  acknowledgedNames: readonly string[],
): string[] {
  const storedCounts = countOccurrences(storedNames);
  const acknowledgedCounts = countOccurrences(acknowledgedNames);
  return Object.keys({...storedCounts, ...acknowledgedCounts}).flatMap(name =>
    compareValues(
      `${subject}, count of "${name}"`,
      storedCounts[name] ?? 0,
      acknowledgedCounts[name] ?? 0,
    ),
  );
}

/** Every request was retried until it had an answer, so the stored effects must equal the acknowledged ones. */
export function checkOrderEffects({orders, history}: FinalState): string[] {
  const effectsByOrder = groupBy(history.effects, effect => effect.orderId);
  return orders.flatMap(order => {
    if (!history.observationsByOrder.has(order.id)) {
      return `Order ${order.number} is stored but was never acknowledged`;
    }
    const effects = effectsByOrder.get(order.id) ?? [];
    return compareOccurrences(
      `Order ${order.number}`,
      listStoredEffects(order),
      effects.map(effect => effect.name),
    );
  });
}

/** An order's history is append-only, so it must still contain what each reply showed. */
export function checkObservedVersions({orders, history}: FinalState): string[] {
  const orderById = new Map(orders.map(order => [order.id, order]));
  return [...history.observationsByOrder].flatMap(([orderId, observations]) =>
    observations
      .filter(
        ({historyLength, lastHistoryId}) =>
          orderById.get(orderId)?.history[historyLength - 1]?.id !==
          lastHistoryId,
      )
      .map(
        ({version}) =>
          `Order ${orderId}: acknowledged version ${version} is lost`,
      ),
  );
}

export async function checkTransfers({
  database,
  history,
}: FinalState): Promise<string[]> {
  const rows = await database.selectFrom('transfers').select('id').execute();
  return compareOccurrences(
    'Transfers',
    rows.map(({id}) => id),
    history.transfers.map(({id}) => id),
  );
}
