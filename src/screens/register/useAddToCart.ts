import type {Item} from '@dueback/domain/api/catalogue';
import {MAX_ORDER_LINE_COUNT, MAX_QUANTITY} from '@dueback/domain/limits';
import {hasPrice, resolvePriceTiers} from '@dueback/domain/pricing/unitPrice';
import {useCallback} from 'react';

import {useToast} from '../../context/ToastContext';
import type {CartLine} from '../../features/cart';
import {useCartActions} from './cartHooks';
import {getAvailableUnits} from './useAvailableUnits';
import type {RegisterData} from './useRegisterData';

function getAddError(
  item: Item,
  lines: CartLine[],
  locationId: string,
  availableUnits = MAX_QUANTITY,
): string | null {
  const qty = lines.find(({itemId}) => itemId === item.id)?.qty ?? 0;
  if (!hasPrice(resolvePriceTiers(item.priceTiers, locationId))) {
    return `No price set for ${item.name}.`;
  }
  if (qty >= availableUnits) {
    return `${item.name}: 0 available for these dates.`;
  }
  if (qty === 0 && lines.length >= MAX_ORDER_LINE_COUNT) {
    return `A cart holds at most ${MAX_ORDER_LINE_COUNT} different items.`;
  }
  return null;
}

/**
 * Returns a function that adds one unit, or shows why not and returns false.
 * While the count is unknown it adds the unit, and the cart flags it later.
 */
export function useAddToCart({
  location,
  availability: {unitsByItem},
}: RegisterData): (item: Item) => boolean {
  const toast = useToast();
  const cartActions = useCartActions();
  return useCallback(
    item => {
      const errorMessage = getAddError(
        item,
        cartActions.getCart().lines,
        location.id,
        getAvailableUnits(unitsByItem, item.id),
      );
      if (errorMessage) {
        toast.showError(errorMessage);
        return false;
      }
      cartActions.addUnit(item);
      return true;
    },
    [cartActions, location.id, toast, unitsByItem],
  );
}
