import {DAY_MS} from '@dueback/domain/time/constants';
import {describe, expect, it} from 'vitest';

import {buildNotification} from '../../../../dev/terminal/acquirer';
import {setUpReaderStore} from '../../../test/readerStore';
import {settleTender} from './readerJobs';

const fixture = setUpReaderStore();
const {payNewOrder, refundOrder, getNetAmounts, waitUntilSettled} = fixture;

async function startRefund(outcome = {}) {
  const order = await payNewOrder();
  fixture.simulator.queueOutcome(outcome);
  const refundedOrder = await refundOrder(order, 500);
  await fixture.waitUntilReceived();
  return refundedOrder;
}

describe('a reader refund', () => {
  it('is not repeated when its reply is lost', async () => {
    const order = await startRefund({fault: 'lose_reply'});

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1500,
      captured: 1500,
    });
  });

  it('queues behind a concurrent refund', async () => {
    const order = await payNewOrder();
    fixture.simulator.queueOutcome({delayMs: 300}, {delayMs: 300});

    await Promise.all([refundOrder(order, 500), refundOrder(order, 700)]);

    expect(await getNetAmounts(order)).toEqual({recorded: 800, captured: 800});
    expect(fixture.simulator.getRequests('Reversal')).toHaveLength(2);
  });

  it('goes through once when two concurrent ones exceed the payment', async () => {
    const order = await payNewOrder();

    await Promise.allSettled([
      refundOrder(order, 1500),
      refundOrder(order, 1500),
    ]);

    expect(await getNetAmounts(order)).toEqual({recorded: 500, captured: 500});
    expect(fixture.simulator.getRequests('Reversal')).toHaveLength(1);
  });

  it('can be cancelled while it is queued behind a payment', async () => {
    const order = await payNewOrder();
    await fixture.startPayment();

    const {body} = await fixture.cancelLastPayment(
      await refundOrder(order, 500),
    );

    expect(body.refundDue).toBe(500);
  });

  it('cannot be cancelled once it is sent', async () => {
    const order = await startRefund({delayMs: Infinity});

    expect((await fixture.cancelLastPayment(order)).status).toBe(409);
  });

  it.each([0, 300])(
    'keeps only a cancellation fee of %d',
    async cancellationFee => {
      fixture.item = await fixture.store.createItem({depositAmount: 5000});
      const order = await payNewOrder();

      await fixture.store.api.post(`/orders/${order.id}/cancel`, {
        cancellationFee,
      });

      expect(await getNetAmounts(order)).toEqual({
        recorded: cancellationFee,
        captured: cancellationFee,
      });
    },
  );

  it('returns the deposit less the damage fee at check-in', async () => {
    fixture.item = await fixture.store.createItem({depositAmount: 5000});
    const order = await payNewOrder();
    await fixture.store.api.post(`/orders/${order.id}/handover`);

    await fixture.store.checkInOrder(order, {
      condition: 'damaged',
      damageFee: 1500,
    });

    expect(await getNetAmounts(order)).toEqual({
      recorded: 3500,
      captured: 3500,
    });
  });

  it('is owed again when it is declined', async () => {
    const order = await startRefund({result: 'decline'});

    expect((await waitUntilSettled(order)).refundDue).toBe(500);
  });
});

