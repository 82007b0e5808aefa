import {
  createStockedItemSchema,
  itemListQuerySchema,
  setPriceTiersSchema,
  updateItemSchema,
} from '@dueback/domain/api/catalogue';

import {defineRoute, type Route} from '../../http/route';
import {createStockedItem} from './createStockedItem';
import {
  deleteItem,
  listItems,
  requireItem,
  setPriceTiers,
  updateItem,
} from './itemService';

export const itemRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/items',
    access: 'staff',
    querySchema: itemListQuerySchema,
    handle: ({context, query}) => listItems(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/items/:id',
    access: 'admin',
    handle: ({context, id}) => requireItem(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/items',
    access: 'admin',
    bodySchema: createStockedItemSchema,
    successStatus: 201,
    handle: ({context, body}) => createStockedItem(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/items/:id',
    access: 'admin',
    bodySchema: updateItemSchema,
    handle: ({context, id, body}) => updateItem(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/items/:id',
    access: 'admin',
    handle: ({context, id}) => deleteItem(context, id),
  }),
  defineRoute({
    method: 'put',
    path: '/items/:id/price-tiers',
    access: 'admin',
    bodySchema: setPriceTiersSchema,
    handle: ({context, id, body}) =>
      setPriceTiers(context, id, body.priceTiers),
  }),
];
