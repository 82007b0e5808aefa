/** Request bodies of the routes that create or change an order. */
import {z} from 'zod';

import {MAX_CODE_LENGTH, MAX_ORDER_LINE_COUNT} from '../limits';
import {PAYMENT_METHODS, RETURN_CONDITIONS} from '../orders/types';
import {
  amountSchema,
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  minuteInstantSchema,
  notesSchema,
  positiveAmountSchema,
  promotionCodeSchema,
  quantitySchema,
  reasonSchema,
} from './fields';
import {discountValueSchema} from './promotions';

const optionalReasonSchema = createNullableTextSchema(reasonSchema).optional();
const optionalReferenceSchema = createNullableTextSchema(
  createTextSchema(MAX_CODE_LENGTH),
).optional();
const optionalPromotionCodeSchema =
  createNullableTextSchema(promotionCodeSchema).optional();

export function createLinesSchema<Line extends z.ZodType>(
  lineSchema: Line,
): z.ZodArray<Line> {
  return z
    .array(lineSchema)
    .min(1, 'Add at least one item')
    .max(
      MAX_ORDER_LINE_COUNT,
      `An order can have at most ${MAX_ORDER_LINE_COUNT} lines`,
    );
}

const lineRequestsSchema = createLinesSchema(
  z.strictObject({itemId: idSchema, qty: quantitySchema}),
);

const lineQuantitySchema = z.strictObject({
  orderLineId: idSchema,
  qty: quantitySchema,
});

export const createOrderSchema = z.strictObject({
  locationId: idSchema,
  startAt: minuteInstantSchema,
  endAt: minuteInstantSchema,
  lines: lineRequestsSchema,
  customerId: idSchema.nullish(),
  couponCode: optionalPromotionCodeSchema,
  affiliateCode: optionalPromotionCodeSchema,
  manualDiscount: discountValueSchema.nullish(),
  notes: notesSchema.optional(),
});

export const editOrderSchema = z.strictObject({
  version: z.int(),
  startAt: minuteInstantSchema.optional(),
  endAt: minuteInstantSchema.optional(),
  lines: lineRequestsSchema.optional(),
  customerId: idSchema.nullish(),
  /** For a draft whose coupon became unredeemable before payment. */
  removeCoupon: z.boolean().optional(),
});

export const orderNotesSchema = z.strictObject({notes: notesSchema});

export const confirmOrderSchema = z.strictObject({
  deferPayment: z.boolean().optional(),
});

export const createPaymentSchema = z.strictObject({
  orderId: idSchema,
  method: z.enum(PAYMENT_METHODS),
  amount: positiveAmountSchema,
  tenderedAmount: amountSchema.optional(),
});

export const completePaymentSchema = z.strictObject({
  approvalCode: optionalReferenceSchema,
});

export const checkinSchema = z.strictObject({
  lines: z
    .array(lineQuantitySchema.extend({condition: z.enum(RETURN_CONDITIONS)}))
    .min(1, 'Choose at least one item')
    .max(MAX_ORDER_LINE_COUNT * RETURN_CONDITIONS.length),
  returnedAt: instantSchema.optional(),
  lateFee: amountSchema.optional(),
  damageFee: amountSchema.optional(),
});

export const cancelOrderSchema = z.strictObject({
  reason: optionalReasonSchema,
  cancellationFee: amountSchema.optional(),
});

export const refundSchema = z
  .strictObject({
    reason: optionalReasonSchema,
    amount: positiveAmountSchema.optional(),
    lines: z
      .array(lineQuantitySchema)
      .min(1, 'Choose at least one item')
      .max(MAX_ORDER_LINE_COUNT)
      .optional(),
  })
  .refine(
    input => (input.amount === undefined) !== (input.lines === undefined),
    {
      path: ['amount'],
      error: 'Enter either an amount or lines',
    },
  );

export const repaymentSchema = z.strictObject({
  method: z.enum(['cash', 'external']),
  reference: optionalReferenceSchema,
});

export const swapSchema = lineQuantitySchema.extend({
  /** The item that the customer takes instead. */
  itemId: idSchema,
  /** The condition of the units that come back. */
  condition: z.enum(RETURN_CONDITIONS).default('ok'),
});

export const lowerDepositSchema = z.strictObject({
  deposit: amountSchema,
  reason: reasonSchema,
});

export const damageFeeSchema = z.strictObject({
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const writeOffSchema = z.strictObject({reason: reasonSchema});

export type LineQuantity = z.output<typeof lineQuantitySchema>;
export type CreateOrderInput = z.output<typeof createOrderSchema>;
export type EditOrderInput = z.output<typeof editOrderSchema>;
export type ConfirmOrderInput = z.output<typeof confirmOrderSchema>;
export type CreatePaymentInput = z.output<typeof createPaymentSchema>;
export type PaymentInput = Omit<CreatePaymentInput, 'orderId'>;
export type CompletePaymentInput = z.output<typeof completePaymentSchema>;
export type CheckinInput = z.output<typeof checkinSchema>;
export type CancelOrderInput = z.output<typeof cancelOrderSchema>;
export type RefundInput = z.output<typeof refundSchema>;
export type RepaymentInput = z.output<typeof repaymentSchema>;
export type SwapInput = z.output<typeof swapSchema>;
export type LowerDepositInput = z.output<typeof lowerDepositSchema>;
export type DamageFeeInput = z.output<typeof damageFeeSchema>;
export type WriteOffInput = z.output<typeof writeOffSchema>;
