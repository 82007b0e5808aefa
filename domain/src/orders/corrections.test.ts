import {describe, expect, it} from 'vitest';

import {
  applyEdit,
  checkInAtHour,
  createConfirmedOrder,
  createContext,
  createDraft,
  createOutOrder,
  getInstant,
  payOrder,
} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {addDamageFee, voidPayment, writeOffBalance} from './corrections';
import {handOverOrder} from './handover';
import {deriveLedgerEntries} from './ledger';
import {cancelManualPayment} from './payments';
import {approveTender} from './settlement';

const voidFirstPayment = (order, hours) =>
  voidPayment(order, {paymentId: order.payments[0].id}, createContext({hours}));

describe('voiding a payment', () => {
  const order = createConfirmedOrder({item: {depositAmount: 5000}});

  it('makes the whole tender due again', () => {
    expect(calculateOrderBalance(voidFirstPayment(order, 1)).amountDue).toBe(
      7000,
    );
  });

  it('offsets only the approved part of a partial approval', () => {
    const pendingOrder = payOrder(createDraft({item: {depositAmount: 5000}}), {
      method: 'card',
    });
    const paidOrder = approveTender(
      pendingOrder,
      pendingOrder.tenders[0].id,
      {approvedAmount: 500},
      createContext(),
    );

    expect(voidFirstPayment(paidOrder, 1).tenders[1].amount).toBe(500);
  });

  it('is refused a second time', () => {
    expect(() => voidFirstPayment(voidFirstPayment(order, 1), 2)).toThrow(
      'can be voided',
    );
  });

  it('is refused on a later day', () => {
    expect(() => voidFirstPayment(order, 24)).toThrow('can be voided');
  });
});

describe('after the return', () => {
  const outOrder = createOutOrder({location: {taxRatePct: 10}});
  const damagedOrder = addDamageFee(
    checkInAtHour(outOrder, 24),
    {amount: 3000, reason: 'Bent wheel'},
    createContext(),
  );
  const deriveWriteOffEntries = order =>
    deriveLedgerEntries(
      order,
      writeOffBalance(order, {reason: 'Unreachable'}, createContext()),
    );

  it('adds a damage fee as an untaxed balance', () => {
    expect(calculateOrderBalance(damagedOrder).balanceDue).toBe(3000);
  });

  it('writes off a damage fee without lowering the tax', () => {
    expect(deriveWriteOffEntries(damagedOrder)).toMatchObject([
      {netSales: -3000, tax: 0},
    ]);
  });

  it('writes off a late fee with its tax', () => {
    expect(deriveWriteOffEntries(checkInAtHour(outOrder, 27))).toMatchObject([
      {netSales: -1500, tax: -150},
    ]);
  });
});

it('writes off a damage fee without tax after rent was written off', () => {
  const context = createContext();
  const extendedOrder = applyEdit(
    createOutOrder({location: {taxRatePct: 10}}),
    {endAt: getInstant(96)},
  );
  const damagedOrder = addDamageFee(
    writeOffBalance(extendedOrder, {reason: 'Goodwill'}, context),
    {amount: 3000, reason: 'Bent wheel'},
    context,
  );

  const order = writeOffBalance(damagedOrder, {reason: 'Goodwill'}, context);

  expect(order.adjustments.at(-1)).toMatchObject({amount: -3000, tax: 0});
});

it('covers a damage fee with a deposit whose refund staff then cancel', () => {
  const context = createContext();
  const draft = payOrder(createDraft({item: {depositAmount: 5000}}), {
    method: 'card',
  });
  const paidOrder = approveTender(draft, draft.tenders[0].id, {}, context);
  const damagedOrder = addDamageFee(
    checkInAtHour(handOverOrder(paidOrder, context), 24),
    {amount: 3000, reason: 'Bent wheel'},
    context,
  );

  const order = cancelManualPayment(
    damagedOrder,
    {paymentId: damagedOrder.payments.at(-1).id},
    context,
  );

  expect(calculateOrderBalance(order)).toMatchObject({
    balanceDue: 0,
    refundDue: 2000,
  });
});
