import {expect, it} from 'vitest';

import {
  checkInAtHour,
  createContext,
  createDraft,
  createOutOrder,
  payOrder,
} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {calculateChange, completeManualPayment} from './payments';

const createDepositDraft = () => createDraft({item: {depositAmount: 5000}});

it('holds the deposit as its own payment within one tender', () => {
  expect(payOrder(createDepositDraft())).toMatchObject({
    tenders: [{amount: 7000}],
    payments: [
      {kind: 'charge', amount: 2000},
      {kind: 'deposit', amount: 5000},
    ],
  });
});

it('covers the balance before the deposit', () => {
  const order = payOrder(createDepositDraft(), {amount: 3000});

  expect(calculateOrderBalance(order)).toMatchObject({
    balanceDue: 0,
    depositHeld: 1000,
    depositDue: 4000,
  });
});

it('records the cash due, not the cash tendered', () => {
  const order = payOrder(createDraft({item: {priceTiers: {day: 3700}}}), {
    tenderedAmount: 5000,
  });

  expect(order.payments).toMatchObject([{amount: 3700}]);
});

it('calculates the change', () => {
  expect(calculateChange(3700, 5000)).toBe(1300);
});

it('records the payment of a late fee as such', () => {
  const order = payOrder(checkInAtHour(createOutOrder(), 27));

  expect(order.payments.at(-1)).toMatchObject({kind: 'late_fee', amount: 1500});
});

it('refuses more than is due', () => {
  expect(() => payOrder(createDraft(), {amount: 2001})).toThrow(
    'Only $20.00 is due on this order.',
  );
});

it('refuses a second payment while one is pending', () => {
  const order = payOrder(createDraft(), {method: 'card'});

  expect(() => payOrder(order)).toThrow('A card payment is in progress');
});

it('needs a merchant account even for cash', () => {
  expect(() =>
    payOrder(createDraft(), {}, createContext({merchantAccountType: null})),
  ).toThrow('merchant account');
});

it('needs a paired reader for a card', () => {
  const context = createContext({location: {readerId: null}});

  expect(() => payOrder(createDraft(), {method: 'card'}, context)).toThrow(
    'Pair a card reader in Settings',
  );
});

it('refuses cash where the location takes none', () => {
  expect(() =>
    payOrder(
      createDraft(),
      {},
      createContext({location: {cashAllowed: false}}),
    ),
  ).toThrow('does not take cash');
});

it('does not let staff complete a reader payment', () => {
  const order = payOrder(
    createDraft(),
    {method: 'card'},
    createContext({merchantAccountType: 'nexo'}),
  );

  expect(() =>
    completeManualPayment(
      order,
      {paymentId: order.payments[0].id},
      createContext(),
    ),
  ).toThrow('The card reader decides');
});
