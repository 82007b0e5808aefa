import {expect, it} from 'vitest';

import {
  createStorefrontOrder,
  payOnline,
  STOREFRONT_CONTEXT,
} from '../../test/onlineOrderFixtures';
import {createContext, payOrder} from '../../test/orderFixtures';
import {calculateOrderBalance} from './balance';
import {cancelOrder} from './cancellation';
import {handOverOrder} from './handover';
import {cancelOnlineOrder} from './onlineCancellation';

const payment = {amount: 2000};
const cancelOnline = order => cancelOnlineOrder(order, {}, STOREFRONT_CONTEXT);

it("records the storefront's money as refunded", () => {
  const order = cancelOnline(
    createStorefrontOrder({payment: {amount: 2000, depositAmount: 500}}),
  );

  expect(order.tenders[1]).toMatchObject({
    type: 'refund',
    amount: 2500,
    status: 'succeeded',
  });
});

it('leaves cash taken at the counter owed', () => {
  const order = cancelOnline(
    payOrder(createStorefrontOrder({item: {depositAmount: 5000}, payment})),
  );

  expect(calculateOrderBalance(order)).toMatchObject({
    balanceDue: 0,
    refundDue: 5000,
  });
});

it('completes the refund of a cancellation by staff', () => {
  const cancelledOrder = cancelOrder(
    createStorefrontOrder({payment}),
    {cancellationFee: 500},
    createContext(),
  );

  const order = cancelOnline(cancelledOrder);

  expect(order.tenders.slice(1)).toMatchObject([
    {amount: 1500, status: 'succeeded'},
  ]);
});

it('does not settle a later payment when it is repeated', () => {
  const order = payOnline(cancelOnline(createStorefrontOrder()), payment);

  expect(cancelOnline(order)).toBe(order);
});

it('refuses an order that is out', () => {
  const order = handOverOrder(
    createStorefrontOrder({payment}),
    createContext(),
  );

  expect(() => cancelOnline(order)).toThrow(
    'This order is already checked out.',
  );
});
