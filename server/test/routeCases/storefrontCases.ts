import {ITEM_QUERY} from './catalogueCases';
import {AVAILABILITY_QUERY} from './stockCases';

const ONLINE_ORDER = {externalRef: '$onlineOrder.externalRef'};
const PAYMENT = {amount: 2000, depositAmount: 5000, providerRef: 'pay-1'};
const CART = {
  locationId: '$location.id',
  startAt: '$period.startAt',
  endAt: '$period.endAt',
  lines: [{sku: '$item.sku', qty: 1}],
  couponCode: '$coupon.code',
  affiliateCode: '$affiliate.code',
};

export const STOREFRONT_CASES = {
  'GET /api-keys': {access: 'admin'},
  'POST /api-keys': {access: 'admin', body: {name: 'Web shop'}},
  'DELETE /api-keys/:id': {access: 'admin', params: {id: '$apiKey.id'}},
  'GET /rejected-online-orders': {access: 'admin'},
  'GET /storefront/locations': {access: 'storefront'},
  'GET /storefront/categories': {access: 'storefront'},
  'GET /storefront/items': {
    access: 'storefront',
    query: ITEM_QUERY,
    idsWithout404: ['query.categoryId'],
  },
  'GET /storefront/availability': {
    access: 'storefront',
    query: AVAILABILITY_QUERY,
  },
  'POST /storefront/quote': {
    access: 'storefront',
    body: CART,
    idsWithout404: ['body.locationId'],
  },
  'POST /online-orders': {
    access: 'storefront',
    idsWithout404: ['body.locationId'],
    body: {
      ...CART,
      externalRef: 'WEB-1',
      lines: [{sku: '$item.sku', qty: 1, price: 2000}],
      couponCode: 'SPRING',
      affiliateCode: 'HOTEL',
      customer: {
        name: 'Jordan Ellis',
        email: 'jordan@example.com',
        phone: '555 0142',
      },
      payment: PAYMENT,
    },
  },
  'GET /online-orders/:externalRef': {
    access: 'storefront',
    params: ONLINE_ORDER,
  },
  'POST /online-orders/:externalRef/payment': {
    access: 'storefront',
    params: ONLINE_ORDER,
    body: PAYMENT,
  },
  'POST /online-orders/:externalRef/cancel': {
    access: 'storefront',
    params: ONLINE_ORDER,
    body: {reason: 'Changed plans'},
  },
};
