import {subMinutes} from 'date-fns';
import {describe, expect, it} from 'vitest';

import {buildPayment, createStore} from '../../../../test/api/storeFixture';
import {payByReader} from '../../../../test/api/terminalFixture';
import {setUpReaderStore} from '../../../test/readerStore';
import {createPayment} from '../payments/paymentService';

const fixture = setUpReaderStore();
const {payNewOrder, startPayment, getNetAmounts, waitUntilSettled} = fixture;

const sendPayment = (order, headers) =>
  fixture.store.api.send(
    'POST',
    '/payments',
    buildPayment(order, {method: 'card'}),
    headers,
  );

describe('a reader payment', () => {
  it('confirms the order on approval', async () => {
    expect(await payNewOrder()).toMatchObject({
      status: 'confirmed',
      tenders: [
        {status: 'succeeded', cardBrand: 'visa', cardLastDigits: '4242'},
      ],
    });
  });

  it('leaves a declined order as a draft with the verbatim reason', async () => {
    expect(await payNewOrder({result: 'decline'})).toMatchObject({
      status: 'draft',
      payments: [{status: 'failed', failureReason: '210 Not enough balance'}],
    });
  });

  it('is not sent after waiting through an outage', async () => {
    const {context} = fixture.server;
    const {user} = fixture.store.login;
    const earlierContext = {
      ...context,
      user,
      businessId: user.businessId,
      getCurrentTime: () => subMinutes(context.getCurrentTime(), 3),
    };
    const payment = buildPayment(await fixture.createDraft(), {method: 'card'});

    const order = await waitUntilSettled(
      await createPayment(earlierContext, payment),
    );

    expect(order.tenders).toMatchObject([{status: 'failed'}]);
    expect(fixture.simulator.requests).toEqual([]);
  });

  it.each([
    ['JPY', 2000],
    ['USD', 20],
    ['BHD', 2],
  ])('asks for 2000 minor units of %s as %d', async (currency, majorAmount) => {
    fixture.store = await createStore(fixture.server.apiUrl, {}, {currency});
    fixture.item = await fixture.store.createItem();
    fixture.simulator = await fixture.connectSimulator();

    await payNewOrder();

    expect(
      fixture.simulator.requests[0].PaymentRequest.PaymentTransaction,
    ).toEqual({
      AmountsReq: {Currency: currency, RequestedAmount: majorAmount},
    });
  });

  it.each([
    ['one idempotency key', {'Idempotency-Key': 'tap'}],
    ['two idempotency keys', undefined],
  ])('charges once for a double tap with %s', async (_title, headers) => {
    const draft = await fixture.createDraft();

    await Promise.all([
      sendPayment(draft, headers),
      sendPayment(draft, headers),
    ]);

    expect(await getNetAmounts(draft)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
  });

  it('records an approval whose reply was lost', async () => {
    const order = await payNewOrder({fault: 'lose_reply'});

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
  });

  it('records only the approved part of a partial approval', async () => {
    const order = await payNewOrder({approvedAmount: 1250});

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1250,
      captured: 1250,
    });
    expect(order.balanceDue).toBe(750);
  });

  it('keeps a tip out of the balance', async () => {
    const order = await payNewOrder({tipAmount: 300});

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2300,
      captured: 2300,
    });
    expect(order.balanceDue).toBe(0);
  });
});

