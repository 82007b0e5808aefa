import {CompiledQuery, Kysely} from 'kysely';
import mysql, {type Pool} from 'mysql2';

import {camelCaseResultPlugin, SnakeCaseDialect} from './identifierCase';
import type {Tables} from './tables';

const CONNECTION_LIMIT = 20;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type Database = Kysely<Tables>;

export function createPool(databaseUrl: string): Pool {
  return mysql.createPool({
    uri: databaseUrl,
    connectionLimit: CONNECTION_LIMIT,
    charset: 'utf8mb4_unicode_520_ci',
    timezone: 'Z',
    decimalNumbers: true,
    dateStrings: ['DATE'],
    // Without TLS, MySQL 8 authenticates with a key that it sends unsigned, which is safe only on this host.
    allowPublicKeyRetrieval: LOOPBACK_HOSTS.includes(
      new URL(databaseUrl).hostname,
    ),
  });
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    plugins: [camelCaseResultPlugin],
    dialect: new SnakeCaseDialect({
      pool,
      async onCreateConnection(connection) {
        // Under REPEATABLE READ, a read after a lock wait would miss the rows that the lock's holder wrote.
        await connection.executeQuery(
          CompiledQuery.raw(
            'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
          ),
        );
        // The driver escapes values with backslashes, which a server-wide NO_BACKSLASH_ESCAPES would defeat.
        await connection.executeQuery(
          CompiledQuery.raw("SET SESSION sql_mode = 'TRADITIONAL'"),
        );
        // By default the optimizer probes the index for each value of an IN list, which takes as long as reading a page of ids.
        await connection.executeQuery(
          CompiledQuery.raw('SET SESSION eq_range_index_dive_limit = 20'),
        );
      },
    }),
  });
}
