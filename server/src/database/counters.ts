import {sql} from 'kysely';

import type {BusinessScope} from '../context';

/** Returns the counter's next value, from 1. Its row stays locked until the commit, so values commit in order. */
export async function incrementCounter(
  {database, businessId}: BusinessScope,
  name: string,
): Promise<number> {
  // LAST_INSERT_ID(expression) returns the new value in the statement's own reply.
  const result = await database
    .insertInto('counters')
    .values({businessId, name, value: sql`last_insert_id(1)`})
    .onDuplicateKeyUpdate({value: sql`last_insert_id(value + 1)`})
    .executeTakeFirstOrThrow();
  return Number(result.insertId);
}
