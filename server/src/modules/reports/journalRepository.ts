import type {Page} from '@dueback/domain/api/pagination';
import type {
  JournalQuery,
  JournalRow,
  LedgerRow,
  TenderRow,
} from '@dueback/domain/api/reports';
import {type SelectQueryBuilder, sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';
import type {JournalColumns} from '../../database/tables/ledger';

type EntryQuery<Fields> = SelectQueryBuilder<
  Tables & {entries: JournalColumns},
  'entries',
  Fields
>;

/** Adds the columns and the filter that both journals share. Left joins keep the journal's primary key as the scan order. */
function selectJournalPage<Fields>(
  entryQuery: EntryQuery<Fields>,
  businessId: string,
  {from, to, locationId, ...pageQuery}: JournalQuery,
): Promise<Page<JournalRow & Fields>> {
  let query = entryQuery
    .leftJoin('orders', 'orders.id', 'entries.orderId')
    .leftJoin('locations', 'locations.id', 'entries.locationId')
    .leftJoin('users', 'users.id', 'entries.userId')
    .select([
      'entries.id',
      'entries.businessDate',
      'entries.createdAt',
      'entries.orderId',
      sql<string>`cast(orders.number as char)`.as('orderNumber'),
      'orders.externalRef',
      'locations.name as locationName',
      'locations.timezone',
      'users.displayName as userName',
    ])
    .where('entries.businessId', '=', businessId)
    .where(({between}) => between('entries.businessDate', from, to))
    .$castTo<JournalRow & Fields>();
  if (locationId) {
    query = query.where('entries.locationId', '=', locationId);
  }
  return selectPage(query, pageQuery, {
    column: 'entries.businessDate',
    columnType: 'instant',
    idColumn: 'entries.id',
    direction: 'asc',
    getValue: row => new Date(row.businessDate),
  });
}

export function selectLedgerPage(
  {database, businessId}: BusinessScope,
  {affiliateId, ...journalQuery}: JournalQuery & {affiliateId?: string},
): Promise<Page<LedgerRow>> {
  let query = database
    .selectFrom('ledgerEntries as entries')
    .leftJoin('coupons', 'coupons.id', 'entries.couponId')
    .leftJoin('affiliates', 'affiliates.id', 'entries.affiliateId')
    .select([
      'entries.kind',
      'entries.channel',
      'entries.netSales',
      'entries.tax',
      'entries.commission',
      'entries.discountTotal',
      'entries.manualDiscountAmount',
      'entries.waivedAmount',
      'coupons.code as couponCode',
      'affiliates.code as affiliateCode',
    ]);
  if (affiliateId) {
    query = query.where('entries.affiliateId', '=', affiliateId);
  }
  return selectJournalPage(query, businessId, journalQuery);
}

export function selectTenderPage(
  {database, businessId}: BusinessScope,
  journalQuery: JournalQuery,
): Promise<Page<TenderRow>> {
  const query = database
    .selectFrom('tenderEntries as entries')
    .select([
      'entries.type',
      'entries.processor',
      'entries.amount',
      'entries.tipAmount',
      'entries.providerRef',
    ]);
  return selectJournalPage(query, businessId, journalQuery);
}
