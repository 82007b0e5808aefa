import {
  createAffiliateSchema,
  createDiscountSchema,
  newCouponSchema,
  promotionListQuerySchema,
  updateAffiliateSchema,
  updateCouponSchema,
  updateDiscountSchema,
} from '@dueback/domain/api/promotions';

import {defineRoute, type Route} from '../../http/route';
import {
  createAffiliate,
  deleteAffiliate,
  listAffiliates,
  updateAffiliate,
} from './affiliateService';
import {
  createCoupon,
  deleteCoupon,
  listCoupons,
  updateCoupon,
} from './couponService';
import {
  createDiscount,
  deleteDiscount,
  listDiscounts,
  updateDiscount,
} from './discountService';

export const promotionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/discounts',
    access: 'admin',
    querySchema: promotionListQuerySchema,
    handle: ({context, query}) => listDiscounts(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/discounts',
    access: 'admin',
    bodySchema: createDiscountSchema,
    successStatus: 201,
    handle: ({context, body}) => createDiscount(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/discounts/:id',
    access: 'admin',
    bodySchema: updateDiscountSchema,
    handle: ({context, id, body}) => updateDiscount(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/discounts/:id',
    access: 'admin',
    handle: ({context, id}) => deleteDiscount(context, id),
  }),
  defineRoute({
    method: 'get',
    path: '/coupons',
    access: 'admin',
    querySchema: promotionListQuerySchema,
    handle: ({context, query}) => listCoupons(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/coupons',
    access: 'admin',
    bodySchema: newCouponSchema,
    successStatus: 201,
    handle: ({context, body}) => createCoupon(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/coupons/:id',
    access: 'admin',
    bodySchema: updateCouponSchema,
    handle: ({context, id, body}) => updateCoupon(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/coupons/:id',
    access: 'admin',
    handle: ({context, id}) => deleteCoupon(context, id),
  }),
  defineRoute({
    method: 'get',
    path: '/affiliates',
    access: 'admin',
    querySchema: promotionListQuerySchema,
    handle: ({context, query}) => listAffiliates(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/affiliates',
    access: 'admin',
    bodySchema: createAffiliateSchema,
    successStatus: 201,
    handle: ({context, body}) => createAffiliate(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/affiliates/:id',
    access: 'admin',
    bodySchema: updateAffiliateSchema,
    handle: ({context, id, body}) => updateAffiliate(context, id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/affiliates/:id',
    access: 'admin',
    handle: ({context, id}) => deleteAffiliate(context, id),
  }),
];