describe('a refund with an unknown outcome', () => {
  const settleRefund = order =>
    fixture.store.api.send(
      'POST',
      `/payments/${order.payments.at(-1).id}/settle`,
      {
        outcome: 'succeeded',
      },
    );

  async function advanceOneDay() {
    fixture.server.advanceClock(DAY_MS);
    const {accessToken} = await fixture.server.anonymousApi.post(
      '/auth/refresh',
      {
        refreshToken: fixture.store.login.refreshToken,
      },
    );
    fixture.store.api.token = accessToken;
  }

  it('stays pending', async () => {
    const order = await startRefund({fault: 'disconnect'});

    expect(await fixture.waitUntilUnknown(order)).toMatchObject({
      refundPending: 500,
      refundDue: 0,
    });
  });

  it('settles when the reader reconnects', async () => {
    const order = await startRefund({fault: 'disconnect'});
    await fixture.waitUntilUnknown(order);

    fixture.reconnectReader();

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1500,
      captured: 1500,
    });
  });

  it('is sent again when it has not arrived after 160 s', async () => {
    const order = await startRefund({fault: 'lose_request'});
    await fixture.waitUntilUnknown(order);

    fixture.server.advanceClock(160_000);

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1500,
      captured: 1500,
    });
  });

  it('stays unknown when NotFound comes after 24 hours', async () => {
    const order = await startRefund({fault: 'lose_request'});
    await fixture.waitUntilUnknown(order);
    await advanceOneDay();

    await settleTender(
      {...fixture.server.context, businessId: order.businessId, user: null},
      {
        payload: {orderId: order.id, tenderId: order.tenders[1].id},
        createdAt: new Date(),
      },
      new AbortController().signal,
    );

    expect((await fixture.store.getOrder(order)).refundPending).toBe(500);
  });

  it('cannot be settled by hand on the first day', async () => {
    const order = await startRefund({fault: 'disconnect'});
    await fixture.waitUntilUnknown(order);

    expect((await settleRefund(order)).status).toBe(409);
  });

  it('can be settled by an Admin after 24 hours', async () => {
    const order = await startRefund({fault: 'disconnect'});
    await fixture.waitUntilUnknown(order);
    await advanceOneDay();

    await settleRefund(order);

    expect(await getNetAmounts(order)).toEqual({
      recorded: 1500,
      captured: 1500,
    });
  });
});

describe('an acquirer notification', () => {
  function sendNotification({
    hmacKey = fixture.simulator.credentials.notificationHmacKey,
    ...fields
  } = {}) {
    const {ReversalResponse} = Object.values(
      fixture.simulator.state.responseByServiceId,
    ).find(response => response.ReversalResponse);
    return fixture.server.anonymousApi.send(
      'POST',
      `/acquirer-notifications/${fixture.store.login.business.id}`,
      buildNotification(hmacKey, {
        providerRef: ReversalResponse.POIData.POITransactionID.TransactionID,
        eventCode: 'REFUND_FAILED',
        success: 'true',
        ...fields,
      }),
    );
  }
  const getRefundDue = async order =>
    (await fixture.store.getOrder(order)).refundDue;

  it.each([
    ['CANCEL_OR_REFUND', 'false', 500],
    ['REFUND_FAILED', 'true', 500],
    ['REFUNDED_REVERSED', 'true', 500],
    ['CANCEL_OR_REFUND', 'true', 0],
  ])(
    '%s with success %s leaves %d owed',
    async (eventCode, success, refundDue) => {
      const order = await waitUntilSettled(await startRefund());

      await sendNotification({eventCode, success});

      expect(await getRefundDue(order)).toBe(refundDue);
    },
  );

  it('is refused when signed with another key', async () => {
    const order = await waitUntilSettled(await startRefund());

    expect((await sendNotification({hmacKey: 'ab12'})).status).toBe(401);
    expect(await getRefundDue(order)).toBe(0);
  });

  it('does not reopen the retried refund when it is repeated', async () => {
    const order = await waitUntilSettled(await startRefund());
    await sendNotification();
    await waitUntilSettled(
      await fixture.store.api.post(`/orders/${order.id}/refund-owed`),
    );

    expect((await sendNotification()).status).toBe(200);
    expect(await getRefundDue(order)).toBe(0);
  });

  it('takes effect when it arrives before the acceptance is known', async () => {
    const order = await fixture.waitUntilUnknown(
      await startRefund({fault: 'disconnect'}),
    );
    await sendNotification();

    fixture.reconnectReader();

    await expect.poll(() => getRefundDue(order)).toBe(500);
  });
});
