import {createStorefront} from '../api/storefrontFixture';
import {payByReader} from '../api/terminalFixture';
import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {getOrderDetails, openOrder} from './orderActions';

test('a storefront refund is marked done', async ({page, store}) => {
  const storefront = await createStorefront(store, await store.createItem());
  await openOrder(page, store, await storefront.postOrder());
  await pressButton(page, 'Cancel order');
  await pressButton(page, 'Cancel order');

  await pressButton(page, 'Mark done');
  await pressButton(page, 'Yes, refunded');

  await expect(getOrderDetails(page)).toContainText('Refunded · $20.00');
});

test('a failed refund succeeds on a retry', async ({page, store, terminal}) => {
  const order = await payByReader(
    store,
    await store.createDraft(await store.createItem()),
  );
  terminal.queueOutcome({result: 'decline'});
  await store.api.post(`/orders/${order.id}/refunds`, {
    amount: 750,
    reason: 'Rain',
  });
  await openOrder(page, store, order);

  await pressButton(page, 'Retry refund');

  await expect(getOrderDetails(page)).toContainText('Refunded · $7.50');
  expect(terminal.getNetCapturedAmount(order.number)).toBe(1250);
});
