import type {ApiKey} from '@dueback/domain/api/apiKeys';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {Insertable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Database} from '../../database/connection';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {formatNullableInstant} from '../../database/values';

type ApiKeyRow = Tables['apiKeys'];

export async function selectApiKeyPage(
  {database, businessId}: BusinessScope,
  pageQuery: PageQuery,
): Promise<Page<ApiKey>> {
  const query = database
    .selectFrom('apiKeys')
    .select(['id', 'name', 'keySuffix', 'createdAt', 'lastUsedAt'])
    .where('businessId', '=', businessId)
    .where('revokedAt', 'is', null);
  const page = await selectPage(query, pageQuery, NAME_ORDER);
  const data = page.data.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: formatNullableInstant(row.lastUsedAt),
  }));
  return {...page, data};
}

/** The key identifies the business, so this query cannot filter on it. */
export function findActiveApiKey(
  database: Database,
  keyHash: string,
): Promise<Pick<ApiKeyRow, 'id' | 'businessId' | 'lastUsedAt'> | undefined> {
  return database
    .selectFrom('apiKeys')
    .select(['id', 'businessId', 'lastUsedAt'])
    .where('keyHash', '=', keyHash)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export async function insertApiKey(
  {database, businessId}: BusinessScope,
  row: Omit<Insertable<ApiKeyRow>, 'businessId'>,
): Promise<void> {
  await database
    .insertInto('apiKeys')
    .values({...row, businessId})
    .execute();
}

/** Resolves to whether the business has a key with `id`. */
export async function updateApiKeyRow(
  {database, businessId}: BusinessScope,
  id: string,
  changes: {lastUsedAt: Date} | {revokedAt: Date},
): Promise<boolean> {
  const result = await database
    .updateTable('apiKeys')
    .set(changes)
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows > 0;
}

/** A mutex for all of a business's storefronts: the row always exists, and no counter transaction locks it. */
export async function lockOldestApiKey({
  database,
  businessId,
}: BusinessScope): Promise<void> {
  await database
    .selectFrom('apiKeys')
    .select('id')
    .where('businessId', '=', businessId)
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .execute();
}
