import type {CustomerContact} from '@dueback/domain/api/customers';
import type {EditOrderInput} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {
  type LineRequest,
  mergeLineRequests,
} from '@dueback/domain/orders/lines';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';

export interface OrderEditValues extends RentalPeriod {
  /** A removed item stays with a `qty` of 0, so that it can be added back. */
  lines: (LineRequest & {name: string})[];
  customer: CustomerContact | null;
}

export function getEditValues({
  startAt,
  endAt,
  customer,
  lines,
}: Order): OrderEditValues {
  const nameByItemId = new Map(lines.map(line => [line.itemId, line.name]));
  return {
    startAt,
    endAt,
    customer,
    lines: mergeLineRequests(lines).map(line => ({
      ...line,
      name: nameByItemId.get(line.itemId) ?? '',
    })),
  };
}

/** Returns the version of `order` and only those `values` that differ from it. */
export function buildEditInput(
  order: Order,
  values: OrderEditValues,
): EditOrderInput {
  const {startAt, endAt} = values;
  const customerId = values.customer?.id ?? null;
  const lines = mergeLineRequests(values.lines).filter(line => line.qty > 0);
  const hasLineChange =
    JSON.stringify(lines) !== JSON.stringify(mergeLineRequests(order.lines));
  return {
    version: order.version,
    ...(startAt !== order.startAt && {startAt}),
    ...(endAt !== order.endAt && {endAt}),
    ...(hasLineChange && {lines}),
    ...(values.customer?.id !== order.customer?.id && {customerId}),
  };
}
