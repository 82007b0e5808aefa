/** Responses to an API key. The server sends no field that is not listed here. */
import {z} from 'zod';

import {PAYMENT_METHODS, RETURN_CONDITIONS} from '../orders/types';
import {PRICE_UNITS} from '../pricing/unitPrice';

const instantSchema = z.string().meta({format: 'date-time'});

function createPageSchema(resourceSchema: z.ZodType): z.ZodType {
  return z.object({
    data: z.array(resourceSchema),
    nextCursor: z.string().nullable(),
  });
}

export const storefrontLocationPageSchema = createPageSchema(
  z.object({
    id: z.string(),
    name: z.string(),
    address: z.string().nullable(),
    timezone: z.string(),
    currency: z.string(),
    taxRatePct: z.number(),
    pricesIncludeTax: z.boolean(),
  }),
);

export const storefrontCategoryPageSchema = createPageSchema(
  z.object({id: z.string(), name: z.string(), sort: z.int()}),
);

export const storefrontItemPageSchema = createPageSchema(
  z.object({
    id: z.string(),
    categoryId: z.string(),
    name: z.string(),
    sku: z.string(),
    photoUrl: z
      .string()
      .nullable()
      .describe("Absolute, or relative to the API's address."),
    depositAmount: z.int(),
    priceTiers: z.array(
      z.object({
        locationId: z.string().nullable(),
        unit: z.enum(PRICE_UNITS),
        amount: z.int(),
      }),
    ),
    availableUnits: z.int().optional().describe('Present with a period.'),
    unitPrice: z
      .number()
      .nullish()
      .describe('Present with a period; null when the item has no price.'),
  }),
);

export const storefrontAvailabilitySchema = z.object({
  data: z.array(z.object({itemId: z.string(), availableUnits: z.int()})),
});

const lineFields = {
  itemId: z.string(),
  sku: z.string(),
  name: z.string(),
  qty: z.int(),
  price: z.int().describe('For all units, before discounts.'),
};

const totalFields = {
  subtotal: z.int(),
  discountTotal: z.int(),
  tax: z.int(),
  total: z.int().describe('Includes tax and excludes the deposit.'),
  deposit: z.int(),
};

export const quoteSchema = z.object({
  currency: z.string(),
  lines: z.array(z.object({...lineFields, availableUnits: z.int()})),
  ...totalFields,
  isAvailable: z.boolean().describe('Whether every line is in stock.'),
});

export const storefrontOrderSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  locationId: z.string(),
  number: z.string(),
  version: z.int(),
  channel: z.literal('online'),
  externalRef: z.string(),
  customerId: z.string().nullable(),
  status: z.enum(['draft', 'confirmed', 'out', 'returned', 'cancelled']),
  startAt: instantSchema,
  endAt: instantSchema,
  ...totalFields,
  couponId: z.string().nullable(),
  affiliateId: z.string().nullable(),
  commission: z.int(),
  balanceDue: z.int().describe('Negative when the customer is owed money.'),
  depositDue: z.int(),
  depositHeld: z.int(),
  amountDue: z.int().describe('The unpaid balance plus depositDue.'),
  refundDue: z.int().describe('Owed to the customer; no refund has started.'),
  refundPending: z.int().describe('Owed to the customer; a refund is pending.'),
  hasShortage: z.boolean(),
  shortages: z.array(z.object({itemId: z.string(), shortQty: z.int()})),
  warnings: z.array(z.string()),
  lines: z.array(
    z.object({
      id: z.string(),
      orderId: z.string(),
      ...lineFields,
      returnedQty: z.int(),
      condition: z.enum(RETURN_CONDITIONS).nullable(),
    }),
  ),
  adjustments: z.array(
    z.object({kind: z.string(), amount: z.int(), tax: z.int()}),
  ),
  payments: z.array(
    z.object({
      id: z.string(),
      orderId: z.string(),
      method: z.enum(PAYMENT_METHODS),
      kind: z.string(),
      amount: z.int(),
      status: z.enum(['pending', 'succeeded', 'failed']),
      providerRef: z.string().nullable(),
      createdAt: instantSchema,
    }),
  ),
  history: z.array(z.object({type: z.string(), createdAt: instantSchema})),
  createdBy: z.string().describe('The id of the API key.'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Quote = z.output<typeof quoteSchema>;
export type StorefrontOrder = z.output<typeof storefrontOrderSchema>;

export type StorefrontRequestType = 'order' | 'payment' | 'cancellation';

/** A row of `GET /rejected-online-orders`, which an Admin reads. */
export interface RejectedOnlineOrder {
  requestType: StorefrontRequestType;
  /** Empty when the request had no valid one. */
  externalRef: string;
  reason: string;
  /** Whether the request said that the customer had paid. */
  isPaid: boolean;
  rejectedAt: string;
}
