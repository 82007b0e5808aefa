import {calculateOrderBalance} from '@dueback/domain/orders/balance';
import {
  getListGroup,
  getListInstant,
  isUnsettled,
} from '@dueback/domain/orders/listing';
import {summarizeLines} from '@dueback/domain/orders/presentation';
import type {OrderRecord} from '@dueback/domain/orders/types';
import type {Insertable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import type {PromotionIdColumns} from '../../database/tables/orders';
import {
  formatNullableInstant,
  parseNullableInstant,
} from '../../database/values';
import {readOrderArrays, writeOrderArrays} from './orderArrayRepository';

/** The columns that a list row shares with the full record. */
export const ORDER_HEADER_COLUMNS = [
  'orders.id',
  'orders.businessId',
  'orders.locationId',
  'orders.number',
  'orders.version',
  'orders.channel',
  'orders.externalRef',
  'orders.customerId',
  'orders.status',
  'orders.startAt',
  'orders.endAt',
  'orders.subtotal',
  'orders.discountTotal',
  'orders.tax',
  'orders.deposit',
  'orders.total',
  'orders.commission',
  'orders.createdBy',
  'orders.createdAt',
  'orders.updatedAt',
] as const;

async function readOrder(
  scope: BusinessScope,
  id: string,
  isLocking: boolean,
): Promise<OrderRecord | undefined> {
  const query = scope.database
    .selectFrom('orders')
    .select(ORDER_HEADER_COLUMNS)
    .select([
      'termsJson',
      'automaticDiscountAmount',
      'couponDiscountAmount',
      'manualDiscountAmount',
      'depositReduction',
      'notes',
      'warningsJson',
      'confirmedAt',
      'handedOverAt',
      'closedAt',
    ])
    .where('businessId', '=', scope.businessId)
    .where('id', '=', id);
  const row = await (isLocking ? query.forUpdate() : query).executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const {termsJson, warningsJson, ...columns} = row;
  return {
    ...columns,
    number: String(row.number),
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    terms: JSON.parse(termsJson),
    warnings: JSON.parse(warningsJson),
    confirmedAt: formatNullableInstant(row.confirmedAt),
    handedOverAt: formatNullableInstant(row.handedOverAt),
    closedAt: formatNullableInstant(row.closedAt),
    ...(await readOrderArrays(scope, id)),
  };
}

/** Runs several queries, so call it inside `readSnapshot`. */
export function findOrder(
  snapshot: BusinessScope,
  id: string,
): Promise<OrderRecord | undefined> {
  return readOrder(snapshot, id, false);
}

export function lockOrder(
  transaction: BusinessScope,
  id: string,
): Promise<OrderRecord | undefined> {
  return readOrder(transaction, id, true);
}

export async function findPaymentOrderId(
  {database, businessId}: BusinessScope,
  paymentId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('payments')
    .select('orderId')
    .where('businessId', '=', businessId)
    .where('id', '=', paymentId)
    .executeTakeFirst();
  return row?.orderId;
}

export function getPromotionIds({terms}: OrderRecord): PromotionIdColumns {
  return {
    discountId: terms.automaticDiscount?.id ?? null,
    couponId: terms.coupon?.id ?? null,
    affiliateId: terms.affiliate?.id ?? null,
  };
}

export function buildOrderRow(
  order: OrderRecord,
): Insertable<Tables['orders']> {
  const {
    terms,
    warnings,
    lines,
    returns,
    adjustments,
    tenders,
    payments,
    history,
    ...fields
  } = order;
  const balance = calculateOrderBalance(order);
  return {
    ...fields,
    ...balance,
    ...getPromotionIds(order),
    number: Number(order.number),
    termsJson: JSON.stringify(terms),
    warningsJson: JSON.stringify(warnings),
    startAt: new Date(order.startAt),
    endAt: new Date(order.endAt),
    createdAt: new Date(order.createdAt),
    updatedAt: new Date(order.updatedAt),
    confirmedAt: parseNullableInstant(order.confirmedAt),
    handedOverAt: parseNullableInstant(order.handedOverAt),
    closedAt: parseNullableInstant(order.closedAt),
    listGroup: getListGroup(order, balance),
    listAt: new Date(getListInstant(order)),
    lineSummary: summarizeLines(order),
    isUnsettled: isUnsettled(order, balance),
  };
}

/** Writes only the order's own rows. Use `saveOrder`, which also keeps stock and the ledger consistent. */
export async function writeOrder(
  transaction: BusinessScope,
  previous: OrderRecord | null,
  current: OrderRecord,
): Promise<void> {
  const {database, businessId} = transaction;
  const row = buildOrderRow(current);
  if (previous) {
    await database
      .updateTable('orders')
      .set(row)
      .where('businessId', '=', businessId)
      .where('id', '=', current.id)
      .execute();
  } else {
    await database.insertInto('orders').values(row).execute();
  }
  await writeOrderArrays(transaction, previous, current);
}
