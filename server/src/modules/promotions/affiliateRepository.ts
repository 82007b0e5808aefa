import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  Affiliate,
  PromotionListQuery,
} from '@dueback/domain/api/promotions';
import type {Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {escapeLikePattern} from '../../database/values';
import {rejectDuplicate} from '../../database/writes';

const DUPLICATE_CODE_MESSAGE = 'Another affiliate already has this code.';

function mapAffiliateRow(row: Selectable<Tables['affiliates']>): Affiliate {
  return {...row, active: Boolean(row.active)};
}

export async function findAffiliateByCode(
  {database, businessId}: BusinessScope,
  code: string,
): Promise<Affiliate | undefined> {
  const row = await database
    .selectFrom('affiliates')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('code', '=', code)
    .executeTakeFirst();
  return row && mapAffiliateRow(row);
}

export async function selectAffiliatePage(
  {database, businessId}: BusinessScope,
  filter: PromotionListQuery,
): Promise<Page<Affiliate>> {
  let query = database
    .selectFrom('affiliates')
    .selectAll()
    .where('businessId', '=', businessId);
  if (filter.search) {
    const pattern = `%${escapeLikePattern(filter.search)}%`;
    query = query.where(builder =>
      builder('name', 'like', pattern).or('code', 'like', pattern),
    );
  }
  const page = await selectPage(query, filter, NAME_ORDER);
  return {...page, data: page.data.map(mapAffiliateRow)};
}

export async function lockAffiliate(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<Affiliate> {
  const row = await database
    .selectFrom('affiliates')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return mapAffiliateRow(requireFound(row, 'Affiliate'));
}

export async function insertAffiliate(
  {database}: BusinessScope,
  affiliate: Affiliate,
): Promise<void> {
  const insert = database.insertInto('affiliates').values(affiliate);
  await rejectDuplicate(insert.execute(), 'code', DUPLICATE_CODE_MESSAGE);
}

export async function updateAffiliateRow(
  {database, businessId}: BusinessScope,
  affiliate: Affiliate,
): Promise<void> {
  const update = database
    .updateTable('affiliates')
    .set(affiliate)
    .where('businessId', '=', businessId)
    .where('id', '=', affiliate.id);
  await rejectDuplicate(update.execute(), 'code', DUPLICATE_CODE_MESSAGE);
}
