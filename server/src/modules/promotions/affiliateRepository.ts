import type {Affiliate} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';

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
  return row && {...row, active: Boolean(row.active)};
}
