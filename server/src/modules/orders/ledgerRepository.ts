import type {OrderContext} from '@dueback/domain/orders/context';
import {
  deriveLedgerEntries,
  deriveTenderEntries,
  getLedgerUserId,
} from '@dueback/domain/orders/ledger';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {deriveTotalsChanges} from '@dueback/domain/reports/totalsChanges';
import {getBusinessDate} from '@dueback/domain/time/zones';
import type {Insertable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {addToTotals} from '../reports/totalsRepository';
import type {LocationTotalsChange} from '../reports/totalsRows';
import {getPromotionIds} from './orderRepository';

interface JournalRows {
  ledgerEntries: Insertable<Tables['ledgerEntries']>[];
  tenderEntries: Insertable<Tables['tenderEntries']>[];
  totalsChanges: LocationTotalsChange[];
}

export function buildJournalRows(
  previous: OrderRecord | null,
  current: OrderRecord,
  context: OrderContext,
): JournalRows {
  const journalColumns = {
    businessId: current.businessId,
    businessDate: getBusinessDate(context.now, context.location.timezone),
    locationId: current.locationId,
    orderId: current.id,
    createdAt: context.now,
  };
  return {
    ledgerEntries: deriveLedgerEntries(previous, current).map(entry => ({
      ...entry,
      ...journalColumns,
      ...getPromotionIds(current),
      id: context.createId(),
      channel: current.channel,
      userId: getLedgerUserId(current, entry, context),
    })),
    tenderEntries: deriveTenderEntries(previous, current).map(
      ({tender, amount, tipAmount}) => ({
        ...journalColumns,
        id: context.createId(),
        userId: tender.createdBy,
        tenderId: tender.id,
        type: tender.type,
        processor: tender.processor,
        amount,
        tipAmount,
        providerRef: tender.providerRef,
      }),
    ),
    totalsChanges: deriveTotalsChanges(previous, current, context).map(
      change => ({...change, locationId: current.locationId}),
    ),
  };
}

/** Call it in a transaction, so that the report totals always equal the journals. */
export async function insertJournalRows(
  transaction: BusinessScope,
  {ledgerEntries, tenderEntries, totalsChanges}: JournalRows,
): Promise<void> {
  const {database} = transaction;
  if (ledgerEntries.length > 0) {
    await database.insertInto('ledgerEntries').values(ledgerEntries).execute();
  }
  if (tenderEntries.length > 0) {
    await database.insertInto('tenderEntries').values(tenderEntries).execute();
  }
  await addToTotals(transaction, totalsChanges);
}
