import {calculateOrderBalance} from '../src/orders/balance';
import {checkInOrder} from '../src/orders/checkin';
import {createCounterOrder} from '../src/orders/draft';
import {editOrder} from '../src/orders/edit';
import {handOverOrder} from '../src/orders/handover';
import {takePayment} from '../src/orders/payments';
import {HOUR_MS} from '../src/time/constants';

export const PRICE_TIERS = {hour: 500, day: 2000, week: 10000};
export const ADMIN = {id: 'admin', displayName: 'Ada Admin', role: 'admin'};
export const RESTRICTED_STAFF = {
  id: 'staff',
  displayName: 'Sam Staff',
  role: 'staff',
  canDiscount: false,
  canRefund: false,
};

let idCount = 0;

/** Returns the instant `hours` after midnight UTC on 2027-06-12. */
export function getDate(hours) {
  return new Date(Date.UTC(2027, 5, 12) + Math.round(hours * HOUR_MS));
}

export function getInstant(hours) {
  return getDate(hours).toISOString();
}

export function createContext({hours = 0, location, ...fields} = {}) {
  return {
    now: getDate(hours),
    user: ADMIN,
    currency: 'USD',
    merchantAccountType: 'standalone',
    hasRentalTerms: false,
    createId: () => `id-${++idCount}`,
    location: {
      id: 'location',
      businessId: 'business',
      name: 'Harbor Street',
      timezone: 'UTC',
      taxRatePct: 0,
      pricesIncludeTax: false,
      cashAllowed: true,
      lateGraceMinutes: 15,
      readerId: 'reader',
      active: true,
      ...location,
    },
    ...fields,
  };
}

export function createItem(fields = {}) {
  return {
    itemId: 'bike',
    name: 'City bike',
    sku: 'BIKE',
    priceTiers: PRICE_TIERS,
    depositAmount: 0,
    bufferMinutes: 0,
    active: true,
    ...fields,
  };
}

export function createCoupon(fields = {}) {
  return {
    id: 'coupon',
    code: 'SAVE10',
    type: 'percent',
    value: 10,
    maxUses: null,
    usedCount: 0,
    pendingCount: 0,
    expiresAt: null,
    active: true,
    ...fields,
  };
}

/** By default one City bike for the day from hour 0, at 2000. */
export function createDraft({
  item,
  items = [createItem(item)],
  qty = 1,
  startHours = 0,
  endHours = startHours + 24,
  discounts = [],
  coupon,
  commissionPct,
  location,
  user = ADMIN,
  ...input
} = {}) {
  const affiliate = commissionPct && {
    id: 'affiliate',
    code: 'HOTEL',
    commissionPct,
    active: true,
  };
  return createCounterOrder(
    'order',
    {
      startAt: getInstant(startHours),
      endAt: getInstant(endHours),
      lines: items.map(({itemId}) => ({itemId, qty})),
      couponCode: coupon?.code,
      affiliateCode: affiliate?.code,
      ...input,
    },
    {items, discounts, coupon, affiliate},
    createContext({location, user}),
  );
}

export function payOrder(order, input = {}, context = createContext()) {
  return takePayment(
    order,
    {method: 'cash', amount: calculateOrderBalance(order).amountDue, ...input},
    context,
  );
}

export function createConfirmedOrder(options) {
  return payOrder(createDraft(options));
}

export function createOutOrder(options) {
  return handOverOrder(
    createConfirmedOrder(options),
    createContext({hours: options?.startHours}),
  );
}

/** Returns the input that checks in `qty` units of the first line, by default all that are out. */
export function buildCheckinInput(
  order,
  {qty, condition = 'ok', ...input} = {},
) {
  const [line] = order.lines;
  return {
    lines: [
      {
        orderLineId: line.id,
        qty: qty ?? line.qty - line.returnedQty,
        condition,
      },
    ],
    ...input,
  };
}

export function checkInAtHour(order, hours, input) {
  return checkInOrder(
    order,
    buildCheckinInput(order, input),
    createContext({hours}),
  );
}

export function applyEdit(order, {items = [], hours, ...input}) {
  return editOrder(
    order,
    {version: order.version, ...input},
    items,
    createContext({hours}),
  );
}

export function createReservation({startHours, endHours, ...fields}) {
  return {
    itemId: 'bike',
    orderId: 'other-order',
    state: 'booked',
    qty: 1,
    bufferMinutes: 0,
    startMs: getDate(startHours).getTime(),
    endMs: getDate(endHours).getTime(),
    ...fields,
  };
}
