import {
  affiliateLookupSchema,
  couponLookupSchema,
} from '@dueback/domain/api/cart';

import {defineRoute, type Route} from '../../http/route';
import {listCartDiscounts, lookUpAffiliate, lookUpCoupon} from './cartService';

export const cartRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cart/discounts',
    access: 'staff',
    handle: ({context}) => listCartDiscounts(context),
  }),
  defineRoute({
    method: 'get',
    path: '/cart/coupon',
    access: 'staff',
    querySchema: couponLookupSchema,
    handle: ({context, query}) => lookUpCoupon(context, query.couponCode),
  }),
  defineRoute({
    method: 'get',
    path: '/cart/affiliate',
    access: 'staff',
    querySchema: affiliateLookupSchema,
    handle: ({context, query}) => lookUpAffiliate(context, query.affiliateCode),
  }),
];
