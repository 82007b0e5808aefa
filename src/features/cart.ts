import type {CustomerContact} from '@dueback/domain/api/customers';
import type {
  AffiliateTerms,
  CouponTerms,
  DiscountValue,
} from '@dueback/domain/pricing/totals';
import type {RentalDuration} from '@dueback/domain/time/rentalPeriod';

/** A rental period as staff chose it, before the clock is applied. */
export interface PeriodSelection {
  /** Null for "now", which follows the clock until Checkout. */
  startAt: string | null;
  /** A duration after the start, or a fixed instant. */
  end: RentalDuration | string;
  /** Whether staff have accepted that `startAt` is in the past. */
  isPastStartConfirmed: boolean;
}

export interface CartLine {
  id: string;
  itemId: string;
  /** Identifies the line after its item has left the catalogue. */
  name: string;
  qty: number;
}

export interface Cart {
  periodSelection: PeriodSelection;
  lines: CartLine[];
  customer: CustomerContact | null;
  coupon: CouponTerms | null;
  affiliate: AffiliateTerms | null;
  manualDiscount: DiscountValue | null;
  notes: string | null;
  /** The draft last created from this cart. Its confirmation clears the cart. */
  draftOrderId: string | null;
}

export const EMPTY_CART: Cart = {
  periodSelection: {
    startAt: null,
    end: {days: 1, hours: 0},
    isPastStartConfirmed: false,
  },
  lines: [],
  customer: null,
  coupon: null,
  affiliate: null,
  manualDiscount: null,
  notes: null,
  draftOrderId: null,
};
