import {assertCanGiveDiscount} from '../access/permissions';
import {ApiError} from '../api/errors';
import type {CreateOrderInput} from '../api/orderInputs';
import type {Affiliate, Coupon, Discount} from '../api/promotions';
import {
  assertAffiliateActive,
  assertCouponRedeemable,
  getAffiliateTerms,
  getCouponTerms,
  selectAutomaticDiscount,
} from '../pricing/promotions';
import {calculateTotals, type PricingTerms} from '../pricing/totals';
import {calculateRentalDuration} from '../time/rentalPeriod';
import type {OrderContext, StaffOrderContext} from './context';
import {appendHistory} from './history';
import {
  assertLinesWithinLimit,
  assertValidRentalPeriod,
  createOrderLine,
  mergeLineRequests,
  type RentableItem,
  requireRentableItem,
  sumLines,
} from './lines';
import type {OrderRecord} from './types';

/** The stored data that an order's input refers to. A code that matched nothing is undefined. */
export interface DraftSources {
  items: readonly RentableItem[];
  discounts: readonly Discount[];
  coupon: Coupon | undefined;
  affiliate: Affiliate | undefined;
}

type DraftFields = Pick<
  OrderRecord,
  | 'id'
  | 'channel'
  | 'externalRef'
  | 'customerId'
  | 'startAt'
  | 'endAt'
  | 'lines'
  | 'terms'
  | 'notes'
  | 'createdBy'
>;

/** Builds the draft for either channel from its priced lines and terms. */
export function buildDraftOrder(
  fields: DraftFields,
  context: OrderContext,
): OrderRecord {
  const {subtotal, deposit} = sumLines(fields.lines);
  const draft: OrderRecord = {
    ...fields,
    ...calculateTotals(subtotal, fields.terms),
    businessId: context.location.businessId,
    locationId: context.location.id,
    number: '',
    version: 0,
    status: 'draft',
    deposit,
    depositReduction: 0,
    warnings: [],
    createdAt: context.now.toISOString(),
    updatedAt: context.now.toISOString(),
    confirmedAt: null,
    handedOverAt: null,
    closedAt: null,
    returns: [],
    adjustments: [],
    tenders: [],
    payments: [],
    history: [],
  };
  return appendHistory(draft, {type: 'created'}, context);
}

function resolveCounterTerms(
  input: CreateOrderInput,
  {discounts, coupon, affiliate}: DraftSources,
  subtotal: number,
  context: StaffOrderContext,
): PricingTerms {
  if (input.manualDiscount) {
    assertCanGiveDiscount(context.user);
  }
  if (input.couponCode) {
    assertCouponRedeemable(coupon, context.now);
  }
  if (input.affiliateCode) {
    assertAffiliateActive(affiliate);
  }
  return {
    taxRatePct: context.location.taxRatePct,
    pricesIncludeTax: context.location.pricesIncludeTax,
    automaticDiscount: selectAutomaticDiscount(
      discounts,
      subtotal,
      context.now,
    ),
    coupon: coupon ? getCouponTerms(coupon) : null,
    manualDiscount: input.manualDiscount ?? null,
    affiliate: affiliate ? getAffiliateTerms(affiliate) : null,
  };
}

export function createCounterOrder(
  orderId: string,
  input: CreateOrderInput,
  sources: DraftSources,
  context: StaffOrderContext,
): OrderRecord {
  const {location} = context;
  if (!location.active) {
    throw new ApiError(
      'conflict',
      `${location.name} is closed and takes no new orders.`,
    );
  }
  assertValidRentalPeriod(input);
  const duration = calculateRentalDuration(
    input.startAt,
    input.endAt,
    location.timezone,
  );
  const lines = mergeLineRequests(input.lines).map(({itemId, qty}) =>
    createOrderLine(
      {
        orderId,
        item: requireRentableItem(sources.items, itemId),
        qty,
        duration,
      },
      context,
    ),
  );
  assertLinesWithinLimit(lines);
  return buildDraftOrder(
    {
      id: orderId,
      channel: 'in_store',
      externalRef: null,
      customerId: input.customerId ?? null,
      startAt: input.startAt,
      endAt: input.endAt,
      lines,
      terms: resolveCounterTerms(
        input,
        sources,
        sumLines(lines).subtotal,
        context,
      ),
      notes: input.notes ?? null,
      createdBy: context.user.id,
    },
    context,
  );
}
