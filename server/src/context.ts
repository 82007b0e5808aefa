import type {User} from '@dueback/domain/api/users';
import type {Logger} from 'pino';

import type {ServerConfig} from './config';
import {createDatabase, createPool, type Database} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {
  type AttemptLimiter,
  createAttemptLimiter,
} from './modules/auth/attemptLimiter';
import type {OrderStreamRegistry} from './modules/orderEvents/orderEventPublisher';
import {deriveSecretKeys, type SecretKeys} from './secrets';

/** What an entry point supplies. */
export interface ServerDependencies {
  config: ServerConfig;
  logger: Logger;
  getCurrentTime(): Date;
}

export interface ServerContext extends ServerDependencies {
  /** The pool, or the open transaction inside `runTransaction`. */
  database: Database;
  keys: SecretKeys;
  attemptLimiter: AttemptLimiter;
  orderStreams: OrderStreamRegistry;
}

/** What a repository needs. Every query filters on `businessId`. */
export interface BusinessScope {
  database: Database;
  businessId: string;
}

export interface IdempotentRequest {
  key: string;
  requestHash: string;
}

export interface BusinessContext extends ServerContext, BusinessScope {
  /** Null for a job or a storefront request. */
  user: User | null;
  idempotentRequest?: IdempotentRequest;
}

export interface StaffContext extends BusinessContext {
  user: User;
}

/** Connects to the database and applies pending migrations. Call `database.destroy()` when done. */
export async function createServerContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const {databaseUrl, appSecret} = dependencies.config;
  const pool = createPool(databaseUrl);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return {
    ...dependencies,
    database,
    keys: await deriveSecretKeys(appSecret),
    attemptLimiter: createAttemptLimiter(pool, databaseUrl),
    orderStreams: {streams: new Set(), isStopping: false},
  };
}
