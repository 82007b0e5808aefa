import {z} from 'zod';

import type {ItemShortage} from '../availability/shortage';
import type {OrderBalance} from '../orders/balance';
import {ORDER_TABS} from '../orders/listing';
import type {OrderRecord, PaymentRecord} from '../orders/types';
import type {CustomerContact} from './customers';
import {idSchema, searchSchema} from './fields';
import {pageQuerySchema} from './pagination';

/** Besides the tabs: `returnable` is every order that is out, `unsettled` has money owed either way. */
const ORDER_STATUS_FILTERS = [
  ...ORDER_TABS,
  'returnable',
  'unsettled',
] as const;
export type OrderStatusFilter = (typeof ORDER_STATUS_FILTERS)[number];

export const locationQuerySchema = z.object({locationId: idSchema});

export const orderListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  statusFilter: z.enum(ORDER_STATUS_FILTERS).optional(),
  /** An order number, an `externalRef`, or a customer's name, e-mail address or phone number. */
  search: searchSchema.optional(),
  /** Only orders that have units of this item booked or out. */
  itemId: idSchema.optional(),
});

export type OrderListQuery = z.output<typeof orderListQuerySchema>;

/** The response of `GET /orders/counts`. */
export interface OrderCounts {
  upcoming: number;
  out: number;
  overdue: number;
}

export interface Payment extends PaymentRecord {
  providerRef: string | null;
  failureReason: string | null;
}

/** A row of `GET /orders`. */
export interface OrderSummary
  extends
    OrderBalance,
    Pick<
      OrderRecord,
      | 'id'
      | 'businessId'
      | 'locationId'
      | 'number'
      | 'version'
      | 'channel'
      | 'externalRef'
      | 'customerId'
      | 'status'
      | 'startAt'
      | 'endAt'
      | 'subtotal'
      | 'discountTotal'
      | 'tax'
      | 'deposit'
      | 'total'
      | 'commission'
      | 'createdBy'
      | 'createdAt'
      | 'updatedAt'
    > {
  couponId: string | null;
  affiliateId: string | null;
  customer: CustomerContact | null;
  lineSummary: string;
  hasShortage: boolean;
}

export interface Order extends OrderRecord, OrderSummary {
  payments: Payment[];
  shortages: ItemShortage[];
}

/** The data of an event on `GET /orders/stream`. */
export interface OrderEvent {
  orderId: string;
  /** Ascending at one location. A gap is a change in stock. */
  sequence: number;
  type: 'online_order_created' | 'order_changed';
}
