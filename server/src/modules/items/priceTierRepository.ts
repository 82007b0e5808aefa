import type {PriceTier} from '@dueback/domain/pricing/unitPrice';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';

/** With `locationId`, omits the overrides of other locations. `itemIds` must not be empty. */
export async function findPriceTiersByItem(
  {database, businessId}: BusinessScope,
  itemIds: readonly string[],
  locationId?: string,
): Promise<Map<string, PriceTier[]>> {
  let query = database
    .selectFrom('priceTiers')
    .select(['itemId', 'locationId', 'unit', 'amount'])
    .where('businessId', '=', businessId)
    .where('itemId', 'in', itemIds);
  if (locationId) {
    query = query.where(builder =>
      builder('locationId', 'is', null).or('locationId', '=', locationId),
    );
  }
  const tiersByItem = new Map(
    itemIds.map((itemId): [string, PriceTier[]] => [itemId, []]),
  );
  for (const {itemId, ...tier} of await query.execute()) {
    tiersByItem.get(itemId)?.push(tier);
  }
  return tiersByItem;
}

export async function replacePriceTiers(
  {database, businessId}: BusinessScope,
  itemId: string,
  tiers: readonly PriceTier[],
): Promise<void> {
  await database
    .deleteFrom('priceTiers')
    .where('businessId', '=', businessId)
    .where('itemId', '=', itemId)
    .execute();
  if (tiers.length > 0) {
    await database
      .insertInto('priceTiers')
      .values(
        tiers.map(tier => ({id: createId(), businessId, itemId, ...tier})),
      )
      .execute();
  }
}
