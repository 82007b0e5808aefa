import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  Discount,
  PromotionListQuery,
} from '@dueback/domain/api/promotions';
import type {Insertable, Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {
  escapeLikePattern,
  formatNullableInstant,
  parseNullableInstant,
} from '../../database/values';

function mapDiscountRow(row: Selectable<Tables['discounts']>): Discount {
  return {
    ...row,
    startsAt: formatNullableInstant(row.startsAt),
    endsAt: formatNullableInstant(row.endsAt),
    active: Boolean(row.active),
  };
}

function buildDiscountRow(discount: Discount): Insertable<Tables['discounts']> {
  return {
    ...discount,
    startsAt: parseNullableInstant(discount.startsAt),
    endsAt: parseNullableInstant(discount.endsAt),
  };
}

export async function findActiveDiscounts({
  database,
  businessId,
}: BusinessScope): Promise<Discount[]> {
  const rows = await database
    .selectFrom('discounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('active', '=', 1)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(mapDiscountRow);
}

export async function selectDiscountPage(
  {database, businessId}: BusinessScope,
  filter: PromotionListQuery,
): Promise<Page<Discount>> {
  let query = database
    .selectFrom('discounts')
    .selectAll()
    .where('businessId', '=', businessId);
  if (filter.search) {
    query = query.where(
      'name',
      'like',
      `%${escapeLikePattern(filter.search)}%`,
    );
  }
  const page = await selectPage(query, filter, NAME_ORDER);
  return {...page, data: page.data.map(mapDiscountRow)};
}

export async function lockDiscount(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<Discount> {
  const row = await database
    .selectFrom('discounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return mapDiscountRow(requireFound(row, 'Discount'));
}

export async function insertDiscount(
  {database}: BusinessScope,
  discount: Discount,
): Promise<void> {
  await database
    .insertInto('discounts')
    .values(buildDiscountRow(discount))
    .execute();
}

export async function updateDiscountRow(
  {database, businessId}: BusinessScope,
  discount: Discount,
): Promise<void> {
  await database
    .updateTable('discounts')
    .set(buildDiscountRow(discount))
    .where('businessId', '=', businessId)
    .where('id', '=', discount.id)
    .execute();
}
