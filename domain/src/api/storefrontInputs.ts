/** Requests that a storefront sends. The descriptions appear in the OpenAPI document. */
import {z} from 'zod';

import {MAX_EMAIL_LENGTH, MAX_NAME_LENGTH} from '../limits';
import {itemListQuerySchema, skuSchema} from './catalogue';
import {
  amountSchema,
  createNullableTextSchema,
  createTextSchema,
  nameSchema,
  quantitySchema,
} from './fields';
import {
  cancelOrderSchema,
  createLinesSchema,
  createOrderSchema,
} from './orderInputs';

export const externalRefSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1, "Send the storefront's own order id")
  .describe("The storefront's order id. Case-sensitive.");

export const externalRefParamsSchema = z.object({
  externalRef: externalRefSchema,
});

export const storefrontItemQuerySchema = itemListQuerySchema.pick({
  locationId: true,
  from: true,
  to: true,
  categoryId: true,
  search: true,
  limit: true,
  cursor: true,
});

const skuLineSchema = z.strictObject({sku: skuSchema, qty: quantitySchema});

export const quoteRequestSchema = createOrderSchema
  .pick({
    locationId: true,
    startAt: true,
    endAt: true,
    couponCode: true,
    affiliateCode: true,
  })
  .extend({lines: createLinesSchema(skuLineSchema)});

export const onlinePaymentSchema = z.strictObject({
  amount: amountSchema.describe('What was paid, without the deposit.'),
  depositAmount: amountSchema.nullish(),
  providerRef: createNullableTextSchema(createTextSchema(MAX_NAME_LENGTH))
    .optional()
    .describe("The payment provider's id, which identifies a repeat."),
});

/** `resolveOnlineCustomer` checks the format, because it depends on whether the order is paid. */
const contactTextSchema = createNullableTextSchema(
  createTextSchema(MAX_EMAIL_LENGTH),
).default(null);

export const onlineOrderSchema = quoteRequestSchema.extend({
  externalRef: externalRefSchema,
  lines: createLinesSchema(
    skuLineSchema.extend({
      price: amountSchema
        .nullish()
        .describe('The line total before discounts. Calculated if omitted.'),
    }),
  ),
  customer: z
    .strictObject({
      name: nameSchema,
      email: contactTextSchema,
      phone: contactTextSchema,
    })
    .nullish(),
  discountTotal: amountSchema.nullish().describe('Calculated if omitted.'),
  tax: amountSchema.nullish().describe('Calculated if omitted.'),
  payment: onlinePaymentSchema.nullish().describe('Present when paid.'),
  deferPayment: z
    .boolean()
    .nullish()
    .describe('Confirms an unpaid order, to be paid at pickup.'),
});

export const onlineCancellationSchema = cancelOrderSchema.pick({reason: true});

export type QuoteInput = z.output<typeof quoteRequestSchema>;
export type OnlinePaymentInput = z.output<typeof onlinePaymentSchema>;
export type OnlineOrderInput = z.output<typeof onlineOrderSchema>;
export type OnlineCancellationInput = z.output<typeof onlineCancellationSchema>;
