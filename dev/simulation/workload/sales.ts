import type {Order} from '@dueback/domain/api/orders';

import {type Actor, runOrderOperation} from './actor';
import {
  buildCart,
  type Cart,
  pickLines,
  pickRentalPeriod,
  readAvailableLines,
} from './carts';
import {cancelOrder} from './orderChanges';
import {payOrder} from './payments';
import {transferUnit} from './stockChanges';

function createDraft(tablet: Actor, cart: Cart): Promise<Order | undefined> {
  return runOrderOperation(tablet, {
    name: 'create_draft',
    effect: 'created',
    path: '/orders',
    body: {
      ...cart,
      customerId: tablet.workload.business.customerId,
      manualDiscount: tablet.random.pickBoolean(10)
        ? {type: 'percent', value: 12.5}
        : null,
    },
  });
}

/** Pays or confirms `draft`, and cancels it after a refusal. */
async function completeCheckout(
  tablet: Actor,
  draft: Order | undefined,
): Promise<void> {
  if (!draft) {
    return;
  }
  const order =
    draft.amountDue === 0 || tablet.random.pickBoolean(12)
      ? await runOrderOperation(tablet, {
          name: 'confirm_unpaid',
          path: `/orders/${draft.id}/confirm`,
          body: {deferPayment: true},
        })
      : await payOrder(tablet, draft);
  if (!order) {
    await cancelOrder(tablet, draft);
  }
}

export async function runSale(tablet: Actor): Promise<void> {
  const period = pickRentalPeriod(tablet);
  const availableLines = await readAvailableLines(tablet, period);
  if (availableLines.length > 0) {
    const cart = buildCart(tablet, period, pickLines(tablet, availableLines));
    await completeCheckout(tablet, await createDraft(tablet, cart));
  }
}

/** Pays for two drafts for all remaining units of one item at once, at times together with a transfer of it. */
export async function runStockRace(tablet: Actor): Promise<void> {
  const period = pickRentalPeriod(tablet);
  const availableLines = await readAvailableLines(tablet, period);
  if (availableLines.length === 0) {
    return;
  }
  const line = tablet.random.pickElement(availableLines);
  const cart = buildCart(tablet, period, [line]);
  const drafts = [
    await createDraft(tablet, cart),
    await createDraft(tablet, cart),
  ];
  await Promise.all([
    ...drafts.map(draft => completeCheckout(tablet, draft)),
    tablet.random.pickBoolean(25) && transferUnit(tablet, line.itemId),
  ]);
}

/** Pays for drafts for different items with one coupon at once. */
export async function runCouponRace(tablet: Actor): Promise<void> {
  const period = pickRentalPeriod(tablet);
  const availableLines = await readAvailableLines(tablet, period);
  const drafts = await Promise.all(
    availableLines.slice(-2).map(({itemId}) =>
      createDraft(tablet, {
        ...buildCart(tablet, period, [{itemId, qty: 1}]),
        couponCode: tablet.workload.couponCode,
      }),
    ),
  );
  await Promise.all(drafts.map(draft => completeCheckout(tablet, draft)));
}
