import {afterAll, beforeEach, expect} from 'vitest';

import {createStore} from '../../test/api/storeFixture';
import {
  calculateReaderNetAmount,
  connectTerminal,
  payByReader,
  waitForTenders,
} from '../../test/api/terminalFixture';
import {setUpTestServer} from './testServer';

/** Above the status poll interval and below what is left of a running job's lease. */
const POLL_ADVANCE_MS = 6000;

/** Gives each test of the calling file a new store on its own simulator, with an item at 2000 a day. */
export function setUpReaderStore() {
  const simulators = [];
  // Registered first, so that it runs after the server has stopped.
  afterAll(() => Promise.all(simulators.map(simulator => simulator.stop())));
  const server = setUpTestServer();

  const fixture = {
    server,
    async connectSimulator(options) {
      simulators.push(await connectTerminal(fixture.store, options));
      return simulators.at(-1);
    },
    createDraft: () => fixture.store.createDraft(fixture.item),
    /** Returns the order once its payment has succeeded or failed. */
    async payNewOrder(outcome = {}) {
      fixture.simulator.queueOutcome(outcome);
      return payByReader(fixture.store, await fixture.createDraft());
    },
    /** Returns the order while the reader waits for a card. */
    async startPayment(outcome = {}) {
      const {simulator, store} = fixture;
      simulator.queueOutcome({delayMs: Infinity, ...outcome});
      const order = await store.payOrder(await fixture.createDraft(), {
        method: 'card',
      });
      await fixture.waitUntilReceived();
      return order;
    },
    async waitUntilReceived() {
      await expect.poll(() => fixture.simulator.queuedOutcomes).toEqual([]);
    },
    refundOrder: (order, amount) =>
      fixture.store.api.post(`/orders/${order.id}/refunds`, {
        amount,
        reason: 'Flat tyre',
      }),
    cancelLastPayment: order =>
      fixture.store.api.send(
        'POST',
        `/payments/${order.payments.at(-1).id}/cancel`,
      ),
    waitUntilSettled: order => waitForTenders(fixture.store, order),
    waitUntilUnknown: order =>
      waitForTenders(
        fixture.store,
        order,
        tender => tender.status === 'succeeded' || tender.isOutcomeUnknown,
      ),
    reconnectReader() {
      fixture.simulator.reconnectReaders();
      server.advanceClock(POLL_ADVANCE_MS);
    },
    /** Waits until every outcome is certain. */
    async getNetAmounts(order) {
      const settledOrder = await fixture.waitUntilSettled(order);
      return {
        recorded: calculateReaderNetAmount(settledOrder),
        captured: fixture.simulator.getNetCapturedAmount(order.number),
      };
    },
  };

  beforeEach(async () => {
    fixture.store = await createStore(server.apiUrl);
    fixture.item = await fixture.store.createItem();
    fixture.simulator = await fixture.connectSimulator();
  });

  return fixture;
}
