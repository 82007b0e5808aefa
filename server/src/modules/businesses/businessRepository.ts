import type {Business} from '@dueback/domain/api/businesses';
import type {Updateable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

export async function getBusiness({
  database,
  businessId,
}: BusinessScope): Promise<Business> {
  const row = await database
    .selectFrom('businesses')
    .select([
      'id',
      'name',
      'currency',
      'merchantAccountId',
      'merchantAccountType',
      'rentalTerms',
      'createdAt',
    ])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow();
  return {...row, createdAt: row.createdAt.toISOString()};
}

export async function insertBusiness(
  {database, businessId}: BusinessScope,
  fields: {name: string; currency: string; createdAt: Date},
): Promise<void> {
  await database
    .insertInto('businesses')
    .values({id: businessId, ...fields})
    .execute();
}

export async function updateBusinessRow(
  {database, businessId}: BusinessScope,
  changes: Updateable<Tables['businesses']>,
): Promise<void> {
  await database
    .updateTable('businesses')
    .set({...changes, id: businessId})
    .where('id', '=', businessId)
    .execute();
}

/** Whether any amount has been stored in the business's currency. */
export async function hasStoredAmounts({
  database,
  businessId,
}: BusinessScope): Promise<boolean> {
  const row = await database
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', businessId)
    .where(({or, exists, selectFrom}) =>
      or([
        exists(
          selectFrom('priceTiers')
            .select('id')
            .where('businessId', '=', businessId),
        ),
        exists(
          selectFrom('items')
            .select('id')
            .where('businessId', '=', businessId)
            .where('depositAmount', '>', 0),
        ),
        exists(
          selectFrom('discounts')
            .select('id')
            .where('businessId', '=', businessId)
            .where(builder =>
              builder('type', '=', 'fixed').or('minSubtotal', '>', 0),
            ),
        ),
        exists(
          selectFrom('coupons')
            .select('id')
            .where('businessId', '=', businessId)
            .where('type', '=', 'fixed'),
        ),
        exists(
          selectFrom('orders')
            .select('id')
            .where('businessId', '=', businessId),
        ),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}
