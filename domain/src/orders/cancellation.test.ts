import {expect, it} from 'vitest';

import {
  createConfirmedOrder,
  createContext,
  createCoupon,
  createDraft,
  createOutOrder,
  RESTRICTED_STAFF,
} from '../../test/orderFixtures';
import {cancelOrder} from './cancellation';
import {deriveLedgerEntries} from './ledger';

const order = createConfirmedOrder({
  item: {depositAmount: 5000},
  coupon: createCoupon(),
  commissionPct: 5,
  location: {taxRatePct: 10},
});

it('refunds everything in one tender', () => {
  expect(
    cancelOrder(order, {}, createContext()).tenders.slice(1),
  ).toMatchObject([{type: 'refund', amount: 6980}]);
});

it('reverses the sale', () => {
  const entries = deriveLedgerEntries(
    order,
    cancelOrder(order, {}, createContext()),
  );

  expect(entries).toMatchObject([
    {
      orderCount: -1,
      netSales: -1800,
      tax: -180,
      commission: -90,
      discountTotal: -200,
    },
  ]);
});

it('keeps a cancellation fee out of the refund', () => {
  expect(
    cancelOrder(order, {cancellationFee: 500}, createContext()).tenders.at(-1)
      .amount,
  ).toBe(6480);
});

it('books a cancellation fee as untaxed sales', () => {
  const entries = deriveLedgerEntries(
    order,
    cancelOrder(order, {cancellationFee: 500}, createContext()),
  );

  expect(entries.at(-1)).toMatchObject({netSales: 500, tax: 0, commission: 0});
});

it('limits the fee to the rent paid', () => {
  expect(() =>
    cancelOrder(order, {cancellationFee: 1981}, createContext()),
  ).toThrow('at most the $19.80 paid');
});

it('books nothing for a draft', () => {
  const draft = createDraft();

  expect(
    deriveLedgerEntries(draft, cancelOrder(draft, {}, createContext())),
  ).toEqual([]);
});

it('needs the refund permission', () => {
  expect(() =>
    cancelOrder(order, {}, createContext({user: RESTRICTED_STAFF})),
  ).toThrow('not allowed to cancel');
});

it('is refused once the order is out', () => {
  expect(() => cancelOrder(createOutOrder(), {}, createContext())).toThrow(
    'already checked out',
  );
});
