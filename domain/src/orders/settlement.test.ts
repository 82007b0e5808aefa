import {describe, expect, it} from 'vitest';

import {createContext, createDraft, payOrder} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {recordLateApproval} from './lateApproval';
import {approveTender, failTender} from './settlement';

const pendingOrder = payOrder(
  createDraft({item: {depositAmount: 5000}}),
  {method: 'card'},
  createContext({merchantAccountType: 'nexo'}),
);
const tenderId = pendingOrder.tenders[0].id;
const failedOrder = failTender(
  pendingOrder,
  tenderId,
  {failureReason: 'Disconnected', isOutcomeUnknown: true},
  createContext(),
);

it('leaves the order a draft when its payment fails', () => {
  expect(failedOrder.status).toBe('draft');
});

it('leaves the rest of a partial approval due', () => {
  const order = approveTender(
    pendingOrder,
    tenderId,
    {approvedAmount: 1500},
    createContext(),
  );

  expect(calculateOrderBalance(order)).toMatchObject({
    balanceDue: 500,
    depositDue: 5000,
  });
});

it('keeps a tip out of the balance', () => {
  const order = approveTender(
    pendingOrder,
    tenderId,
    {tipAmount: 300},
    createContext(),
  );

  expect(calculateOrderBalance(order)).toMatchObject({
    balanceDue: 0,
    refundDue: 0,
  });
});

describe('a late approval', () => {
  it('is owed to a customer who has paid again', () => {
    const order = recordLateApproval(
      payOrder(failedOrder),
      tenderId,
      {},
      createContext(),
    );

    expect(calculateOrderBalance(order)).toMatchObject({
      balanceDue: -7000,
      refundPending: 7000,
    });
  });

  it('does not pay for the order', () => {
    const order = recordLateApproval(
      failedOrder,
      tenderId,
      {},
      createContext(),
    );

    expect(calculateOrderBalance(order).amountDue).toBe(7000);
  });

  it('is reversed with its tip', () => {
    const order = recordLateApproval(
      failedOrder,
      tenderId,
      {tipAmount: 300},
      createContext(),
    );

    expect(order.tenders.at(-1)).toMatchObject({
      type: 'refund',
      processor: 'nexo',
      amount: 7300,
    });
  });
});
