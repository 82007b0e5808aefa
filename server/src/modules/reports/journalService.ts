import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {
  JournalQuery,
  LedgerRow,
  TenderRow,
} from '@dueback/domain/api/reports';

import type {BusinessScope} from '../../context';
import {assertLocationsExist} from '../locations/locationService';
import {selectLedgerPage, selectTenderPage} from './journalRepository';
import {findPromotionNames} from './reportLookupRepository';

function assertLocationFilterExists(
  scope: BusinessScope,
  {locationId}: JournalQuery,
): Promise<void> {
  return assertLocationsExist(scope, locationId ? [locationId] : []);
}

export async function listLedgerEntries(
  scope: BusinessScope,
  query: JournalQuery,
): Promise<Page<LedgerRow>> {
  await assertLocationFilterExists(scope, query);
  return selectLedgerPage(scope, query);
}

export async function listTenderEntries(
  scope: BusinessScope,
  query: JournalQuery,
): Promise<Page<TenderRow>> {
  await assertLocationFilterExists(scope, query);
  return selectTenderPage(scope, query);
}

export async function listCommissionEntries(
  scope: BusinessScope,
  query: JournalQuery & {affiliateId: string},
): Promise<Page<LedgerRow>> {
  const [affiliate] = await findPromotionNames(scope, 'affiliate', [
    query.affiliateId,
  ]);
  requireFound(affiliate, 'Affiliate');
  await assertLocationFilterExists(scope, query);
  return selectLedgerPage(scope, query);
}
