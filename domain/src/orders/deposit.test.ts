import {expect, it} from 'vitest';

import {
  applyEdit,
  createConfirmedOrder,
  createContext,
  createDraft,
  RESTRICTED_STAFF,
} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {lowerDeposit} from './deposit';

const input = {deposit: 1000, reason: 'Regular customer'};
const item = {depositAmount: 5000};

it('refunds the difference when a held deposit is lowered', () => {
  const order = lowerDeposit(
    createConfirmedOrder({item}),
    input,
    createContext(),
  );

  expect(calculateOrderBalance(order).depositHeld).toBe(1000);
});

it('keeps the reduction through an edit', () => {
  const order = lowerDeposit(createDraft({item}), input, createContext());

  expect(applyEdit(order, {lines: [{itemId: 'bike', qty: 2}]}).deposit).toBe(
    6000,
  );
});

it.each([
  [8, 10000],
  [1, 5000],
])(
  'leaves %i of 10 units a deposit of %i after it was lowered to 10000',
  (qty, expectedDeposit) => {
    const order = lowerDeposit(
      createConfirmedOrder({item, qty: 10}),
      {...input, deposit: 10000},
      createContext(),
    );

    expect(applyEdit(order, {lines: [{itemId: 'bike', qty}]}).deposit).toBe(
      expectedDeposit,
    );
  },
);

it('needs the discount permission to lower a deposit', () => {
  expect(() =>
    lowerDeposit(
      createDraft({item}),
      input,
      createContext({user: RESTRICTED_STAFF}),
    ),
  ).toThrow('not allowed');
});
