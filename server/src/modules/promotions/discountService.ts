import type {Page} from '@dueback/domain/api/pagination';
import {
  type CreateDiscountInput,
  createDiscountSchema,
  type Discount,
  type PromotionListQuery,
  type UpdateDiscountInput,
  type WithResults,
} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {deleteOrDeactivate} from '../../database/writes';
import {
  insertDiscount,
  lockDiscount,
  selectDiscountPage,
  updateDiscountRow,
} from './discountRepository';
import {mergeChanges} from './mergeChanges';
import {attachPromotionResults} from './promotionResults';

export async function listDiscounts(
  scope: BusinessScope,
  query: PromotionListQuery,
): Promise<Page<WithResults<Discount>>> {
  const page = await selectDiscountPage(scope, query);
  return attachPromotionResults(scope, 'discount', page);
}

export async function createDiscount(
  scope: BusinessScope,
  input: CreateDiscountInput,
): Promise<Discount> {
  const discount = {id: createId(), businessId: scope.businessId, ...input};
  await insertDiscount(scope, discount);
  return discount;
}

export function updateDiscount(
  scope: BusinessScope,
  id: string,
  changes: UpdateDiscountInput,
): Promise<Discount> {
  return runTransaction(scope, async transaction => {
    const discount = mergeChanges(
      createDiscountSchema,
      await lockDiscount(transaction, id),
      changes,
    );
    await updateDiscountRow(transaction, discount);
    return discount;
  });
}

export function deleteDiscount(
  scope: BusinessScope,
  id: string,
): Promise<void> {
  return runTransaction(scope, async transaction => {
    await lockDiscount(transaction, id);
    await deleteOrDeactivate(transaction, 'discounts', id);
  });
}
