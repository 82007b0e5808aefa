import {
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  MysqlAdapter,
  MysqlIntrospector,
  sql,
} from 'kysely';

import type {Database} from '../../server/src/database/connection';
import {
  camelCaseResultPlugin,
  SnakeCaseQueryCompiler,
} from '../../server/src/database/identifierCase';

/** Sends every query to one open transaction, and maps a nested transaction to a savepoint. */
class SavepointDriver extends DummyDriver {
  constructor(private readonly transaction: Database) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: <Row>(query: CompiledQuery) =>
        this.transaction.executeQuery<Row>(query),
      streamQuery() {
        throw new Error('SavepointDriver does not support streaming');
      },
    };
  }

  override async beginTransaction(): Promise<void> {
    await sql`savepoint service_call`.execute(this.transaction);
  }

  override async rollbackTransaction(): Promise<void> {
    await sql`rollback to savepoint service_call`.execute(this.transaction);
  }
}

/**
 * Commits all writes of `operation` or none, although the services that it
 * calls open transactions of their own. Those must not run concurrently.
 */
export function runOuterTransaction(
  database: Database,
  operation: (database: Database) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(transaction =>
    operation(
      new Kysely({
        plugins: [camelCaseResultPlugin],
        dialect: {
          createDriver: () => new SavepointDriver(transaction.withoutPlugins()),
          createAdapter: () => new MysqlAdapter(),
          createIntrospector: kysely => new MysqlIntrospector(kysely),
          createQueryCompiler: () => new SnakeCaseQueryCompiler(),
        },
      }),
    ),
  );
}
