import type {OrderContext} from '@dueback/domain/orders/context';
import {
  deriveLedgerEntries,
  deriveTenderEntries,
} from '@dueback/domain/orders/ledger';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {getBusinessDate} from '@dueback/domain/time/zones';
import type {Insertable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';
import {getPromotionIds} from './orderRepository';

interface JournalRows {
  ledgerEntries: Insertable<Tables['ledgerEntries']>[];
  tenderEntries: Insertable<Tables['tenderEntries']>[];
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
  // A sale belongs to whoever priced it, even when the reader or a colleague confirms it.
  const sellerId = current.channel === 'in_store' ? current.createdBy : null;
  return {
    ledgerEntries: deriveLedgerEntries(previous, current).map(entry => ({
      ...entry,
      ...journalColumns,
      ...getPromotionIds(current),
      id: context.createId(),
      channel: current.channel,
      userId: entry.kind === 'sale' ? sellerId : (context.user?.id ?? null),
    })),
    tenderEntries: deriveTenderEntries(previous, current).map(
      ({tender, amount}) => ({
        ...journalColumns,
        id: context.createId(),
        userId: tender.createdBy,
        tenderId: tender.id,
        type: tender.type,
        processor: tender.processor,
        amount,
        tipAmount: tender.tipAmount,
        providerRef: tender.providerRef,
      }),
    ),
  };
}

export async function insertJournalRows(
  {database}: BusinessScope,
  {ledgerEntries, tenderEntries}: JournalRows,
): Promise<void> {
  if (ledgerEntries.length > 0) {
    await database.insertInto('ledgerEntries').values(ledgerEntries).execute();
  }
  if (tenderEntries.length > 0) {
    await database.insertInto('tenderEntries').values(tenderEntries).execute();
  }
}
