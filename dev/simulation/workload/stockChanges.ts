import type {Page} from '@dueback/domain/api/pagination';
import type {
  Downtime,
  LocationStock,
  Transfer,
} from '@dueback/domain/api/stockChanges';

import {type Actor, runOperation} from './actor';

export async function transferUnit(
  tablet: Actor,
  itemId: string,
  sourceLocationId = tablet.locationId,
): Promise<void> {
  const {business, history} = tablet.workload;
  const destination = tablet.random.pickElement(
    business.locations.filter(({id}) => id !== sourceLocationId),
  );
  const transfer = await runOperation<Transfer>(tablet, {
    name: 'transfer',
    path: '/transfers',
    body: {
      itemId,
      sourceLocationId,
      destinationLocationId: destination.id,
      qty: 1,
    },
  });
  if (transfer) {
    history.transfers.push(transfer);
  }
}

/** Takes from the location with the most units present, so that a long run empties none. */
export async function rebalanceStock(tablet: Actor): Promise<void> {
  const item = tablet.random.pickElement(tablet.workload.business.items);
  const {data} = await tablet.client.read<{data: LocationStock[]}>(
    `/items/${item.id}/stock`,
  );
  const [source] = data.toSorted(
    (left, right) => right.presentUnits - left.presentUnits,
  );
  await transferUnit(tablet, item.id, source?.locationId);
}

export async function resolveDowntime(tablet: Actor): Promise<void> {
  const {data} = await tablet.client.read<Page<Downtime>>(
    `/downtimes?locationId=${tablet.locationId}`,
  );
  if (data.length === 0) {
    return;
  }
  const {id, qty} = tablet.random.pickElement(data);
  const downtime = await runOperation<Downtime>(tablet, {
    name: 'resolve_downtime',
    path: `/downtimes/${id}/resolve`,
    body: {resolution: 'back_in_service', qty},
  });
  if (downtime) {
    tablet.workload.history.resolvedDowntimes.push(downtime);
  }
}
