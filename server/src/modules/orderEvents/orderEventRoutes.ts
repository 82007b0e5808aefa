import {
  orderEventQuerySchema,
  orderStreamQuerySchema,
} from '@dueback/domain/api/orderEvents';

import {defineRoute, type Route} from '../../http/route';
import {listOrderEvents, openOrderStream} from './orderEventService';

export const orderEventRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/orders/stream',
    access: 'staff',
    querySchema: orderStreamQuerySchema,
    handle: ({context, query, request, response}) =>
      openOrderStream(context, query, request, response),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/events',
    access: 'staff',
    querySchema: orderEventQuerySchema,
    handle: ({context, query}) => listOrderEvents(context, query),
  }),
];
