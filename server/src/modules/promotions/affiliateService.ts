import type {Page} from '@dueback/domain/api/pagination';
import type {
  Affiliate,
  CreateAffiliateInput,
  PromotionListQuery,
  UpdateAffiliateInput,
  WithResults,
} from '@dueback/domain/api/promotions';

import type {BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {deleteOrDeactivate} from '../../database/writes';
import {
  insertAffiliate,
  lockAffiliate,
  selectAffiliatePage,
  updateAffiliateRow,
} from './affiliateRepository';
import {attachPromotionResults} from './promotionResults';

export async function listAffiliates(
  scope: BusinessScope,
  query: PromotionListQuery,
): Promise<Page<WithResults<Affiliate>>> {
  const page = await selectAffiliatePage(scope, query);
  return attachPromotionResults(scope, 'affiliate', page);
}

export async function createAffiliate(
  scope: BusinessScope,
  input: CreateAffiliateInput,
): Promise<Affiliate> {
  const affiliate = {id: createId(), businessId: scope.businessId, ...input};
  await insertAffiliate(scope, affiliate);
  return affiliate;
}

export function updateAffiliate(
  scope: BusinessScope,
  id: string,
  changes: UpdateAffiliateInput,
): Promise<Affiliate> {
  return runTransaction(scope, async transaction => {
    const affiliate = {...(await lockAffiliate(transaction, id)), ...changes};
    await updateAffiliateRow(transaction, affiliate);
    return affiliate;
  });
}

export function deleteAffiliate(
  scope: BusinessScope,
  id: string,
): Promise<void> {
  return runTransaction(scope, async transaction => {
    await lockAffiliate(transaction, id);
    await deleteOrDeactivate(transaction, 'affiliates', id);
  });
}
