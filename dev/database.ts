import {randomBytes} from 'node:crypto';

import mysql from 'mysql2/promise';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getConfiguredUrl(): URL {
  return new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
}

function getDatabaseUrl(databaseName: string): string {
  const url = getConfiguredUrl();
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(
  statement: string,
  databaseName: string,
): Promise<void> {
  const connection = await mysql
    .createConnection(getDatabaseUrl(''))
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to MySQL at ${getConfiguredUrl().host} (${error.code}). Start it, or set DATABASE_URL=mysql://user:password@host:port.`,
      );
    });
  try {
    await connection.query(statement, [databaseName]);
  } finally {
    await connection.end();
  }
}

/** Returns the database that `DATABASE_URL` names, or an empty string when it names only a server. */
export function getConfiguredDatabaseName(): string {
  return getConfiguredUrl().pathname.slice(1);
}

/** Creates `databaseName` on the server at `DATABASE_URL` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await executeStatement('CREATE DATABASE IF NOT EXISTS ??', databaseName);
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeStatement('DROP DATABASE IF EXISTS ??', databaseName);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `dueback_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(databaseName),
    drop: () => dropDatabase(databaseName),
  };
}
