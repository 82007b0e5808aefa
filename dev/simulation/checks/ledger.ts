import type {Order} from '@dueback/domain/api/orders';
import type {
  DepositReportRow,
  PaymentReportRow,
  Report,
  SalesReportRow,
} from '@dueback/domain/api/reports';
import {groupBy, sumBy} from '@dueback/domain/collections';
import {DAY_MS} from '@dueback/domain/time/constants';

import {appendQuery} from '../../apiClient';
import {START_MS} from '../infrastructure/system';
import {compareValues, type FinalState} from './finalState';
import {calculateOrderValue, getMovedAmount} from './money';

const SALES_MEASURES = [
  'orderCount',
  'netSales',
  'tax',
  'commission',
  'discountTotal',
] as const;

type Sales = Record<(typeof SALES_MEASURES)[number], number>;

/** For each `groupBy` of the sales report, the order field that holds its group. */
const ORDER_FIELD_BY_GROUPING = {
  channel: 'channel',
  coupon: 'couponId',
  affiliate: 'affiliateId',
} as const;

function sumSales(rows: readonly Sales[] = []): Record<string, number> {
  return Object.fromEntries(
    SALES_MEASURES.map(measure => [measure, sumBy(rows, row => row[measure])]),
  );
}

function sumOrderSales(orders: readonly Order[] = []): Record<string, number> {
  const rows = orders
    .filter(order => order.confirmedAt)
    .map(order => {
      const isCancelled = order.status === 'cancelled';
      const tax = order.tax + sumBy(order.adjustments, entry => entry.tax);
      return {
        orderCount: isCancelled ? 0 : 1,
        netSales: calculateOrderValue(order) - tax,
        tax,
        commission:
          order.commission +
          sumBy(order.adjustments, entry => entry.commission),
        discountTotal: isCancelled ? 0 : order.discountTotal,
      };
    });
  return sumSales(rows);
}

export async function checkJournals({
  database,
  orders,
}: FinalState): Promise<string[]> {
  const ledgerEntries = await database
    .selectFrom('ledgerEntries')
    .select(['orderId', ...SALES_MEASURES])
    .execute();
  const tenderEntries = await database
    .selectFrom('tenderEntries')
    .select(['orderId', 'amount'])
    .execute();
  const ledgerEntriesByOrder = groupBy(ledgerEntries, entry => entry.orderId);
  const tenderEntriesByOrder = groupBy(tenderEntries, entry => entry.orderId);
  return orders.flatMap(order => [
    ...compareValues(
      `Order ${order.number}, ledger`,
      sumSales(ledgerEntriesByOrder.get(order.id)),
      sumOrderSales([order]),
    ),
    ...compareValues(
      `Order ${order.number}, tender journal`,
      sumBy(tenderEntriesByOrder.get(order.id) ?? [], entry => entry.amount),
      sumBy(order.tenders, getMovedAmount),
    ),
  ]);
}

/** Reads the report at `path` for all business dates of the run. */
async function readReport<Row>(
  {client, clock}: FinalState,
  path: string,
  query: Record<string, string> = {},
): Promise<Row[]> {
  const formatDate = (epochMs: number): string =>
    new Date(epochMs).toISOString().slice(0, 10);
  const from = formatDate(START_MS - DAY_MS);
  const to = formatDate(clock.getTimeMs() + DAY_MS);
  return (
    await client.read<Report<Row>>(appendQuery(path, {...query, from, to}))
  ).data;
}

export async function checkSalesReports(state: FinalState): Promise<string[]> {
  const days = await readReport<SalesReportRow>(state, '/reports', {
    groupBy: 'day',
  });
  const violations = compareValues(
    'Sales of all days',
    sumSales(days),
    sumOrderSales(state.orders),
  );
  for (const [grouping, field] of Object.entries(ORDER_FIELD_BY_GROUPING)) {
    const rows = await readReport<SalesReportRow>(state, '/reports', {
      groupBy: grouping,
    });
    const rowsByKey = groupBy(rows, row => row.promotionId ?? row.groupKey);
    const ordersByKey = groupBy(
      state.orders.filter(order => order[field]),
      order => String(order[field]),
    );
    for (const key of new Set([...rowsByKey.keys(), ...ordersByKey.keys()])) {
      violations.push(
        ...compareValues(
          `Sales of ${grouping} ${key}`,
          sumSales(rowsByKey.get(key)),
          sumOrderSales(ordersByKey.get(key)),
        ),
      );
    }
  }
  return violations;
}

export async function checkMoneyReports(state: FinalState): Promise<string[]> {
  const payments = await readReport<PaymentReportRow>(
    state,
    '/reports/payments',
  );
  const deposits = await readReport<DepositReportRow>(
    state,
    '/reports/deposits',
  );
  const tenders = state.orders.flatMap(order => order.tenders);
  return [
    ...[...groupBy(tenders, tender => tender.processor)].flatMap(
      ([processor, group]) =>
        compareValues(
          `Net ${processor} payments`,
          payments.find(row => row.groupKey === processor)?.netAmount ?? 0,
          sumBy(group, getMovedAmount),
        ),
    ),
    ...compareValues(
      'Deposits held',
      sumBy(deposits, row => row.closingAmount),
      sumBy(state.orders, order => order.depositHeld),
    ),
  ];
}
