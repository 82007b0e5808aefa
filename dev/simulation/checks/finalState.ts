import {isDeepStrictEqual} from 'node:util';

import type {Order} from '@dueback/domain/api/orders';

import type {History} from '../history';
import type {ClusterClient} from '../infrastructure/clusterClient';
import type {System} from '../infrastructure/system';
import {type Actor, readOrder} from '../workload/actor';
import type {SimulatedBusiness} from '../workload/business';

const READ_BATCH_SIZE = 16;

/** The input of every check. The checks import no business rule from domain/ or server/. */
export interface FinalState extends Pick<
  System,
  'database' | 'terminal' | 'clock'
> {
  business: SimulatedBusiness;
  history: History;
  client: ClusterClient;
  /** Every order in the database, acknowledged or not. */
  orders: Order[];
}

export async function readFinalState(
  {database, terminal, clock}: System,
  tablet: Actor,
): Promise<FinalState> {
  const {
    client,
    workload: {business, history},
  } = tablet;
  const rows = await database.selectFrom('orders').select('id').execute();
  const orders: Order[] = [];
  while (rows.length > 0) {
    // An order that no reply has shown gets no observation, which marks it as unacknowledged.
    const orderRequests = rows
      .splice(0, READ_BATCH_SIZE)
      .map(({id}) =>
        history.observationsByOrder.has(id)
          ? readOrder(tablet, id)
          : client.read<Order>(`/orders/${id}`),
      );
    orders.push(...(await Promise.all(orderRequests)));
  }
  return {database, terminal, clock, business, history, client, orders};
}

/** Returns one violation when the values differ, and otherwise none. */
export function compareValues(
  subject: string,
  actual: unknown,
  expected: unknown,
): string[] {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [
        `${subject}: found ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
      ];
}
