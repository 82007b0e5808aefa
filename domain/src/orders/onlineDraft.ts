import {ApiError} from '../api/errors';
import type {OnlineOrderInput} from '../api/storefrontInputs';
import {groupBy, sumBy} from '../collections';
import {
  assertAffiliateActive,
  assertCouponRedeemable,
  getAffiliateTerms,
  getCouponTerms,
  selectAutomaticDiscount,
} from '../pricing/promotions';
import {calculateTotals, type PricingTerms} from '../pricing/totals';
import {calculateUnitPrice, hasPrice} from '../pricing/unitPrice';
import {calculateRentalDuration} from '../time/rentalPeriod';
import {markConfirmed} from './confirmation';
import type {OrderContext} from './context';
import {buildDraftOrder, type DraftSources} from './draft';
import {
  assertLinesWithinLimit,
  assertValidRentalPeriod,
  createOrderLine,
  type RentableItem,
  requireRentableItem,
  sumLines,
} from './lines';
import {appendCouponWarning, recordOnlinePayment} from './onlinePayment';
import {summarizeLines} from './presentation';
import type {OrderLine, OrderRecord} from './types';

/** A storefront's order with each SKU resolved to its item. */
export interface OnlineOrderRequest
  extends
    Omit<OnlineOrderInput, 'externalRef' | 'lines'>,
    Pick<OrderRecord, 'id' | 'externalRef' | 'customerId' | 'createdBy'> {
  lines: {item: RentableItem; qty: number; price?: number | null}[];
}

/** Lines with the same item become one, so their quantities count together. */
function createOnlineLines(
  request: OnlineOrderRequest,
  context: OrderContext,
): OrderLine[] {
  const duration = calculateRentalDuration(
    request.startAt,
    request.endAt,
    context.location.timezone,
  );
  return [...groupBy(request.lines, line => line.item)].map(([item, lines]) => {
    const qty = sumBy(lines, line => line.qty);
    const unitPrice = calculateUnitPrice(item.priceTiers, duration);
    return {
      ...createOrderLine({orderId: request.id, item, qty, duration}, context),
      price: sumBy(lines, line => line.price ?? unitPrice * line.qty),
    };
  });
}

/** A `discountTotal` that differs from the calculated one is attributed to the coupon, or else is a manual discount. */
function resolveOnlineTerms(
  {discountTotal = null}: OnlineOrderRequest,
  {discounts, coupon, affiliate}: DraftSources,
  subtotal: number,
  {location, now}: OrderContext,
): PricingTerms {
  const terms: PricingTerms = {
    taxRatePct: location.taxRatePct,
    pricesIncludeTax: location.pricesIncludeTax,
    automaticDiscount: selectAutomaticDiscount(discounts, subtotal, now),
    coupon: coupon ? getCouponTerms(coupon) : null,
    manualDiscount: null,
    affiliate: affiliate?.active ? getAffiliateTerms(affiliate) : null,
  };
  if (
    discountTotal === null ||
    discountTotal === calculateTotals(subtotal, terms).discountTotal
  ) {
    return terms;
  }
  const discount = {type: 'fixed', value: discountTotal} as const;
  return {
    ...terms,
    automaticDiscount: null,
    coupon: terms.coupon && {...terms.coupon, ...discount},
    manualDiscount: terms.coupon || discountTotal === 0 ? null : discount,
  };
}

function assertUnpaidOrderAllowed(
  request: OnlineOrderRequest,
  sources: DraftSources,
  {location, now}: OrderContext,
): void {
  if (!location.active) {
    throw new ApiError('conflict', `${location.name} takes no new orders.`, {
      field: 'locationId',
    });
  }
  for (const {itemId} of sources.items) {
    requireRentableItem(sources.items, itemId);
  }
  if (request.couponCode) {
    assertCouponRedeemable(sources.coupon, now);
  }
  if (request.affiliateCode) {
    assertAffiliateActive(sources.affiliate);
  }
}

/** Describes each condition that would have refused the order had it been unpaid. */
function listPaidOrderWarnings(
  {couponCode, affiliateCode}: OnlineOrderRequest,
  {items, coupon, affiliate}: DraftSources,
  lines: OrderLine[],
  {location}: OrderContext,
): string[] {
  const inactiveLines = lines.filter(line =>
    items.some(item => item.itemId === line.itemId && !item.active),
  );
  const unpricedLines = lines.filter(line => !hasPrice(line.priceTiers));
  return [
    !location.active && `${location.name} is closed.`,
    inactiveLines.length > 0 &&
      `No longer for rent: ${summarizeLines({lines: inactiveLines})}.`,
    unpricedLines.length > 0 &&
      `No price set: ${summarizeLines({lines: unpricedLines})}.`,
    couponCode && !coupon && `Coupon ${couponCode} is not recognized.`,
    affiliateCode &&
      !affiliate?.active &&
      `Affiliate code ${affiliateCode} is not recognized and earns no commission.`,
  ].filter(warning => typeof warning === 'string');
}

/** The storefront's amounts replace the calculated ones. Only malformed input refuses a paid order. */
export function createOnlineOrder(
  request: OnlineOrderRequest,
  sources: DraftSources,
  context: OrderContext,
): OrderRecord {
  const {id, externalRef, customerId, startAt, endAt, createdBy} = request;
  assertValidRentalPeriod(request);
  const lines = createOnlineLines(request, context);
  assertLinesWithinLimit(lines);
  const {subtotal} = sumLines(lines);
  const terms = resolveOnlineTerms(request, sources, subtotal, context);
  const fields = {id, externalRef, customerId, startAt, endAt, createdBy};
  const draft = {
    ...buildDraftOrder(
      {...fields, channel: 'online', lines, terms, notes: null},
      context,
    ),
    ...calculateTotals(subtotal, terms, request.tax ?? undefined),
  };
  if (request.payment) {
    const warnings = listPaidOrderWarnings(request, sources, lines, context);
    return recordOnlinePayment(
      appendCouponWarning({...draft, warnings}, sources.coupon, context.now),
      {...request.payment, isTaxReported: typeof request.tax === 'number'},
      context,
    );
  }
  assertUnpaidOrderAllowed(request, sources, context);
  return request.deferPayment ? markConfirmed(draft, context) : draft;
}