describe('a disconnect during a payment', () => {
  const disconnectPayment = () =>
    payNewOrder({fault: 'disconnect', delayMs: Infinity});

  it('fails the payment with an unknown outcome', async () => {
    expect(await disconnectPayment()).toMatchObject({
      status: 'draft',
      tenders: [{status: 'failed', isOutcomeUnknown: true}],
    });
  });

  it('reverses an approval that comes after the retry', async () => {
    const {store, simulator} = fixture;
    const order = await disconnectPayment();
    await store.api.put(`/locations/${store.location.id}/reader`, {
      readerId: 'spare',
    });
    await payByReader(store, order);

    simulator.finishTransactions();
    fixture.reconnectReader();

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
    expect((await store.getOrder(order)).tenders).toMatchObject([
      {type: 'payment', status: 'failed'},
      {type: 'payment', status: 'succeeded'},
      {type: 'late_approval', status: 'succeeded'},
      {type: 'refund', status: 'succeeded'},
    ]);
  });

  it('reverses an offline approval after a retry on the same reader', async () => {
    const order = await disconnectPayment();
    fixture.simulator.finishTransactions();
    fixture.simulator.reconnectReaders();

    await payByReader(fixture.store, order);

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
  });

  it('reverses the tip of a late approval too', async () => {
    const order = await payNewOrder({fault: 'disconnect', tipAmount: 300});

    fixture.reconnectReader();

    expect(await getNetAmounts(order)).toEqual({recorded: 0, captured: 0});
    expect(fixture.simulator.getRequests('Reversal')).toHaveLength(1);
  });

  it('stops the reconnected reader asking for a card', async () => {
    await disconnectPayment();

    fixture.reconnectReader();

    await expect
      .poll(() => fixture.simulator.getRequests('Abort'))
      .toHaveLength(1);
  });

  it('does not trust NotFound within 160 s', async () => {
    const order = await payNewOrder({fault: 'lose_request'});

    expect(order.tenders[0].isOutcomeUnknown).toBe(true);
  });

  it('ends a lost request after 160 s without a resend', async () => {
    const order = await payNewOrder({fault: 'lose_request'});

    fixture.server.advanceClock(160_000);

    await waitUntilSettled(order);
    expect(fixture.simulator.getRequests('Payment')).toHaveLength(1);
  });
});

describe('cancelling a reader payment', () => {
  it('charges nothing when the abort precedes the approval', async () => {
    const order = await startPayment();

    await fixture.cancelLastPayment(order);

    expect(await getNetAmounts(order)).toEqual({recorded: 0, captured: 0});
  });

  it('keeps the payment when the approval precedes the abort', async () => {
    const order = await startPayment({isAbortIgnored: true});
    await fixture.cancelLastPayment(order);
    await expect
      .poll(() => fixture.simulator.getRequests('Abort'))
      .not.toEqual([]);

    fixture.simulator.finishTransactions();

    expect(await getNetAmounts(order)).toEqual({
      recorded: 2000,
      captured: 2000,
    });
  });

  it('reverses an approval that an undelivered abort could not stop', async () => {
    const order = await startPayment();
    fixture.simulator.disconnectReader(fixture.store.location.readerId);
    await fixture.cancelLastPayment(order);
    await fixture.waitUntilUnknown(order);

    fixture.simulator.reconnectReaders();
    fixture.simulator.finishTransactions();

    expect(await getNetAmounts(order)).toEqual({recorded: 0, captured: 0});
  });

  it('never sends a payment that was still queued', async () => {
    const paidOrder = await payNewOrder();
    fixture.simulator.queueOutcome({delayMs: Infinity});
    await fixture.refundOrder(paidOrder, 500);
    await fixture.waitUntilReceived();
    const {body: order} = await sendPayment(await fixture.createDraft());

    await fixture.cancelLastPayment(order);

    fixture.simulator.finishTransactions();
    await payNewOrder();
    expect(await getNetAmounts(order)).toEqual({recorded: 0, captured: 0});
    expect(fixture.simulator.getRequests('Payment')).toHaveLength(2);
  });
});

describe('concurrent payments', () => {
  it('names the order that has a reader shared by two locations', async () => {
    const {store, item} = fixture;
    const otherLocation = await store.createLocation({
      readerId: store.location.readerId,
    });
    const order = await startPayment();

    const {body} = await sendPayment(
      await store.createDraft(item, {locationId: otherLocation.id}),
    );

    expect(body.error).toMatchObject({
      code: 'reader_busy',
      message: expect.stringContaining('#1001'),
      details: {orderId: order.id},
    });
  });

  it('keeps the losers of the last unit from the reader', async () => {
    fixture.item = await fixture.store.createItem({units: 1});
    const drafts = await Promise.all(
      Array.from({length: 20}, fixture.createDraft),
    );

    await Promise.all(drafts.map(draft => sendPayment(draft)));

    await Promise.all(drafts.map(waitUntilSettled));
    expect(fixture.simulator.getRequests('Payment')).toHaveLength(1);
  });

  it('keeps the loser of the last unit from a free reader', async () => {
    const {store} = fixture;
    fixture.item = await store.createItem({units: 1});
    const draft = await fixture.createDraft();
    await startPayment();
    await store.api.put(`/locations/${store.location.id}/reader`, {
      readerId: 'spare',
    });

    const {body} = await sendPayment(draft);

    expect(body.error.code).toBe('insufficient_availability');
    expect((await store.getOrder(draft)).tenders).toEqual([]);
  });
});
