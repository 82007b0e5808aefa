import type {Page} from '@dueback/domain/api/pagination';
import type {
  Affiliate,
  Coupon,
  CreateAffiliateInput,
  CreateCouponInput,
  CreateDiscountInput,
  Discount,
  UpdateAffiliateInput,
  UpdateCouponInput,
  UpdateDiscountInput,
  WithResults,
} from '@dueback/domain/api/promotions';

import {api} from './api';
import {createPagedQuery, type PageCursor} from './pagination';

const promotionsApi = api.injectEndpoints({
  endpoints: build => ({
    listDiscounts: build.infiniteQuery<
      Page<WithResults<Discount>>,
      {search: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/discounts', params})),
      providesTags: ['Discount'],
    }),
    createDiscount: build.mutation<Discount, CreateDiscountInput>({
      query: body => ({url: '/discounts', method: 'POST', body}),
      invalidatesTags: ['Discount'],
    }),
    updateDiscount: build.mutation<
      Discount,
      {id: string} & UpdateDiscountInput
    >({
      query: ({id, ...body}) => ({
        url: `/discounts/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Discount'],
    }),
    deleteDiscount: build.mutation<void, string>({
      query: id => ({url: `/discounts/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Discount'],
    }),
    listCoupons: build.infiniteQuery<
      Page<WithResults<Coupon>>,
      {search: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/coupons', params})),
      providesTags: ['Coupon'],
    }),
    createCoupon: build.mutation<Coupon, CreateCouponInput>({
      query: body => ({url: '/coupons', method: 'POST', body}),
      invalidatesTags: ['Coupon'],
    }),
    updateCoupon: build.mutation<Coupon, {id: string} & UpdateCouponInput>({
      query: ({id, ...body}) => ({
        url: `/coupons/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Coupon'],
    }),
    deleteCoupon: build.mutation<void, string>({
      query: id => ({url: `/coupons/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Coupon'],
    }),
    listAffiliates: build.infiniteQuery<
      Page<WithResults<Affiliate>>,
      {search: string},
      PageCursor
    >({
      ...createPagedQuery(params => ({url: '/affiliates', params})),
      providesTags: ['Affiliate'],
    }),
    createAffiliate: build.mutation<Affiliate, CreateAffiliateInput>({
      query: body => ({url: '/affiliates', method: 'POST', body}),
      invalidatesTags: ['Affiliate'],
    }),
    updateAffiliate: build.mutation<
      Affiliate,
      {id: string} & UpdateAffiliateInput
    >({
      query: ({id, ...body}) => ({
        url: `/affiliates/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Affiliate'],
    }),
    deleteAffiliate: build.mutation<void, string>({
      query: id => ({url: `/affiliates/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Affiliate'],
    }),
  }),
});

export const {
  useCreateAffiliateMutation,
  useCreateCouponMutation,
  useCreateDiscountMutation,
  useDeleteAffiliateMutation,
  useDeleteCouponMutation,
  useDeleteDiscountMutation,
  useListAffiliatesInfiniteQuery,
  useListCouponsInfiniteQuery,
  useListDiscountsInfiniteQuery,
  useUpdateAffiliateMutation,
  useUpdateCouponMutation,
  useUpdateDiscountMutation,
} = promotionsApi;
