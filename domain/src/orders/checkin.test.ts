import {describe, expect, it} from 'vitest';

import {
  buildCheckinInput,
  checkInAtHour,
  createContext,
  createOutOrder,
  getInstant,
} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {previewCheckin} from './checkin';

const previewAtHour = (order, hours, input) =>
  previewCheckin(
    order,
    buildCheckinInput(order, input),
    createContext({hours}),
  );

describe('the late fee', () => {
  it('is 1500 at 20 seconds past three hours', () => {
    expect(previewAtHour(createOutOrder(), 27 + 20 / 3600).lateFee).toBe(1500);
  });

  it('is nothing within the grace period', () => {
    expect(previewAtHour(createOutOrder(), 24 + 10 / 60).lateFee).toBe(0);
  });

  it('applies only to the units returned late', () => {
    const order = checkInAtHour(createOutOrder({qty: 4}), 24, {qty: 3});

    expect(previewAtHour(order, 27).lateFee).toBe(1500);
  });

  it('is taxed like rent', () => {
    const preview = previewAtHour(
      createOutOrder({location: {taxRatePct: 10}}),
      27,
    );

    expect(preview).toMatchObject({lateFeeTax: 150, balanceDue: 1650});
  });

  it('follows an earlier return time', () => {
    expect(
      previewAtHour(createOutOrder(), 48, {returnedAt: getInstant(25)}).lateFee,
    ).toBe(500);
  });

  it('records who waived it', () => {
    const order = checkInAtHour(createOutOrder(), 27, {lateFee: 0});

    expect(order.history.at(-1)).toMatchObject({
      type: 'late_fee_waived',
      amount: 1500,
      userName: 'Ada Admin',
    });
  });

  it('cannot be raised', () => {
    expect(() => checkInAtHour(createOutOrder(), 27, {lateFee: 1501})).toThrow(
      'at most $15.00',
    );
  });
});

describe('the deposit', () => {
  const order = createOutOrder({item: {depositAmount: 5000}});

  it('goes back less the late fee', () => {
    expect(checkInAtHour(order, 27).payments.slice(2)).toMatchObject([
      {kind: 'deposit_applied', amount: 1500},
      {kind: 'deposit_refund', amount: 3500},
    ]);
  });

  it('is previewed as it is settled', () => {
    expect(previewAtHour(order, 27)).toMatchObject({
      depositApplied: 1500,
      depositRefund: 3500,
      balanceDue: 0,
    });
  });

  it('leaves a balance when damage exceeds it', () => {
    const balance = calculateOrderBalance(
      checkInAtHour(order, 24, {condition: 'damaged', damageFee: 8000}),
    );

    expect(balance).toMatchObject({balanceDue: 3000, depositHeld: 0});
  });

  it('is proposed as the only fee for a missing unit', () => {
    expect(previewAtHour(order, 27, {condition: 'missing'})).toMatchObject({
      proposedDamageFee: 5000,
      proposedLateFee: 0,
    });
  });

  it('is held until the last check-in', () => {
    const partlyReturnedOrder = checkInAtHour(
      createOutOrder({item: {depositAmount: 5000}, qty: 2}),
      24,
      {qty: 1},
    );

    expect(calculateOrderBalance(partlyReturnedOrder).depositHeld).toBe(10000);
  });
});

describe('a partial check-in', () => {
  const order = checkInAtHour(createOutOrder({qty: 4}), 20, {
    qty: 3,
    condition: 'damaged',
  });

  it('leaves the order out', () => {
    expect(order.status).toBe('out');
  });

  it('keeps the worst condition on the line', () => {
    expect(checkInAtHour(order, 24).lines).toMatchObject([
      {returnedQty: 4, condition: 'damaged'},
    ]);
  });

  it('refuses more units than are out', () => {
    expect(() => checkInAtHour(order, 24, {qty: 2})).toThrow(
      'Only 1 of City bike still out',
    );
  });
});

it('refuses a return time in the future', () => {
  expect(() =>
    checkInAtHour(createOutOrder(), 20, {returnedAt: getInstant(21)}),
  ).toThrow('cannot be in the future');
});
