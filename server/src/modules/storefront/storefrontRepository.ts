/** Translates the identifiers that a storefront knows into ids. */
import type {BusinessScope} from '../../context';

export async function findOrderIdByExternalRef(
  {database, businessId}: BusinessScope,
  externalRef: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('orders')
    .select('id')
    .where('businessId', '=', businessId)
    .where('externalRef', '=', externalRef)
    .executeTakeFirst();
  return row?.id;
}

/** `skus` must not be empty. */
export function findItemIdsBySku(
  {database, businessId}: BusinessScope,
  skus: readonly string[],
): Promise<{itemId: string}[]> {
  return database
    .selectFrom('items')
    .select('id as itemId')
    .where('businessId', '=', businessId)
    .where('sku', 'in', skus)
    .execute();
}
