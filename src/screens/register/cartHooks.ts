import type {Item} from '@dueback/domain/api/catalogue';
import type {CustomerContact} from '@dueback/domain/api/customers';
import {useMemo} from 'react';
import {v4 as createRandomUuid} from 'uuid';

import type {Cart} from '../../features/cart';
import {
  cartChanged,
  cartCleared,
  quantityChanged,
  selectCart,
  unitAdded,
} from '../../features/cartSlice';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useAppSelector, useAppStore} from '../../hooks/storeHooks';

interface CartActions {
  getCart(): Cart;
  addUnit(item: Pick<Item, 'id' | 'name'>): void;
  setQuantity(lineId: string, qty: number): void;
  setCustomer(customer: CustomerContact): void;
  updateCart(changes: Partial<Cart>): void;
  clearCart(): void;
}

export function useCart(): Cart {
  const locationId = useActiveLocation().id;
  return useAppSelector(state => selectCart(state, locationId));
}

/** Acts on the active location's cart without re-rendering the caller when it changes. */
export function useCartActions(): CartActions {
  const {dispatch, getState} = useAppStore();
  const locationId = useActiveLocation().id;
  return useMemo(
    () => ({
      getCart: () => selectCart(getState(), locationId),
      addUnit: ({id: itemId, name}) =>
        dispatch(
          unitAdded({locationId, line: {id: createRandomUuid(), itemId, name}}),
        ),
      setQuantity: (lineId, qty) =>
        dispatch(quantityChanged({locationId, lineId, qty})),
      setCustomer: ({id, name, email, phone}) =>
        dispatch(
          cartChanged({
            locationId,
            changes: {customer: {id, name, email, phone}},
          }),
        ),
      updateCart: changes => dispatch(cartChanged({locationId, changes})),
      clearCart: () => dispatch(cartCleared({locationId})),
    }),
    [dispatch, getState, locationId],
  );
}
