import type {ItemAvailability} from '@dueback/domain/api/catalogue';
import type {LineRequest} from '@dueback/domain/orders/lines';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {addMinutes, startOfMinute} from 'date-fns';

import {appendQuery} from '../../apiClient';
import type {Actor} from './actor';
import {AFFILIATE_CODE} from './business';

export interface Cart extends RentalPeriod {
  locationId: string;
  lines: LineRequest[];
  couponCode: string | null;
  affiliateCode: string | null;
}

/** Periods are short, so that bookings overlap, expire and become overdue within a run. */
export function pickRentalPeriod({workload, random}: Actor): RentalPeriod {
  const start = addMinutes(
    startOfMinute(workload.clock.getTimeMs()),
    random.pickElement([-2, 0, 0, 0, 5, 10, 30, 90]),
  );
  const end = addMinutes(start, random.pickElement([3, 5, 10, 20, 65, 125]));
  return {startAt: start.toISOString(), endAt: end.toISOString()};
}

/** Returns one line for each item, with all its available units. */
export async function readAvailableLines(
  {client, locationId}: Actor,
  {startAt, endAt}: RentalPeriod,
): Promise<LineRequest[]> {
  const {data} = await client.read<{data: ItemAvailability[]}>(
    appendQuery('/availability', {locationId, from: startAt, to: endAt}),
  );
  return data
    .map(({itemId, availableUnits}) => ({itemId, qty: availableUnits}))
    .filter(line => line.qty > 0);
}

/** Picks one or two of `candidates`, which must not be empty, each with at most its `qty`. */
export function pickLines(
  {random}: Actor,
  candidates: readonly LineRequest[],
): LineRequest[] {
  const lines = Array.from({length: random.pickElement([1, 1, 2])}, () =>
    random.pickElement(candidates),
  );
  return [...new Set(lines)].map(({itemId, qty}) => ({
    itemId,
    qty: random.pickInteger(1, Math.min(qty, 2)),
  }));
}

export function pickUncheckedLines(actor: Actor): LineRequest[] {
  const {items} = actor.workload.business;
  return pickLines(
    actor,
    items.map(({id}) => ({itemId: id, qty: 1})),
  );
}

export function buildCart(
  {workload, random, locationId}: Actor,
  period: RentalPeriod,
  lines: LineRequest[],
): Cart {
  return {
    ...period,
    locationId,
    lines,
    couponCode: random.pickBoolean(15) ? workload.couponCode : null,
    affiliateCode: random.pickBoolean(25) ? AFFILIATE_CODE : null,
  };
}
