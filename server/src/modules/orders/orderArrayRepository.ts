/** Stores an order's arrays, one table for each. */
import {isDeepStrictEqual} from 'node:util';

import type {OrderRecord} from '@dueback/domain/orders/types';
import {type Insertable, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import type {
  OrderArrayName,
  OrderChildColumns,
} from '../../database/tables/orders';
import {
  formatNullableInstant,
  parseNullableInstant,
} from '../../database/values';
import {
  type ArrayTable,
  ORDER_ARRAY_TABLES,
  selectOrderElements,
} from './orderElementQuery';

type ArrayRows = {[Table in ArrayTable]: Insertable<Tables[Table]>[]};

export async function readOrderArrays(
  scope: BusinessScope,
  orderId: string,
): Promise<Pick<OrderRecord, OrderArrayName>> {
  const {
    orderLines: lines,
    unitReturns: returns,
    adjustments,
    tenders,
    payments,
    orderHistory: history,
  } = await selectOrderElements(scope, orderId);
  return {
    lines: lines.map(({priceTiersJson, ...row}) => ({
      ...row,
      orderId,
      priceTiers: JSON.parse(priceTiersJson),
    })),
    returns: returns.map(row => ({
      ...row,
      returnedAt: row.returnedAt.toISOString(),
    })),
    adjustments: adjustments.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    tenders: tenders.map(({receiptLinesJson, ...row}) => ({
      ...row,
      receiptLines: JSON.parse(receiptLinesJson),
      isOutcomeUnknown: Boolean(row.isOutcomeUnknown),
      createdAt: row.createdAt.toISOString(),
      settledAt: formatNullableInstant(row.settledAt),
    })),
    payments: payments.map(row => ({
      ...row,
      orderId,
      createdAt: row.createdAt.toISOString(),
    })),
    history: history.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
  };
}

export function buildOrderArrayRows(order: OrderRecord): ArrayRows {
  const parentColumns = {businessId: order.businessId, orderId: order.id};
  const buildTimestampedRow = <Element extends {createdAt: string}>(
    element: Element,
    rowIndex: number,
  ): Omit<Element, 'createdAt'> & OrderChildColumns & {createdAt: Date} => ({
    ...element,
    ...parentColumns,
    rowIndex,
    createdAt: new Date(element.createdAt),
  });
  return {
    orderLines: order.lines.map(({priceTiers, ...line}, rowIndex) => ({
      ...line,
      ...parentColumns,
      rowIndex,
      priceTiersJson: JSON.stringify(priceTiers),
    })),
    unitReturns: order.returns.map((unitReturn, rowIndex) => ({
      ...unitReturn,
      ...parentColumns,
      rowIndex,
      returnedAt: new Date(unitReturn.returnedAt),
    })),
    adjustments: order.adjustments.map(buildTimestampedRow),
    tenders: order.tenders.map(({receiptLines, ...tender}, rowIndex) => ({
      ...buildTimestampedRow(tender, rowIndex),
      receiptLinesJson: JSON.stringify(receiptLines),
      settledAt: parseNullableInstant(tender.settledAt),
    })),
    payments: order.payments.map(buildTimestampedRow),
    orderHistory: order.history.map(buildTimestampedRow),
  };
}

/** Writes the rows that are new or different since `previous`. */
export async function writeOrderArrays(
  {database, businessId}: BusinessScope,
  previous: OrderRecord | null,
  current: OrderRecord,
): Promise<void> {
  const previousRows = previous && buildOrderArrayRows(previous);
  const currentRows = buildOrderArrayRows(current);
  for (const table of ORDER_ARRAY_TABLES) {
    const changedRows = currentRows[table].filter(
      (row, index) => !isDeepStrictEqual(row, previousRows?.[table][index]),
    );
    const [firstRow] = changedRows;
    if (!firstRow) {
      continue;
    }
    let insert = database.insertInto(table).values(changedRows);
    if (previousRows?.[table][firstRow.rowIndex]) {
      const updates = Object.keys(firstRow).map(column => [
        column,
        sql`values(${sql.ref(column)})`,
      ]);
      insert = insert.onDuplicateKeyUpdate(Object.fromEntries(updates));
    }
    await insert.execute();
  }
  if (previous && current.lines.length < previous.lines.length) {
    await database
      .deleteFrom('orderLines')
      .where('businessId', '=', businessId)
      .where('orderId', '=', current.id)
      .where('rowIndex', '>=', current.lines.length)
      .execute();
  }
}
