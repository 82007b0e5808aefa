import type {SetupProgress} from '@dueback/domain/api/catalogue';

import type {BusinessScope} from '../../context';

export async function getSetupProgress({
  database,
  businessId,
}: BusinessScope): Promise<SetupProgress> {
  const itemQuery = database
    .selectFrom('items')
    .select('items.id')
    .where('items.businessId', '=', businessId)
    .limit(1);
  const [category, item, pricedItem] = await Promise.all([
    database
      .selectFrom('categories')
      .select('id')
      .where('businessId', '=', businessId)
      .limit(1)
      .executeTakeFirst(),
    itemQuery.orderBy('name').executeTakeFirst(),
    itemQuery
      .innerJoin('priceTiers', 'priceTiers.itemId', 'items.id')
      .executeTakeFirst(),
  ]);
  return {
    hasCategory: category !== undefined,
    firstItemId: item?.id ?? null,
    hasPrice: pricedItem !== undefined,
  };
}
