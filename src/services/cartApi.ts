import type {AffiliateLookup, CouponLookup} from '@dueback/domain/api/cart';
import type {Discount} from '@dueback/domain/api/promotions';
import type {AffiliateTerms, CouponTerms} from '@dueback/domain/pricing/totals';

import {api} from './api';

/** The lookups are mutations, so that no cached answer accepts a code that is no longer redeemable. */
export const cartApi = api.injectEndpoints({
  endpoints: build => ({
    listCartDiscounts: build.query<{data: Discount[]}, void>({
      query: () => ({url: '/cart/discounts'}),
      providesTags: ['Discount'],
    }),
    lookUpCoupon: build.mutation<CouponTerms, CouponLookup>({
      query: params => ({url: '/cart/coupon', params}),
    }),
    lookUpAffiliate: build.mutation<AffiliateTerms, AffiliateLookup>({
      query: params => ({url: '/cart/affiliate', params}),
    }),
  }),
});

export const {
  useListCartDiscountsQuery,
  useLookUpCouponMutation,
  useLookUpAffiliateMutation,
} = cartApi;
