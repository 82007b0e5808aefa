import {createInputError} from '@dueback/domain/api/errors';
import {idSchema} from '@dueback/domain/api/fields';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {type Expression, sql, type SqlBool} from 'kysely';
import {z} from 'zod';

const CURSOR_VALUE_SCHEMAS = {
  text: z.string(),
  instant: z.iso
    .datetime()
    .regex(/^2/)
    .transform(instant => new Date(instant)),
};

/** The part of Kysely's select builder that pagination uses. */
interface PageableQuery<Row> {
  where(condition: Expression<SqlBool>): PageableQuery<Row>;
  orderBy(
    column: Expression<unknown>,
    direction: 'asc' | 'desc',
  ): PageableQuery<Row>;
  limit(rowCount: number): PageableQuery<Row>;
  execute(): Promise<Row[]>;
}

export interface PageOrder<Row> {
  column: string;
  columnType: keyof typeof CURSOR_VALUE_SCHEMAS;
  /** Breaks ties in `column`. */
  idColumn: string;
  direction: 'asc' | 'desc';
  getValue(row: Row): string | Date;
}

function encodeCursor(id: string, value: string | Date): string {
  const text = value instanceof Date ? value.toISOString() : value;
  return `${id}.${Buffer.from(text).toString('base64url')}`;
}

function decodeCursor(
  cursor: string,
  columnType: keyof typeof CURSOR_VALUE_SCHEMAS,
): {id: string; value: string | Date} {
  const [idText, encodedValue] = cursor.split('.');
  const id = idSchema.safeParse(idText);
  const value = CURSOR_VALUE_SCHEMAS[columnType].safeParse(
    encodedValue && Buffer.from(encodedValue, 'base64url').toString(),
  );
  if (!id.success || !value.success) {
    throw createInputError(
      'cursor',
      'cursor: Use the nextCursor of the previous page',
    );
  }
  return {id: id.data, value: value.data};
}

/** Sorts `query` and limits it to the rows of one page, and one more that shows whether another page follows. */
export function limitToPage<Query extends PageableQuery<unknown>>(
  query: Query,
  {limit, cursor}: PageQuery,
  order: Omit<PageOrder<unknown>, 'getValue'>,
): Query {
  const column = sql.ref(order.column);
  const idColumn = sql.ref(order.idColumn);
  let pageQuery = query
    .orderBy(column, order.direction)
    .orderBy(idColumn, order.direction)
    .limit(limit + 1);
  if (cursor) {
    const {id, value} = decodeCursor(cursor, order.columnType);
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${column} ${operator} ${value} or (${column} = ${value} and ${idColumn} ${operator} ${id}))`,
    );
  }
  // These methods of Kysely's builder return the builder's own type.
  return pageQuery as Query;
}

/** Runs `query` with keyset pagination, so a page costs the same at any depth. */
export async function selectPage<Row extends {id: string}>(
  query: PageableQuery<Row>,
  pageQuery: PageQuery,
  order: PageOrder<NoInfer<Row>>,
): Promise<Page<Row>> {
  const {limit} = pageQuery;
  const rows = await limitToPage(query, pageQuery, order).execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit),
    nextCursor: lastRow
      ? encodeCursor(lastRow.id, order.getValue(lastRow))
      : null,
  };
}

/** The order of a list of one table's rows by their `name` column. */
export const NAME_ORDER = {
  column: 'name',
  columnType: 'text',
  idColumn: 'id',
  direction: 'asc',
  getValue: (row: {name: string}): string => row.name,
} as const;
