import type {LedgerEntry} from '@dueback/domain/orders/ledger';
import type {OrderChannel, Tender} from '@dueback/domain/orders/types';

import type {PromotionIdColumns} from './orders';

interface JournalColumns {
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
}
