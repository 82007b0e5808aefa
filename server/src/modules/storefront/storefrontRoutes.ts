import {availabilityQuerySchema} from '@dueback/domain/api/catalogue';
import {pageQuerySchema} from '@dueback/domain/api/pagination';
import {
  quoteSchema,
  storefrontAvailabilitySchema,
  storefrontCategoryPageSchema,
  storefrontItemPageSchema,
  storefrontLocationPageSchema,
  storefrontOrderSchema,
} from '@dueback/domain/api/storefront';
import {
  externalRefParamsSchema,
  onlineCancellationSchema,
  onlineOrderSchema,
  onlinePaymentSchema,
  quoteRequestSchema,
  storefrontItemQuerySchema,
} from '@dueback/domain/api/storefrontInputs';

import {defineRoute, type Route} from '../../http/route';
import {selectCategoryPage} from '../categories/categoryRepository';
import {listItems} from '../items/itemService';
import {listAvailability} from '../stock/availabilityService';
import {
  getOnlineOrder,
  importOnlineCancellation,
  importOnlineOrder,
  importOnlinePayment,
} from './onlineOrderService';
import {listRejections, recordRejection} from './rejectionService';
import {calculateQuote, listStorefrontLocations} from './storefrontService';

export const storefrontRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/storefront/locations',
    access: 'storefront',
    summary: 'List locations',
    querySchema: pageQuerySchema,
    responseSchema: storefrontLocationPageSchema,
    handle: ({context, query}) => listStorefrontLocations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/storefront/categories',
    access: 'storefront',
    summary: 'List categories',
    querySchema: pageQuerySchema,
    responseSchema: storefrontCategoryPageSchema,
    handle: ({context, query}) => selectCategoryPage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/storefront/items',
    access: 'storefront',
    summary: 'List items',
    querySchema: storefrontItemQuerySchema,
    responseSchema: storefrontItemPageSchema,
    handle: ({context, query}) =>
      listItems(context, {...query, includeInactive: false}),
  }),
  defineRoute({
    method: 'get',
    path: '/storefront/availability',
    access: 'storefront',
    summary: 'Get availability',
    querySchema: availabilityQuerySchema,
    responseSchema: storefrontAvailabilitySchema,
    handle: ({context, query}) => listAvailability(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/storefront/quote',
    access: 'storefront',
    summary: 'Calculate quote',
    bodySchema: quoteRequestSchema,
    responseSchema: quoteSchema,
    handle: ({context, body}) => calculateQuote(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/online-orders',
    access: 'storefront',
    summary: 'Create order',
    bodySchema: onlineOrderSchema,
    responseSchema: storefrontOrderSchema,
    successStatus: 201,
    async handle({context, body, response}) {
      const {order, isRepeat} = await importOnlineOrder(context, body);
      if (isRepeat) {
        response.status(200);
      }
      return order;
    },
    onRefused: refusal => recordRejection('order', refusal),
  }),
  defineRoute({
    method: 'get',
    path: '/online-orders/:externalRef',
    access: 'storefront',
    summary: 'Get order',
    paramsSchema: externalRefParamsSchema,
    responseSchema: storefrontOrderSchema,
    handle: ({context, params}) => getOnlineOrder(context, params.externalRef),
  }),
  defineRoute({
    method: 'post',
    path: '/online-orders/:externalRef/payment',
    access: 'storefront',
    summary: 'Record payment',
    paramsSchema: externalRefParamsSchema,
    bodySchema: onlinePaymentSchema,
    responseSchema: storefrontOrderSchema,
    handle: ({context, params, body}) =>
      importOnlinePayment(context, params.externalRef, body),
    onRefused: refusal => recordRejection('payment', refusal),
  }),
  defineRoute({
    method: 'post',
    path: '/online-orders/:externalRef/cancel',
    access: 'storefront',
    summary: 'Cancel order',
    paramsSchema: externalRefParamsSchema,
    bodySchema: onlineCancellationSchema,
    responseSchema: storefrontOrderSchema,
    handle: ({context, params, body}) =>
      importOnlineCancellation(context, params.externalRef, body),
    onRefused: refusal => recordRejection('cancellation', refusal),
  }),
  defineRoute({
    method: 'get',
    path: '/rejected-online-orders',
    access: 'admin',
    handle: ({context}) => listRejections(context),
  }),
];
