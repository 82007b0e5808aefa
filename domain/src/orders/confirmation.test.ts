import {expect, it} from 'vitest';

import {
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  payOrder,
} from '../../test/orderFixtures';
import {cancelOrder} from './cancellation';
import {confirmOrder, getCouponUse} from './confirmation';

it('confirms a fully discounted order without a payment', () => {
  const draft = createDraft({
    coupon: createCoupon({type: 'fixed', value: 5000}),
  });

  expect(confirmOrder(draft, {}, createContext())).toMatchObject({
    status: 'confirmed',
    total: 0,
    payments: [],
  });
});

it('refuses while money is due', () => {
  expect(() => confirmOrder(createDraft(), {}, createContext())).toThrow(
    'Collect $20.00 first.',
  );
});

it('defers the payment of a known customer', () => {
  const order = confirmOrder(
    createDraft({customerId: 'customer'}),
    {deferPayment: true},
    createContext(),
  );

  expect(order.status).toBe('confirmed');
});

it('refuses to defer a payment without a customer', () => {
  expect(() =>
    confirmOrder(createDraft(), {deferPayment: true}, createContext()),
  ).toThrow('Add a customer');
});

it('reserves a coupon use during a card payment', () => {
  expect(
    getCouponUse(
      payOrder(createDraft({coupon: createCoupon()}), {method: 'card'}),
    ),
  ).toBe('pending');
});

it('keeps the coupon use after a cancellation', () => {
  const order = cancelOrder(
    createConfirmedOrder({coupon: createCoupon()}),
    {},
    createContext(),
  );

  expect(getCouponUse(order)).toBe('used');
});
