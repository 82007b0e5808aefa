/** Reads all of an order's array tables in one round trip. Each row is serialized as JSON, because the tables differ in their columns. */
import {type Selectable, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {convertToSnakeCase} from '../../database/identifierCase';
import type {Tables} from '../../database/tables';
import type {OrderChildColumns} from '../../database/tables/orders';

export const ORDER_ARRAY_TABLES = [
  'orderLines',
  'unitReturns',
  'adjustments',
  'tenders',
  'payments',
  'orderHistory',
] as const;

export type ArrayTable = (typeof ORDER_ARRAY_TABLES)[number];

type ElementColumns<Table extends ArrayTable> = Omit<
  Selectable<Tables[Table]>,
  keyof OrderChildColumns
>;

type ElementsByTable = {[Table in ArrayTable]: ElementColumns<Table>[]};

/** Names every column, so a column that is added to a table fails the type check until it is listed. */
type ColumnKinds<Columns> = {
  [Name in keyof Columns]: Date extends Columns[Name] ? 'instant' : 'scalar';
};

const COLUMNS_BY_TABLE: {
  [Table in ArrayTable]: ColumnKinds<ElementColumns<Table>>;
} = {
  orderLines: {
    id: 'scalar',
    itemId: 'scalar',
    name: 'scalar',
    sku: 'scalar',
    priceTiersJson: 'scalar',
    depositAmount: 'scalar',
    bufferMinutes: 'scalar',
    qty: 'scalar',
    price: 'scalar',
    returnedQty: 'scalar',
    refundedQty: 'scalar',
    condition: 'scalar',
  },
  unitReturns: {
    id: 'scalar',
    orderLineId: 'scalar',
    itemId: 'scalar',
    qty: 'scalar',
    condition: 'scalar',
    bufferMinutes: 'scalar',
    replacementItemId: 'scalar',
    returnedAt: 'instant',
  },
  adjustments: {
    id: 'scalar',
    kind: 'scalar',
    amount: 'scalar',
    tax: 'scalar',
    commission: 'scalar',
    waivedAmount: 'scalar',
    untaxedAmount: 'scalar',
    reason: 'scalar',
    createdAt: 'instant',
  },
  tenders: {
    id: 'scalar',
    type: 'scalar',
    method: 'scalar',
    processor: 'scalar',
    status: 'scalar',
    amount: 'scalar',
    tipAmount: 'scalar',
    tenderedAmount: 'scalar',
    sourceTenderId: 'scalar',
    readerId: 'scalar',
    providerRef: 'scalar',
    providerTimestamp: 'scalar',
    cardBrand: 'scalar',
    cardLastDigits: 'scalar',
    receiptLinesJson: 'scalar',
    failureReason: 'scalar',
    isOutcomeUnknown: 'scalar',
    createdBy: 'scalar',
    createdAt: 'instant',
    settledAt: 'instant',
  },
  payments: {
    id: 'scalar',
    tenderId: 'scalar',
    sourceTenderId: 'scalar',
    method: 'scalar',
    kind: 'scalar',
    amount: 'scalar',
    status: 'scalar',
    createdAt: 'instant',
  },
  orderHistory: {
    id: 'scalar',
    type: 'scalar',
    amount: 'scalar',
    detail: 'scalar',
    userId: 'scalar',
    userName: 'scalar',
    createdAt: 'instant',
  },
};

const JSON_SELECTIONS = ORDER_ARRAY_TABLES.map(table => {
  const pairs = Object.keys(COLUMNS_BY_TABLE[table]).map(
    name => `'${name}', \`${convertToSnakeCase(name)}\``,
  );
  return sql`select ${sql.lit(table)} as table_name, row_index,
    ${sql.raw(`cast(json_object(${pairs.join()}) as binary)`)} as content from ${sql.table(table)}`;
});

function parseElement<Table extends ArrayTable>(
  table: Table,
  content: Buffer,
): ElementColumns<Table> {
  const element = JSON.parse(content.toString());
  for (const [name, kind] of Object.entries(COLUMNS_BY_TABLE[table])) {
    if (kind === 'instant' && element[name] !== null) {
      element[name] = new Date(`${element[name].replace(' ', 'T')}Z`);
    }
  }
  return element;
}

export async function selectOrderElements(
  {database, businessId}: BusinessScope,
  orderId: string,
): Promise<ElementsByTable> {
  const selections = JSON_SELECTIONS.map(
    selection =>
      sql`${selection} where business_id = ${businessId} and order_id = ${orderId}`,
  );
  const {rows} = await sql<{
    tableName: ArrayTable;
    rowIndex: number;
    content: Buffer;
  }>`${sql.join(selections, sql` union all `)}`.execute(database);
  // ORDER BY would make the database copy the rows into a temporary table.
  rows.sort((left, right) => left.rowIndex - right.rowIndex);
  const listElements = <Table extends ArrayTable>(
    table: Table,
  ): ElementColumns<Table>[] =>
    rows
      .filter(row => row.tableName === table)
      .map(row => parseElement(table, row.content));
  return {
    orderLines: listElements('orderLines'),
    unitReturns: listElements('unitReturns'),
    adjustments: listElements('adjustments'),
    tenders: listElements('tenders'),
    payments: listElements('payments'),
    orderHistory: listElements('orderHistory'),
  };
}
