import {
  createCategorySchema,
  setCategoryOrderSchema,
  updateCategorySchema,
} from '@dueback/domain/api/catalogue';
import {pageQuerySchema} from '@dueback/domain/api/pagination';

import {defineRoute, type Route} from '../../http/route';
import {selectCategoryPage, updateCategoryOrder} from './categoryRepository';
import {
  createCategory,
  deleteCategory,
  updateCategory,
} from './categoryService';

export const categoryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/categories',
    access: 'staff',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => selectCategoryPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/categories',
    access: 'admin',
    bodySchema: createCategorySchema,
    successStatus: 201,
    handle: ({context, body}) => createCategory(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/categories/order',
    access: 'admin',
    bodySchema: setCategoryOrderSchema,
    handle: ({context, body}) => updateCategoryOrder(context, body.categoryIds),
  }),
  defineRoute({
    method: 'patch',
    path: '/categories/:id',
    access: 'admin',
    bodySchema: updateCategorySchema,
    handle: ({context, id, body}) => updateCategory(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/categories/:id',
    access: 'admin',
    handle: ({context, id}) => deleteCategory(context, id),
  }),
];
