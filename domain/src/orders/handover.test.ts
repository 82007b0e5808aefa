import {expect, it} from 'vitest';

import {
  applyEdit,
  createConfirmedOrder,
  createContext,
  createDraft,
  createOutOrder,
  getInstant,
  payOrder,
} from '../../test/orderFixtures';
import {handOverOrder, hasCurrentAgreement, undoHandover} from './handover';
import {appendHistory} from './history';

it('needs the deposit paid', () => {
  const order = payOrder(createDraft({item: {depositAmount: 5000}}), {
    amount: 2000,
  });

  expect(() => handOverOrder(order, createContext())).toThrow(
    'Collect $50.00 first.',
  );
});

it('needs a signature where there are rental terms', () => {
  expect(() =>
    handOverOrder(
      createConfirmedOrder(),
      createContext({hasRentalTerms: true}),
    ),
  ).toThrow('must sign');
});

it('needs a new signature after an edit', () => {
  const signedOrder = appendHistory(
    createConfirmedOrder(),
    {type: 'agreement_signed'},
    createContext(),
  );

  expect(
    hasCurrentAgreement(applyEdit(signedOrder, {endAt: getInstant(48)})),
  ).toBe(false);
});

it('can be undone on the same day', () => {
  expect(
    undoHandover(createOutOrder(), createContext({hours: 23})).status,
  ).toBe('confirmed');
});

it('cannot be undone on the next day', () => {
  expect(() =>
    undoHandover(createOutOrder(), createContext({hours: 24})),
  ).toThrow('only on the same day');
});
