import {
  createCustomerSchema,
  customerListQuerySchema,
  customerMatchQuerySchema,
  updateCustomerSchema,
} from '@dueback/domain/api/customers';
import {pageQuerySchema} from '@dueback/domain/api/pagination';

import {defineRoute, type Route} from '../../http/route';
import {eraseCustomer} from './customerErasureService';
import {getCustomerSummary, listCustomerOrders} from './customerHistoryService';
import {findCustomersByContact, selectCustomerPage} from './customerRepository';
import {
  createCustomer,
  requireCustomer,
  updateCustomer,
} from './customerService';

export const customerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/customers',
    access: 'staff',
    querySchema: customerListQuerySchema,
    handle: ({context, query}) => selectCustomerPage(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/matches',
    access: 'staff',
    querySchema: customerMatchQuerySchema,
    handle: async ({context, query}) => ({
      data: await findCustomersByContact(context, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/:id',
    access: 'staff',
    handle: ({context, id}) => requireCustomer(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/customers',
    access: 'staff',
    bodySchema: createCustomerSchema,
    successStatus: 201,
    handle: ({context, body}) => createCustomer(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/customers/:id',
    access: 'staff',
    bodySchema: updateCustomerSchema,
    handle: ({context, id, body}) => updateCustomer(context, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/:id/summary',
    access: 'staff',
    handle: ({context, id}) => getCustomerSummary(context, id),
  }),
  defineRoute({
    method: 'get',
    path: '/customers/:id/orders',
    access: 'staff',
    querySchema: pageQuerySchema,
    handle: ({context, id, query}) => listCustomerOrders(context, id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/customers/:id/erase',
    access: 'admin',
    handle: ({context, id}) => eraseCustomer(context, id),
  }),
];
