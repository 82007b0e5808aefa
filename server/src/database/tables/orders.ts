import type {OrderEvent} from '@dueback/domain/api/orders';
import type {OrderBalance} from '@dueback/domain/orders/balance';
import type {ListGroup} from '@dueback/domain/orders/listing';
import type {
  Adjustment,
  HistoryEntry,
  OrderLine,
  OrderRecord,
  PaymentRecord,
  Tender,
  UnitReturn,
} from '@dueback/domain/orders/types';

import type {BooleanColumn, Table} from '../columns';

export type OrderArrayName =
  'lines' | 'returns' | 'adjustments' | 'tenders' | 'payments' | 'history';

export interface OrderChildColumns {
  businessId: string;
  orderId: string;
  rowIndex: number;
}

export interface PromotionIdColumns {
  discountId: string | null;
  couponId: string | null;
  affiliateId: string | null;
}

/** Recalculated whenever an order is stored, so that a list needs no other table. */
interface DerivedOrderColumns extends OrderBalance, PromotionIdColumns {
  listGroup: ListGroup;
  listAt: Date;
  lineSummary: string;
  isUnsettled: BooleanColumn;
}

export interface OrderTables {
  orders: Table<
    Omit<OrderRecord, OrderArrayName | 'terms' | 'warnings'>,
    DerivedOrderColumns & {
      number: number;
      termsJson: string;
      warningsJson: string;
      startAt: Date;
      endAt: Date;
      createdAt: Date;
      updatedAt: Date;
      confirmedAt: Date | null;
      handedOverAt: Date | null;
      closedAt: Date | null;
    }
  >;
  orderLines: Table<
    Omit<OrderLine, 'priceTiers'>,
    OrderChildColumns & {priceTiersJson: string}
  >;
  unitReturns: Table<UnitReturn, OrderChildColumns & {returnedAt: Date}>;
  adjustments: Table<Adjustment, OrderChildColumns & {createdAt: Date}>;
  tenders: Table<
    Omit<Tender, 'receiptLines'>,
    OrderChildColumns & {
      receiptLinesJson: string;
      isOutcomeUnknown: BooleanColumn;
      createdAt: Date;
      settledAt: Date | null;
    }
  >;
  payments: Table<PaymentRecord, OrderChildColumns & {createdAt: Date}>;
  orderHistory: Table<HistoryEntry, OrderChildColumns & {createdAt: Date}>;
  orderEvents: Table<
    OrderEvent,
    {
      businessId: string;
      locationId: string;
      orderId: string | null;
      type: OrderEvent['type'] | 'stock_changed';
      createdAt: Date;
    }
  >;
}
