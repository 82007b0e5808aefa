import {openDrawerScreen} from './appActions';
import {expect, test} from './fixtures';
import {getOrderDetails, openOrder} from './orderActions';
import {getTile} from './registerActions';

/** Changes the order while Orders is hidden, and waits until the Register has refetched. */
async function cancelFromAnotherDevice(page, store, order) {
  await store.api.post(`/orders/${order.id}/cancel`);
  await expect(getTile(page)).toContainText('3 available');
}

test('a hidden screen does not refetch', async ({page, store}) => {
  const order = await store.createConfirmedOrder(await store.createItem());
  await openOrder(page, store, order);
  await openDrawerScreen(page, 'Register');
  await expect(getTile(page)).toContainText('2 available');
  const requestPaths = [];
  page.on('request', request =>
    requestPaths.push(new URL(request.url()).pathname),
  );

  await cancelFromAnotherDevice(page, store, order);

  expect(requestPaths).not.toContain('/api/orders/counts');
});

test('a screen is current when it is shown again', async ({page, store}) => {
  const order = await store.createConfirmedOrder(await store.createItem());
  await openOrder(page, store, order);
  await openDrawerScreen(page, 'Register');
  await cancelFromAnotherDevice(page, store, order);

  await openDrawerScreen(page, 'Orders');

  await expect(getOrderDetails(page)).toContainText('Cancelled');
  await expect(page.getByText('No upcoming orders')).toBeVisible();
});
