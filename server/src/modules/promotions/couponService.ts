import type {Page} from '@dueback/domain/api/pagination';
import {
  type Coupon,
  createCouponSchema,
  type NewCouponInput,
  type PromotionListQuery,
  type UpdateCouponInput,
  type WithResults,
} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {deleteOrDeactivate} from '../../database/writes';
import {
  insertCoupon,
  lockCoupon,
  selectCouponPage,
  updateCouponRow,
} from './couponRepository';
import {mergeChanges} from './mergeChanges';
import {attachPromotionResults} from './promotionResults';

export async function listCoupons(
  scope: BusinessScope,
  query: PromotionListQuery,
): Promise<Page<WithResults<Coupon>>> {
  const page = await selectCouponPage(scope, query);
  return attachPromotionResults(scope, 'coupon', page);
}

export async function createCoupon(
  scope: BusinessScope,
  input: NewCouponInput,
): Promise<Coupon> {
  const coupon = {
    id: createId(),
    businessId: scope.businessId,
    ...input,
    usedCount: input.usedCount ?? 0,
    pendingCount: 0,
  };
  await insertCoupon(scope, coupon);
  return coupon;
}

export function updateCoupon(
  scope: BusinessScope,
  id: string,
  changes: UpdateCouponInput,
): Promise<Coupon> {
  return runTransaction(scope, async transaction => {
    const coupon = mergeChanges(
      createCouponSchema,
      await lockCoupon(transaction, id),
      changes,
    );
    await updateCouponRow(transaction, coupon);
    return coupon;
  });
}

export function deleteCoupon(scope: BusinessScope, id: string): Promise<void> {
  return runTransaction(scope, async transaction => {
    await lockCoupon(transaction, id);
    await deleteOrDeactivate(transaction, 'coupons', id);
  });
}
