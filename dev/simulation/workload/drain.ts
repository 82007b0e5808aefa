import {setTimeout as sleep} from 'node:timers/promises';

import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {System} from '../infrastructure/system';
import {type Actor, readOrder} from './actor';
import {findPendingStorefrontRefund} from './refunds';

const POLL_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 3 * MINUTE_MS;

/** Performs the remaining staff actions: retries failed refunds, and marks the storefront's refunds as done. */
async function settleRefunds(tablet: Actor, orderId: string): Promise<void> {
  const order = await readOrder(tablet, orderId);
  const payment = findPendingStorefrontRefund(order);
  if (payment) {
    await tablet.client.write({
      path: `/payments/${payment.id}/complete`,
      body: {},
    });
  }
  if (order.refundDue > 0) {
    await tablet.client.write({path: `/orders/${orderId}/refund-owed`});
  }
}

/** Returns once no job or refund is left, or after `DRAIN_TIMEOUT_MS`. The checks report what remains. */
export async function drainPendingWork(
  {database, cluster}: System,
  tablet: Actor,
): Promise<void> {
  const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
  for (let pollCount = 1; Date.now() < deadlineMs; pollCount += 1) {
    // Jobs are read first, because a job that ends can leave a refund due.
    const jobs = await database.selectFrom('jobs').select('id').execute();
    const orders = await database
      .selectFrom('orders')
      .select('id')
      .where(builder =>
        builder('refundDue', '>', 0).or('refundPending', '>', 0),
      )
      .execute();
    if (jobs.length + orders.length === 0) {
      return;
    }
    for (const {id} of orders) {
      await settleRefunds(tablet, id);
    }
    await cluster.advanceClock(MINUTE_MS);
    // Each advance expires the leases of running jobs, so a slow machine needs growing intervals.
    await sleep(POLL_INTERVAL_MS * pollCount);
  }
}
