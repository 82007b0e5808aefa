import type {CashCount, CashMovement} from '@dueback/domain/api/cashDrawer';

import type {Table} from '../columns';

interface DrawerRecordColumns {
  businessId: string;
  userId: string;
  createdAt: Date;
}

export interface CashDrawerTables {
  cashCounts: Table<
    Omit<CashCount, 'difference'>,
    DrawerRecordColumns & {
      /** Ascending at one location, whatever the instances' clocks say. */
      sequence: number;
    }
  >;
  cashMovements: Table<
    CashMovement,
    DrawerRecordColumns & {cashCountId: string | null}
  >;
}
