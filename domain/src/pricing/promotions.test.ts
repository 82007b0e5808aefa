import {expect, it} from 'vitest';

import {createCoupon, getDate, getInstant} from '../../test/orderFixtures';
import {assertCouponRedeemable, selectAutomaticDiscount} from './promotions';

const createDiscount = fields => ({
  id: 'ten-percent',
  type: 'percent',
  value: 10,
  minSubtotal: 0,
  startsAt: null,
  endsAt: null,
  active: true,
  ...fields,
});

it('selects the discount that takes the most off', () => {
  const discounts = [
    createDiscount(),
    createDiscount({id: 'fixed', type: 'fixed', value: 1500}),
  ];

  expect(selectAutomaticDiscount(discounts, 10000, getDate(0)).id).toBe(
    'fixed',
  );
});

it.each([
  {minSubtotal: 10001},
  {startsAt: getInstant(1)},
  {endsAt: getInstant(0)},
  {active: false},
])('ignores a discount with %o', fields => {
  expect(
    selectAutomaticDiscount([createDiscount(fields)], 10000, getDate(0)),
  ).toBeNull();
});

it.each([
  {state: 'unknown', coupon: undefined},
  {state: 'inactive', coupon: createCoupon({active: false})},
  {state: 'expired', coupon: createCoupon({expiresAt: getInstant(0)})},
  {state: 'used up', coupon: createCoupon({maxUses: 1, usedCount: 1})},
  {
    state: 'reserved by a pending payment',
    coupon: createCoupon({maxUses: 1, pendingCount: 1}),
  },
])('rejects a coupon that is $state', ({coupon}) => {
  expect(() => assertCouponRedeemable(coupon, getDate(0))).toThrow(
    'Coupon no longer valid',
  );
});
