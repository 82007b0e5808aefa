import {sumBy} from '@dueback/domain/collections';
import {sumLines} from '@dueback/domain/orders/lines';
import {selectAutomaticDiscount} from '@dueback/domain/pricing/promotions';
import {
  calculateTotals,
  type PricingTerms,
  type Totals,
} from '@dueback/domain/pricing/totals';
import {
  calculateUnitPrice,
  describeUnitPrice,
  hasPrice,
  resolvePriceTiers,
} from '@dueback/domain/pricing/unitPrice';

import type {CartLine} from '../../features/cart';
import {selectCachedDiscounts} from '../../features/catalogueSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {useCart} from './cartHooks';
import {getAvailableUnits} from './useAvailableUnits';
import type {RegisterData} from './useRegisterData';

export interface QuotedLine extends CartLine {
  /** For all units, before discounts. */
  price: number;
  /** The tiers that are billed, such as "1 week + 1 day". */
  priceDescription: string;
  depositAmount: number;
  /** Undefined while the count is unknown. */
  availableUnits: number | undefined;
  /** Why the line cannot be rented as it is. */
  errorMessage: string | null;
}

export interface CartQuote {
  lines: QuotedLine[];
  unitCount: number;
  terms: PricingTerms;
  totals: Totals & {deposit: number};
  amountDue: number;
}

function quoteLine(
  line: CartLine,
  {itemsById, location, duration, availability}: RegisterData,
): QuotedLine {
  const item = itemsById?.get(line.itemId);
  const priceTiers = resolvePriceTiers(item?.priceTiers ?? [], location.id);
  const availableUnits = getAvailableUnits(
    availability.unitsByItem,
    line.itemId,
  );

  function getLineError(): string | null {
    if (!item) {
      return itemsById ? 'No longer for rent' : null;
    }
    if (!hasPrice(priceTiers)) {
      return 'No price set';
    }
    if (availableUnits === 0) {
      return 'None available for these dates';
    }
    return line.qty > (availableUnits ?? Infinity)
      ? `Only ${availableUnits} available for these dates`
      : null;
  }

  return {
    ...line,
    name: item?.name ?? line.name,
    price: calculateUnitPrice(priceTiers, duration) * line.qty,
    priceDescription: describeUnitPrice(priceTiers, duration),
    depositAmount: item?.depositAmount ?? 0,
    availableUnits,
    errorMessage: getLineError(),
  };
}

/** Prices the cart on the device, with the rules that the server applies to its draft. */
export function useCartQuote(data: RegisterData): CartQuote {
  const cart = useCart();
  const discounts = useAppSelector(selectCachedDiscounts);
  const lines = cart.lines.map(line => quoteLine(line, data));
  const {subtotal, deposit} = sumLines(lines);
  const terms: PricingTerms = {
    taxRatePct: data.location.taxRatePct,
    pricesIncludeTax: data.location.pricesIncludeTax,
    automaticDiscount: selectAutomaticDiscount(discounts, subtotal, data.now),
    coupon: cart.coupon,
    manualDiscount: cart.manualDiscount,
    affiliate: cart.affiliate,
  };
  const totals = {...calculateTotals(subtotal, terms), deposit};
  return {
    lines,
    unitCount: sumBy(lines, line => line.qty),
    terms,
    totals,
    amountDue: totals.total + deposit,
  };
}
