import {sql} from 'kysely';

/** Returns an open transaction that holds the row lock of `order`. The caller ends it. */
export async function holdOrderLock(database, order) {
  const transaction = await database.startTransaction().execute();
  await transaction
    .selectFrom('orders')
    .select('id')
    .where('id', '=', order.id)
    .forUpdate()
    .execute();
  return transaction;
}

/** Counts the statements containing `sqlText` that other connections to `database` are running. */
export async function countRunningStatements(database, sqlText) {
  const {rows} = await sql`
    select id from information_schema.processlist
    where db = database() and id <> connection_id() and instr(info, ${sqlText})
  `.execute(database);
  return rows.length;
}
