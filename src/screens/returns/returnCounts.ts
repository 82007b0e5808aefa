import type {CheckinInput} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {LABEL_BY_CONDITION} from '@dueback/domain/orders/labels';
import {getOutstandingQty} from '@dueback/domain/orders/lines';
import {
  type OrderLine,
  RETURN_CONDITIONS,
  type ReturnCondition,
} from '@dueback/domain/orders/types';

import type {Option} from '../../components/options';

/** The units of one line that come back, by condition. The rest stay out. */
export type ReturnCounts = Record<ReturnCondition, number>;

export const NO_RETURNS: ReturnCounts = {ok: 0, damaged: 0, missing: 0};

export const CONDITION_OPTIONS: Option<ReturnCondition>[] =
  RETURN_CONDITIONS.map(value => ({value, label: LABEL_BY_CONDITION[value]}));

export const DOWNTIME_HINT = 'A damaged or missing item goes out of service.';

export function listOutstandingLines(order: Order): OrderLine[] {
  return order.lines.filter(line => getOutstandingQty(line) > 0);
}

export function sumReturnCounts({ok, damaged, missing}: ReturnCounts): number {
  return ok + damaged + missing;
}

/** Ok units can be reassigned, so only the other damaged or missing units limit a count. */
export function getMaxReturnCount(
  counts: ReturnCounts,
  condition: ReturnCondition,
  outstandingQty: number,
): number {
  return outstandingQty - sumReturnCounts({...counts, ok: 0, [condition]: 0});
}

/** A change in the damaged or missing count is taken from, or given to, the ok count. */
export function setReturnCount(
  counts: ReturnCounts,
  condition: ReturnCondition,
  qty: number,
): ReturnCounts {
  const ok = Math.max(0, counts.ok + counts[condition] - qty);
  return {...counts, ok, [condition]: qty};
}

export function buildCheckinLines(
  countsByLineId: Record<string, ReturnCounts>,
): CheckinInput['lines'] {
  return Object.entries(countsByLineId)
    .flatMap(([orderLineId, counts]) =>
      RETURN_CONDITIONS.map(condition => ({
        orderLineId,
        qty: counts[condition],
        condition,
      })),
    )
    .filter(line => line.qty > 0);
}
