import {z} from 'zod';

import {
  amountSchema,
  idSchema,
  notesSchema,
  positiveAmountSchema,
  reasonSchema,
} from './fields';
import {pageQuerySchema} from './pagination';

const CASH_MOVEMENT_TYPES = ['paid_in', 'paid_out'] as const;
export type CashMovementType = (typeof CASH_MOVEMENT_TYPES)[number];

export const cashCountListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
});

export const createCashMovementSchema = z.strictObject({
  locationId: idSchema,
  type: z.enum(CASH_MOVEMENT_TYPES),
  amount: positiveAmountSchema,
  reason: reasonSchema,
});

export const createCashCountSchema = z
  .strictObject({
    locationId: idSchema,
    /** The drawer's `lastCount` when counting began, so that two tablets cannot close it twice. */
    previousCountId: idSchema.nullable(),
    /** The expected cash that the user saw. The count is refused if it has changed. */
    expectedAmount: z.int().optional(),
    countedAmount: amountSchema,
    floatAmount: amountSchema,
    notes: notesSchema.default(null),
  })
  .refine(count => count.floatAmount <= count.countedAmount, {
    path: ['floatAmount'],
    message: 'The float cannot be more than the counted cash',
  });

export type CashCountListQuery = z.output<typeof cashCountListQuerySchema>;
export type CreateCashMovementInput = z.output<typeof createCashMovementSchema>;
export type CreateCashCountInput = z.output<typeof createCashCountSchema>;

/** Cash put into or taken out of the drawer outside an order. */
export interface CashMovement extends CreateCashMovementInput {
  id: string;
  userName: string;
  createdAt: string;
}

/** The cash flow between two counts. No amount is negative. */
export interface CashFlow {
  openingFloat: number;
  /** Cash payments, deposits included. */
  receivedAmount: number;
  /** Cash refunds, returned deposits and voided payments. */
  refundedAmount: number;
  paidInAmount: number;
  paidOutAmount: number;
}

export interface CashCount extends CashFlow {
  id: string;
  locationId: string;
  expectedAmount: number;
  countedAmount: number;
  /** Negative when cash is missing. */
  difference: number;
  /** Left in the drawer: the next `openingFloat`. */
  floatAmount: number;
  notes: string | null;
  userName: string;
  createdAt: string;
}

/** The response of `GET /cash-counts/{id}`. */
export interface CashCountDetail extends CashCount {
  movements: CashMovement[];
}

/** The response of `GET /cash-drawer`: everything since the last count. */
export interface CashDrawer extends CashFlow {
  locationId: string;
  expectedAmount: number;
  movements: CashMovement[];
  lastCount: CashCount | null;
}
