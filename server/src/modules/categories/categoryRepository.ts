import type {
  Category,
  UpdateCategoryInput,
} from '@dueback/domain/api/catalogue';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import {sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import {rejectDuplicate} from '../../database/writes';

const DUPLICATE_NAME_MESSAGE = 'There is already a category with this name.';

export function selectCategoryPage(
  {database, businessId}: BusinessScope,
  pageQuery: PageQuery,
): Promise<Page<Category>> {
  const query = database
    .selectFrom('categories')
    .selectAll()
    .where('businessId', '=', businessId);
  return selectPage(query, pageQuery, NAME_ORDER);
}

export function findCategory(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<Category | undefined> {
  return database
    .selectFrom('categories')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertCategory(
  {database}: BusinessScope,
  category: Category,
): Promise<void> {
  await rejectDuplicate(
    database.insertInto('categories').values(category).execute(),
    'name',
    DUPLICATE_NAME_MESSAGE,
  );
}

export async function updateCategoryRow(
  {database, businessId}: BusinessScope,
  id: string,
  changes: UpdateCategoryInput,
): Promise<void> {
  const update = database
    .updateTable('categories')
    .set({...changes, id})
    .where('businessId', '=', businessId)
    .where('id', '=', id);
  await rejectDuplicate(update.execute(), 'name', DUPLICATE_NAME_MESSAGE);
}

export async function deleteCategoryRow(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('categories')
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
}

/** Sets each listed category's `sort` to its index in `categoryIds`. Unknown ids are ignored. */
export async function updateCategoryOrder(
  {database, businessId}: BusinessScope,
  categoryIds: readonly string[],
): Promise<void> {
  await database
    .updateTable('categories')
    .set({sort: sql<number>`field(id, ${sql.join(categoryIds)}) - 1`})
    .where('businessId', '=', businessId)
    .where('id', 'in', categoryIds)
    .execute();
}
