import {orderExportQuerySchema} from '@dueback/domain/api/imports';

import {defineRoute, type Route} from '../../http/route';
import {exportCustomers, exportItems, exportOrders} from './exportService';

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/exports/items.csv',
    access: 'admin',
    handle: ({context}) => exportItems(context),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/customers.csv',
    access: 'admin',
    handle: ({context}) => exportCustomers(context),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/orders.csv',
    access: 'admin',
    querySchema: orderExportQuerySchema,
    handle: ({context, query}) => exportOrders(context, query),
  }),
];
