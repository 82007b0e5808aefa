import type {LedgerEntry} from '@dueback/domain/orders/ledger';
import type {OrderChannel, Tender} from '@dueback/domain/orders/types';
import type {TotalsPeriod} from '@dueback/domain/reports/dateRanges';
import type {Dimension, Measures} from '@dueback/domain/reports/measures';

import type {PromotionIdColumns} from './orders';

export interface JournalColumns {
  id: string;
  businessId: string;
  businessDate: string;
  locationId: string;
  orderId: string;
  userId: string | null;
  createdAt: Date;
}

export interface LedgerTables {
  ledgerEntries: JournalColumns &
    PromotionIdColumns &
    LedgerEntry & {channel: OrderChannel};
  tenderEntries: JournalColumns &
    Pick<Tender, 'type' | 'processor' | 'tipAmount' | 'providerRef'> & {
      tenderId: string;
      /** Negative when money left the store. */
      amount: number;
      /** For cash, the drawer count that included this entry. */
      cashCountId: string | null;
    };
  /** Sums per day and per month, written in the same transaction as the journals. */
  reportTotals: Measures & {
    businessId: string;
    dimension: Dimension;
    period: TotalsPeriod;
    locationId: string;
    startDate: string;
    groupKey: string;
  };
}
