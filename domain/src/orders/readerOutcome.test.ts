import {describe, expect, it} from 'vitest';

import {
  createContext,
  createDraft,
  payOrder,
  RESTRICTED_STAFF,
} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {cancelOrder} from './cancellation';
import {applyReaderOutcome, settleUnknownOutcome} from './readerOutcome';

const APPROVED_OUTCOME = {type: 'approved', approval: {}};
const UNKNOWN_OUTCOME = {type: 'unknown'};
const NOT_STARTED_OUTCOME = {type: 'not_started', failureReason: 'Busy'};

const applyOutcome = (order, outcome, hours = 0) =>
  applyReaderOutcome(
    order,
    order.tenders.at(-1).id,
    outcome,
    createContext({hours}),
  );

const startPayment = () =>
  payOrder(
    createDraft(),
    {method: 'card'},
    createContext({merchantAccountType: 'nexo'}),
  );

const startRefund = () =>
  cancelOrder(
    applyOutcome(startPayment(), APPROVED_OUTCOME),
    {},
    createContext(),
  );

describe('applyReaderOutcome', () => {
  it('ignores a repeated late approval', () => {
    const order = applyOutcome(
      applyOutcome(startPayment(), UNKNOWN_OUTCOME),
      APPROVED_OUTCOME,
    );

    expect(
      applyReaderOutcome(
        order,
        order.tenders[0].id,
        APPROVED_OUTCOME,
        createContext(),
      ),
    ).toBe(order);
  });

  it('keeps a refund pending while the reader is busy', () => {
    const order = applyOutcome(startRefund(), NOT_STARTED_OUTCOME);

    expect(calculateOrderBalance(order).refundPending).toBe(2000);
  });

  it('fails a refund that has not started after an hour', () => {
    const order = applyOutcome(startRefund(), NOT_STARTED_OUTCOME, 1);

    expect(calculateOrderBalance(order).refundDue).toBe(2000);
  });
});

describe('settleUnknownOutcome', () => {
  const settleOutcome = (order, outcome, contextFields = {}) =>
    settleUnknownOutcome(
      applyOutcome(order, UNKNOWN_OUTCOME),
      {paymentId: order.payments.at(-1).id, outcome},
      createContext({hours: 24, ...contextFields}),
    );

  it('owes back a payment that was charged', () => {
    const order = settleOutcome(startPayment(), 'succeeded');

    expect(calculateOrderBalance(order).refundPending).toBe(2000);
  });

  it('records who confirmed that a payment was not charged', () => {
    const order = settleOutcome(startPayment(), 'failed');

    expect(order.tenders[0].isOutcomeUnknown).toBe(false);
    expect(order.history.at(-1)).toMatchObject({
      userName: 'Ada Admin',
      detail: 'An Admin confirmed that no money moved',
    });
  });

  it('reopens a refund that was not made', () => {
    const order = settleOutcome(startRefund(), 'failed');

    expect(calculateOrderBalance(order).refundDue).toBe(2000);
  });

  it('refuses staff', () => {
    expect(() =>
      settleOutcome(startRefund(), 'failed', {user: RESTRICTED_STAFF}),
    ).toThrow('Only an Admin can do this.');
  });
});
