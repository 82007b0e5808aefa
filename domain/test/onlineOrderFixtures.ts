import {createOnlineOrder} from '../src/orders/onlineDraft';
import {recordOnlinePayment} from '../src/orders/onlinePayment';
import {createContext, createItem, getInstant} from './orderFixtures';

export const STOREFRONT_CONTEXT = createContext({user: null});

/** By default one unpaid City bike for the day from hour 0, at 2000. */
export function createStorefrontOrder({
  item: itemFields,
  lines = [{qty: 1}],
  discounts = [],
  coupon,
  affiliate,
  location,
  ...fields
} = {}) {
  const item = createItem(itemFields);
  return createOnlineOrder(
    {
      id: 'order',
      externalRef: 'WEB-1',
      customerId: null,
      createdBy: 'api-key',
      startAt: getInstant(0),
      endAt: getInstant(24),
      lines: lines.map(line => ({...line, item})),
      couponCode: coupon?.code,
      affiliateCode: affiliate?.code,
      ...fields,
    },
    {items: [item], discounts, coupon, affiliate},
    createContext({user: null, location}),
  );
}

export function payOnline(order, payment) {
  return recordOnlinePayment(order, payment, STOREFRONT_CONTEXT);
}
