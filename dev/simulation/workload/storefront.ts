import {randomUUID} from 'node:crypto';

import type {StorefrontOrder} from '@dueback/domain/api/storefront';

import {
  type Actor,
  listOpenOrders,
  type Operation,
  readOrder,
  runOperation,
} from './actor';
import {buildCart, pickRentalPeriod, pickUncheckedLines} from './carts';

/** The storefront ignores availability, so its paid orders cause the shortages that the server must accept. */
function buildOrderImport(storefront: Actor): Operation {
  const {random, workload} = storefront;
  const cart = buildCart(
    storefront,
    pickRentalPeriod(storefront),
    pickUncheckedLines(storefront),
  );
  const externalRef = randomUUID();
  const payment = {
    amount: random.pickInteger(200, 3000),
    providerRef: externalRef,
  };
  const isPaid = random.pickBoolean(50);
  return {
    name: isPaid ? 'online_paid_order' : 'online_unpaid_order',
    effect: isPaid ? `storefront payment ${externalRef}` : undefined,
    path: '/online-orders',
    body: {
      ...cart,
      ...(isPaid ? {payment} : {deferPayment: random.pickBoolean(40)}),
      externalRef,
      customer: {
        name: 'Jordan Ellis',
        email: `customer${random.pickInteger(1, 50)}@example.com`,
      },
      lines: cart.lines.map(({itemId, qty}) => ({
        sku: workload.business.items.find(({id}) => id === itemId)?.sku,
        qty,
      })),
    },
  };
}

function pickOperation(storefront: Actor): Operation {
  const {random} = storefront;
  const orders = listOpenOrders(storefront).filter(
    order => order.externalRef && !order.handedOverAt && !order.closedAt,
  );
  if (orders.length === 0 || random.pickBoolean(40)) {
    return buildOrderImport(storefront);
  }
  const {externalRef, amountDue, total, deposit} = random.pickElement(orders);
  if (amountDue < total + deposit) {
    return {
      name: 'online_cancel',
      path: `/online-orders/${externalRef}/cancel`,
      body: {},
    };
  }
  const providerRef = randomUUID();
  return {
    name: 'online_payment',
    effect: `storefront payment ${providerRef}`,
    path: `/online-orders/${externalRef}/payment`,
    body: {amount: total, depositAmount: deposit, providerRef},
  };
}

/** `tablet` then reads the order, as it would after an event on the order stream. */
export async function runStorefrontScenario(
  storefront: Actor,
  tablet: Actor,
): Promise<void> {
  const order = await runOperation<StorefrontOrder>(
    storefront,
    pickOperation(storefront),
  );
  if (!order) {
    return;
  }
  const {version} = await readOrder(tablet, order.id);
  if (version < order.version) {
    throw new Error(
      `Order ${order.number} has version ${version} after version ${order.version} was acknowledged`,
    );
  }
}
