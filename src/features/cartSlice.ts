import type {Order} from '@dueback/domain/api/orders';
import {
  createSlice,
  isFulfilled,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {type Cart, type CartLine, EMPTY_CART} from './cart';

interface CartState {
  cartsByLocation: Record<string, Cart>;
  /** The order of the open Checkout screen, so that a restart returns to it. */
  openCheckoutOrderId: string | null;
}

type CartAction<Payload = unknown> = PayloadAction<
  {locationId: string} & Payload
>;

const initialState: CartState = {
  cartsByLocation: {},
  openCheckoutOrderId: null,
};

function getOrCreateCart(state: CartState, locationId: string): Cart {
  return (state.cartsByLocation[locationId] ??= {...EMPTY_CART, lines: []});
}

/** Matches the response of any query or mutation that returns a confirmed order. */
function isConfirmedOrderResponse(
  action: UnknownAction,
): action is UnknownAction & {payload: Order} {
  return (
    isFulfilled(action) &&
    Boolean((action.payload as Partial<Order> | null)?.confirmedAt)
  );
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    unitAdded(state, {payload}: CartAction<{line: Omit<CartLine, 'qty'>}>) {
      const {lines} = getOrCreateCart(state, payload.locationId);
      const line = lines.find(({itemId}) => itemId === payload.line.itemId);
      if (line) {
        line.qty += 1;
      } else {
        lines.push({...payload.line, qty: 1});
      }
    },
    quantityChanged(
      state,
      {payload}: CartAction<{lineId: string; qty: number}>,
    ) {
      const cart = getOrCreateCart(state, payload.locationId);
      cart.lines = cart.lines
        .map(line =>
          line.id === payload.lineId ? {...line, qty: payload.qty} : line,
        )
        .filter(line => line.qty > 0);
    },
    cartChanged(state, {payload}: CartAction<{changes: Partial<Cart>}>) {
      Object.assign(
        getOrCreateCart(state, payload.locationId),
        payload.changes,
      );
    },
    cartCleared(state, {payload}: CartAction) {
      delete state.cartsByLocation[payload.locationId];
    },
    checkoutOpened(state, {payload}: PayloadAction<{orderId: string}>) {
      state.openCheckoutOrderId = payload.orderId;
    },
    checkoutClosed(state) {
      state.openCheckoutOrderId = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isConfirmedOrderResponse, (state, {payload: order}) => {
      if (state.cartsByLocation[order.locationId]?.draftOrderId === order.id) {
        delete state.cartsByLocation[order.locationId];
      }
    }),
  selectors: {
    selectCart: (state, locationId: string) =>
      state.cartsByLocation[locationId] ?? EMPTY_CART,
    selectCartQuantity: (state, locationId: string, itemId: string) =>
      state.cartsByLocation[locationId]?.lines.find(
        line => line.itemId === itemId,
      )?.qty ?? 0,
    selectOpenCheckoutOrderId: state => state.openCheckoutOrderId,
  },
});

export const {
  unitAdded,
  quantityChanged,
  cartChanged,
  cartCleared,
  checkoutOpened,
  checkoutClosed,
} = cartSlice.actions;

export const {selectCart, selectCartQuantity, selectOpenCheckoutOrderId} =
  cartSlice.selectors;
