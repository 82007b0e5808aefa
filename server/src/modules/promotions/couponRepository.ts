import type {Coupon} from '@dueback/domain/api/promotions';
import type {Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {formatNullableInstant} from '../../database/values';

function mapCouponRow(row: Selectable<Tables['coupons']>): Coupon {
  return {
    ...row,
    expiresAt: formatNullableInstant(row.expiresAt),
    active: Boolean(row.active),
  };
}

export async function findCouponByCode(
  {database, businessId}: BusinessScope,
  code: string,
): Promise<Coupon | undefined> {
  const row = await database
    .selectFrom('coupons')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('code', '=', code)
    .executeTakeFirst();
  return row && mapCouponRow(row);
}

export async function lockCoupon(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<Coupon> {
  const row = await database
    .selectFrom('coupons')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return mapCouponRow(row);
}

export async function updateCouponUseCounts(
  {database, businessId}: BusinessScope,
  id: string,
  counts: Pick<Coupon, 'usedCount' | 'pendingCount'>,
): Promise<void> {
  await database
    .updateTable('coupons')
    .set(counts)
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
}
