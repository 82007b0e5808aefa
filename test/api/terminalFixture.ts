import {setTimeout as sleep} from 'node:timers/promises';

import {sumBy} from '@dueback/domain/collections';
import {isOutcomeFinal} from '@dueback/domain/orders/readerOutcome';

import {startTerminalSimulator} from '../../dev/terminal/simulator';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 60_000;

/** Starts a simulator and makes it the store's `nexo` merchant account. The caller stops it. */
export async function connectTerminal(
  store,
  {merchantAccountId = 'MID-1', ...options} = {},
) {
  const simulator = await startTerminalSimulator(options);
  await store.api.put('/merchant-account', {
    type: 'nexo',
    merchantAccountId,
    ...simulator.credentials,
  });
  return simulator;
}

/** Polls `order` until `predicate` holds for each of its tenders, and returns it. */
export async function waitForTenders(store, order, predicate = isOutcomeFinal) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    const currentOrder = await store.getOrder(order);
    if (currentOrder.tenders.every(predicate)) {
      return currentOrder;
    }
    if (Date.now() > deadlineMs) {
      throw new Error(
        `predicate failed for ${TIMEOUT_MS} ms on tenders ${JSON.stringify(currentOrder.tenders)}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Pays what is due on the reader, and returns the order once no tender is pending. */
export async function payByReader(store, order, fields = {}) {
  await store.payOrder(order, {method: 'card', ...fields});
  return waitForTenders(store, order, tender => tender.status !== 'pending');
}

/** Returns what the simulator's `getNetCapturedAmount(order.number)` must equal. */
export function calculateReaderNetAmount(order) {
  const tenders = order.tenders.filter(
    ({processor, status}) => processor === 'nexo' && status === 'succeeded',
  );
  return sumBy(tenders, ({type, amount, tipAmount}) =>
    type === 'refund' ? -amount : amount + tipAmount,
  );
}
