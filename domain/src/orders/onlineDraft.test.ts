import {describe, expect, it} from 'vitest';

import {createStorefrontOrder} from '../../test/onlineOrderFixtures';
import {applyEdit, createCoupon} from '../../test/orderFixtures';

it.each([
  ['an unpaid order', {}, 'draft'],
  ['a deferred payment', {deferPayment: true}, 'confirmed'],
  ['a paid order', {payment: {amount: 2000}}, 'confirmed'],
  ['a payment of 0', {payment: {amount: 0}}, 'confirmed'],
])('sets the status of %s', (_name, fields, expectedStatus) => {
  expect(createStorefrontOrder(fields).status).toBe(expectedStatus);
});

it('merges lines with the same SKU', () => {
  const order = createStorefrontOrder({
    lines: [{qty: 1, price: 1500}, {qty: 2}],
  });

  expect(order.lines).toMatchObject([{qty: 3, price: 5500}]);
});

it("uses the storefront's amounts", () => {
  const order = createStorefrontOrder({
    lines: [{qty: 1, price: 3000}],
    discountTotal: 500,
    tax: 210,
  });

  expect(order).toMatchObject({
    subtotal: 3000,
    discountTotal: 500,
    tax: 210,
    total: 2710,
  });
});

it("keeps the storefront's amounts through an edit", () => {
  const order = createStorefrontOrder({discountTotal: 500, tax: 210});

  expect(applyEdit(order, {customerId: 'maya'}).total).toBe(1710);
});

it("attributes the storefront's discount to its coupon", () => {
  const order = createStorefrontOrder({
    coupon: createCoupon(),
    discountTotal: 350,
  });

  expect(order.couponDiscountAmount).toBe(350);
});

describe.each([
  [
    'an inactive item',
    {item: {active: false}},
    'City bike is no longer for rent.',
    'No longer for rent: 1 × City bike.',
  ],
  [
    'an unpriced item',
    {item: {priceTiers: {}}},
    'No price set for City bike.',
    'No price set: 1 × City bike.',
  ],
  [
    'an inactive location',
    {location: {active: false}},
    'Harbor Street takes no new orders.',
    'Harbor Street is closed.',
  ],
  [
    'an unknown coupon',
    {couponCode: 'NOPE'},
    'Coupon no longer valid',
    'Coupon NOPE is not recognized.',
  ],
  [
    'a used-up coupon',
    {coupon: createCoupon({maxUses: 1, usedCount: 1})},
    'Coupon no longer valid',
    'Coupon SAVE10 was no longer valid.',
  ],
  [
    'an unknown affiliate',
    {affiliateCode: 'NOPE'},
    'Affiliate code not recognized',
    'Affiliate code NOPE is not recognized and earns no commission.',
  ],
])('%s', (_name, fields, expectedError, expectedWarning) => {
  it('refuses an unpaid order', () => {
    expect(() => createStorefrontOrder(fields)).toThrow(expectedError);
  });

  it('is a warning on a paid order', () => {
    const order = createStorefrontOrder({...fields, payment: {amount: 2000}});

    expect(order.warnings).toContain(expectedWarning);
  });
});
