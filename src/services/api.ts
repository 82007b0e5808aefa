import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

const MAX_CACHE_AGE_ON_MOUNT_SECONDS = 15;

export const TAG_TYPES = [
  'Affiliate',
  'Agreement',
  'ApiKey',
  'Availability',
  'CashDrawer',
  'Category',
  'Coupon',
  'Customer',
  'Discount',
  'Downtime',
  'Invitation',
  'Item',
  'Location',
  'MerchantAccount',
  'Order',
  'Profile',
  'Reader',
  'Receipt',
  'RejectedOnlineOrder',
  'Report',
  'Shortage',
  'Today',
  'Transfer',
  'User',
] as const;

/** What a change to an order or to stock can make stale. */
export const ORDER_CHANGE_TAGS = [
  'Affiliate',
  'Availability',
  'CashDrawer',
  'Coupon',
  'Customer',
  'Discount',
  'Downtime',
  'Order',
  'Receipt',
  'Report',
  'Shortage',
  'Today',
] as const;

/** Each resource injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_ON_MOUNT_SECONDS,
  endpoints: () => ({}),
});
