import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {Coupon, PromotionListQuery} from '@dueback/domain/api/promotions';
import type {Insertable, Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import {
  escapeLikePattern,
  formatNullableInstant,
  parseNullableInstant,
} from '../../database/values';
import {rejectDuplicate} from '../../database/writes';

const DUPLICATE_CODE_MESSAGE = 'Another coupon already has this code.';

const CODE_ORDER = {
  ...NAME_ORDER,
  column: 'code',
  getValue: (row: {code: string}): string => row.code,
};

function mapCouponRow(row: Selectable<Tables['coupons']>): Coupon {
  return {
    ...row,
    expiresAt: formatNullableInstant(row.expiresAt),
    active: Boolean(row.active),
  };
}

function buildCouponRow(coupon: Coupon): Insertable<Tables['coupons']> {
  return {...coupon, expiresAt: parseNullableInstant(coupon.expiresAt)};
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
    .executeTakeFirst();
  return mapCouponRow(requireFound(row, 'Coupon'));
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

export async function selectCouponPage(
  {database, businessId}: BusinessScope,
  filter: PromotionListQuery,
): Promise<Page<Coupon>> {
  let query = database
    .selectFrom('coupons')
    .selectAll()
    .where('businessId', '=', businessId);
  if (filter.search) {
    query = query.where(
      'code',
      'like',
      `%${escapeLikePattern(filter.search)}%`,
    );
  }
  const page = await selectPage(query, filter, CODE_ORDER);
  return {...page, data: page.data.map(mapCouponRow)};
}

export async function insertCoupon(
  {database}: BusinessScope,
  coupon: Coupon,
): Promise<void> {
  const insert = database.insertInto('coupons').values(buildCouponRow(coupon));
  await rejectDuplicate(insert.execute(), 'code', DUPLICATE_CODE_MESSAGE);
}

/** Writes the use counts too, so the caller must hold the lock of `lockCoupon`. */
export async function updateCouponRow(
  {database, businessId}: BusinessScope,
  coupon: Coupon,
): Promise<void> {
  const update = database
    .updateTable('coupons')
    .set(buildCouponRow(coupon))
    .where('businessId', '=', businessId)
    .where('id', '=', coupon.id);
  await rejectDuplicate(update.execute(), 'code', DUPLICATE_CODE_MESSAGE);
}
