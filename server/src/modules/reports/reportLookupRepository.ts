/** The records that name the groups of a report. */
import type {Location} from '@dueback/domain/api/locations';

import type {BusinessScope} from '../../context';

export type ReportLocation = Pick<Location, 'id' | 'name' | 'timezone'>;

interface NamedRecord {
  id: string;
  name: string;
}

export interface ReportItem extends NamedRecord {
  sku: string;
  active: boolean;
  categoryId: string;
  categoryName: string;
}

export function listReportLocations({
  database,
  businessId,
}: BusinessScope): Promise<ReportLocation[]> {
  return database
    .selectFrom('locations')
    .select(['id', 'name', 'timezone'])
    .where('businessId', '=', businessId)
    .orderBy('name')
    .execute();
}

export function listUserNames({
  database,
  businessId,
}: BusinessScope): Promise<NamedRecord[]> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName as name'])
    .where('businessId', '=', businessId)
    .orderBy('displayName')
    .execute();
}

/** A coupon's name is its code. */
export async function findPromotionNames(
  {database, businessId}: BusinessScope,
  kind: 'coupon' | 'affiliate',
  ids: readonly string[],
): Promise<(NamedRecord & {code: string})[]> {
  if (ids.length === 0) {
    return [];
  }
  return database
    .selectFrom(kind === 'coupon' ? 'coupons' : 'affiliates')
    .select(['id', 'code', kind === 'coupon' ? 'code as name' : 'name'])
    .where('businessId', '=', businessId)
    .where('id', 'in', ids)
    .orderBy('code')
    .execute();
}

export async function listReportItems({
  database,
  businessId,
}: BusinessScope): Promise<ReportItem[]> {
  const rows = await database
    .selectFrom('items')
    .innerJoin('categories', 'categories.id', 'items.categoryId')
    .select([
      'items.id',
      'items.name',
      'items.sku',
      'items.active',
      'items.categoryId',
      'categories.name as categoryName',
    ])
    .where('items.businessId', '=', businessId)
    .orderBy('items.name')
    .execute();
  return rows.map(row => ({...row, active: Boolean(row.active)}));
}
