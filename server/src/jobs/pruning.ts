import {DAY_MS, HOUR_MS} from '@dueback/domain/time/constants';
import {type Expression, sql} from 'kysely';

import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {type BackgroundTask, startPeriodicTask} from './periodicTask';
import {RETENTION_RULES, type RetentionRule} from './retentionRules';

const BATCH_SIZE = 200;

type PrimaryKey = Record<string, string | number>;

function buildKeyCondition(key: PrimaryKey): Expression<unknown> {
  return sql.join(
    Object.entries(key).map(
      ([column, value]) => sql`${sql.ref(column)} = ${value}`,
    ),
    sql` and `,
  );
}

/** Returns the number of deleted rows. The search takes no lock, so it delays no sale. */
async function deleteBatch(
  context: ServerContext,
  rule: RetentionRule,
  now: Date,
): Promise<number> {
  const table = sql.table(rule.table);
  const condition = rule.buildCondition(
    new Date(now.getTime() - rule.retentionDays * DAY_MS),
  );
  const {rows: keys} = await sql<PrimaryKey>`
    select ${sql.join(rule.primaryKey.map(column => sql.ref(column)))}
    from ${table} where ${condition} limit ${BATCH_SIZE}
  `.execute(context.database);
  if (keys.length === 0) {
    return 0;
  }
  // `condition` is evaluated again under the row lock, because the row may have changed since the search.
  const {numAffectedRows} = await runTransaction(context, ({database}) =>
    sql`
      delete from ${table}
      where (${sql.join(keys.map(buildKeyCondition), sql` or `)}) and ${condition}
    `.execute(database),
  );
  return Number(numAffectedRows);
}

/** Safe on several instances at once: one that finds its batch already deleted leaves the table to the other. */
export async function pruneExpiredRows(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const now = context.getCurrentTime();
  for (const rule of RETENTION_RULES) {
    let rowCount = 0;
    while (!signal.aborted) {
      const batchRowCount = await deleteBatch(context, rule, now);
      if (batchRowCount === 0) {
        break;
      }
      rowCount += batchRowCount;
    }
    if (rowCount > 0) {
      context.logger.info({table: rule.table, rowCount}, 'Rows pruned');
    }
  }
}

export function startPruning(context: ServerContext): BackgroundTask {
  return startPeriodicTask(context.logger, {
    name: 'prune_rows',
    intervalMs: HOUR_MS,
    run: signal => pruneExpiredRows(context, signal),
  });
}
