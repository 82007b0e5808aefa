import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {
  useDeleteAffiliateMutation,
  useDeleteCouponMutation,
  useDeleteDiscountMutation,
  useListAffiliatesInfiniteQuery,
  useListCouponsInfiniteQuery,
  useListDiscountsInfiniteQuery,
} from '../../services/promotionsApi';
import {AffiliateSheet} from './AffiliateSheet';
import {CouponSheet} from './CouponSheet';
import {DiscountSheet} from './DiscountSheet';
import {PromotionList} from './PromotionList';
import {
  summarizeAffiliate,
  summarizeCoupon,
  summarizeDiscount,
} from './promotionSummaries';

/** A hidden tab stays mounted, and every sale invalidates its results. */
function useQueryOptions(): {skip: boolean} {
  return {skip: !useIsFocused()};
}

export function DiscountsTab({search}: {search: string}): ReactElement {
  const query = useListDiscountsInfiniteQuery({search}, useQueryOptions());
  const [deleteDiscount] = useDeleteDiscountMutation();
  return (
    <PromotionList
      noun="discount"
      icon="pricetag-outline"
      costLabel="Discount given"
      emptyMessage="A discount applies by itself to every order that qualifies."
      search={search}
      query={query}
      summarizePromotion={summarizeDiscount}
      deletePromotion={deleteDiscount}
      PromotionSheet={DiscountSheet}
    />
  );
}

export function CouponsTab({search}: {search: string}): ReactElement {
  const query = useListCouponsInfiniteQuery({search}, useQueryOptions());
  const [deleteCoupon] = useDeleteCouponMutation();
  return (
    <PromotionList
      noun="coupon"
      icon="ticket-outline"
      costLabel="Discount given"
      emptyMessage="A coupon is a code that customers give at the counter or online."
      search={search}
      query={query}
      summarizePromotion={summarizeCoupon}
      deletePromotion={deleteCoupon}
      PromotionSheet={CouponSheet}
    />
  );
}

export function AffiliatesTab({search}: {search: string}): ReactElement {
  const query = useListAffiliatesInfiniteQuery({search}, useQueryOptions());
  const [deleteAffiliate] = useDeleteAffiliateMutation();
  return (
    <PromotionList
      noun="affiliate"
      icon="people-outline"
      costLabel="Commission"
      emptyMessage="An affiliate, such as a hotel, earns commission on the orders that carry its code."
      search={search}
      query={query}
      summarizePromotion={summarizeAffiliate}
      deletePromotion={deleteAffiliate}
      PromotionSheet={AffiliateSheet}
    />
  );
}
