import {presentOrder} from '@dueback/domain/orders/presentation';

import {createPage, HARBOR_LOCATION} from './fixtures';

/** `NOW` on the hour scale of the domain's order fixtures. */
export const NOW_HOURS = 14;

export const ORDER_CUSTOMER = {
  id: 'customer-1',
  name: 'Maya Chen',
  email: null,
  phone: '+1 (555) 010-0142',
};

/** Converts a record from the domain's order fixtures to the API's order #1042. */
export function createApiOrder(record, fields = {}) {
  const storedRecord = {
    ...record,
    number: '1042',
    version: 3,
    locationId: HARBOR_LOCATION.id,
    customerId: ORDER_CUSTOMER.id,
  };
  return {...presentOrder(storedRecord, ORDER_CUSTOMER, []), ...fields};
}

/** Returns the stub routes of a location whose only order is `order`. */
export function createOrderRoutes(order) {
  return {
    'GET /items': createPage([]),
    'GET /categories': createPage([]),
    'GET /orders': createPage([order]),
    'GET /orders/counts': {upcoming: 12, out: 31, overdue: 3},
    [`GET /orders/${order.id}`]: order,
  };
}
