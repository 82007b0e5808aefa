import type {Item} from '@dueback/domain/api/catalogue';
import type {Order} from '@dueback/domain/api/orders';
import {confirmOrder} from '@dueback/domain/orders/confirmation';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';

import type {StaffContext} from '../../server/src/context';
import {authenticateApiKey} from '../../server/src/modules/apiKeys/apiKeyService';
import {
  changeOrder,
  createOrder,
} from '../../server/src/modules/orders/orderService';
import {listAvailability} from '../../server/src/modules/stock/availabilityService';
import {importOnlineOrder} from '../../server/src/modules/storefront/onlineOrderService';
import {calculateQuote} from '../../server/src/modules/storefront/storefrontService';
import type {RentalPlan} from './rentalPlans';
import {requireItemBySku, type SeedContext} from './seedContext';
import {collectAmountDue} from './seedPayments';

/** Leaves one unit unreserved, so that a late or damaged return rarely blocks a later handover. */
const MIN_AVAILABLE_UNITS = 3;

export interface RentalContext extends SeedContext {
  /** The user who performs every step of the rental. */
  staffContext: StaffContext;
  locationId: string;
  plan: RentalPlan;
}

interface Cart
  extends RentalPeriod, Pick<RentalPlan, 'couponCode' | 'affiliateCode'> {
  locationId: string;
  lines: {itemId: string; sku: string; qty: number}[];
}

/** Picks up to three available items of one category. */
async function pickItems({
  admin,
  items,
  random,
  locationId,
  plan,
}: RentalContext): Promise<Item[]> {
  const {data} = await listAvailability(admin, {
    locationId,
    from: plan.startAt.toISOString(),
    to: plan.endAt.toISOString(),
  });
  const availableItems = items.filter(item =>
    data.some(
      ({itemId, availableUnits}) =>
        itemId === item.id && availableUnits >= MIN_AVAILABLE_UNITS,
    ),
  );
  const {categoryId} = random.pickElement(availableItems);
  const categoryItems = availableItems.filter(
    item => item.categoryId === categoryId,
  );
  const pickedItems = Array.from({length: random.pickInteger(1, 3)}, () =>
    random.pickElement(categoryItems),
  );
  return [...new Set(pickedItems)];
}

async function buildCart(rental: RentalContext): Promise<Cart> {
  const {locationId, plan, random} = rental;
  const items = plan.sku
    ? [requireItemBySku(rental, plan.sku)]
    : await pickItems(rental);
  return {
    locationId,
    startAt: plan.startAt.toISOString(),
    endAt: plan.endAt.toISOString(),
    couponCode: plan.couponCode,
    affiliateCode: plan.affiliateCode,
    lines: items.map(({id, sku}) => ({
      itemId: id,
      sku,
      qty: plan.sku ? 1 : random.pickInteger(1, 2),
    })),
  };
}

async function bookAtCounter(
  {staffContext, customers, plan, random}: RentalContext,
  cart: Cart,
): Promise<Order> {
  const isAnonymousWalkIn =
    plan.bookedAt === plan.startAt && random.pickBoolean(25);
  const draft = await createOrder(staffContext, {
    ...cart,
    manualDiscount: plan.manualDiscount,
    notes: plan.notes,
    customerId: isAnonymousWalkIn ? null : random.pickElement(customers).id,
  });
  const deferPayment = plan.bookingType === 'pay_at_pickup';
  if (deferPayment || draft.amountDue === 0) {
    return changeOrder(staffContext, draft.id, (order, context) =>
      confirmOrder(order, {deferPayment}, context),
    );
  }
  return collectAmountDue(random, staffContext, draft);
}

async function bookOnline(rental: RentalContext, cart: Cart): Promise<Order> {
  const {admin, apiKey, customers, plan, random} = rental;
  const storefront = await authenticateApiKey(admin, apiKey);
  const {total} = await calculateQuote(storefront, cart);
  const providerRef = `PAY-${random.pickInteger(10_000_000, 99_999_999)}`;
  const {name, email, phone} = random.pickElement(customers);
  const {order} = await importOnlineOrder(storefront, {
    ...cart,
    externalRef: rental.createExternalRef(),
    customer: {name, email, phone},
    payment:
      plan.bookingType === 'paid_online' ? {amount: total, providerRef} : null,
  });
  return order;
}

export async function bookRental(rental: RentalContext): Promise<Order> {
  const {bookingType} = rental.plan;
  const cart = await buildCart(rental);
  return bookingType === 'paid_online' || bookingType === 'unpaid_online'
    ? bookOnline(rental, cart)
    : bookAtCounter(rental, cart);
}
