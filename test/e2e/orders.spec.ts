import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {
  fillField,
  getAmount,
  getOrderDetails,
  openOrder,
  pressMenuAction,
  signInToScreen,
} from './orderActions';

/** Keeps a same-day correction from crossing midnight. The sign of an Etc/GMT zone is inverted. */
function setMiddayTimezone(store) {
  const hoursBehindUtc = new Date(store.getInstant(0)).getUTCHours() - 12;
  const timezone = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
  return store.api.patch(`/locations/${store.location.id}`, {timezone});
}

test('a search finds an order in another tab', async ({page, store}) => {
  const customer = await store.createCustomer();
  await store.createOutOrder(await store.createItem(), {
    customerId: customer.id,
  });
  await signInToScreen(page, store, 'Orders');

  await page.getByRole('searchbox', {name: 'Order number'}).fill('maya');
  await page.getByRole('button', {name: /#\d+ · Maya Chen/}).click();

  await expect(getAmount(page, 'Cash $20.00')).toBeVisible();
});

test('a search replaces the selected order with its first result', async ({
  page,
  store,
}) => {
  const item = await store.createItem();
  const customer = await store.createCustomer();
  await store.createOutOrder(item, {customerId: customer.id});
  await openOrder(page, store, await store.createConfirmedOrder(item));

  await page.getByRole('searchbox', {name: 'Order number'}).fill('maya');

  await expect(getOrderDetails(page)).toContainText('Maya Chen');
});

test('an opened order stays readable after an offline restart', async ({
  page,
  store,
}) => {
  const order = await store.createConfirmedOrder(await store.createItem());
  await openOrder(page, store, order);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('paid_in_cash');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await page.getByRole('link', {name: 'Orders'}).click();
  await page.getByRole('button', {name: `#${order.number}`}).click();

  await expect(getAmount(page, 'Cash $20.00')).toBeVisible();
});

test('an early handover can keep the price', async ({page, store}) => {
  const order = await store.createConfirmedOrder(await store.createItem(), {
    startHours: 3,
  });
  await openOrder(page, store, order);

  await pressButton(page, 'Check out');
  await page.getByRole('button', {name: 'Keep the price'}).click();

  await expect(getOrderDetails(page)).toContainText('Checked out');
  expect(await store.getOrder(order)).toMatchObject({
    status: 'out',
    total: 2000,
  });
});

test('a cancellation returns everything except its fee', async ({
  page,
  store,
}) => {
  await openOrder(
    page,
    store,
    await store.createConfirmedOrder(
      await store.createItem({depositAmount: 5000}),
    ),
  );

  await pressButton(page, 'Cancel order');
  await fillField(page, 'Cancellation fee', '5');
  await pressButton(page, 'Cancel order');

  await expect(getAmount(page, 'Hand over $65.00 in cash')).toBeVisible();
});

test('a refund by line returns the price of one unit', async ({
  page,
  store,
}) => {
  await openOrder(
    page,
    store,
    await store.createOutOrder(await store.createItem(), {qty: 2}),
  );

  await pressButton(page, 'Refund');
  await pressButton(page, 'Increase City bike');
  await fillField(page, 'Reason', 'Flat tire');
  await pressButton(page, 'Refund');

  await expect(getAmount(page, 'Hand over $20.00 in cash')).toBeVisible();
});

test('an Admin repays a card refund that failed', async ({page, store}) => {
  const order = await store.payOrder(
    await store.createDraft(await store.createItem()),
    {method: 'card'},
  );
  await store.api.post(`/payments/${order.payments[0].id}/complete`, {});
  await openOrder(page, store, order);
  await pressMenuAction(page, 'Refund');
  await fillField(page, 'Amount', '7.50');
  await fillField(page, 'Reason', 'Rain');
  await pressButton(page, 'Refund');
  await pressButton(page, 'Cancel refund');
  await pressButton(page, 'Not approved');

  await pressButton(page, 'Repaid another way');
  await page.getByRole('radio', {name: 'Cash from drawer'}).click();
  await pressButton(page, 'Record repayment');

  await expect(getAmount(page, 'Hand over $7.50 in cash')).toBeVisible();
});

test('an undone handover leaves the order confirmed', async ({page, store}) => {
  const order = await store.createOutOrder(await store.createItem());
  await setMiddayTimezone(store);
  await openOrder(page, store, order);

  await pressMenuAction(page, 'Undo check-out');
  await pressButton(page, 'Undo check-out');

  await expect(getOrderDetails(page)).toContainText('Check-out undone');
  expect((await store.getOrder(order)).status).toBe('confirmed');
});

test('a voided payment is due again', async ({page, store}) => {
  await setMiddayTimezone(store);
  await openOrder(
    page,
    store,
    await store.createConfirmedOrder(await store.createItem()),
  );

  await pressMenuAction(page, 'Void a payment');
  await page.getByRole('dialog').getByRole('button', {name: 'Cash'}).click();
  await pressButton(page, 'Void payment');

  await expect(getAmount(page, 'Left to pay $20.00')).toBeVisible();
});

test('an Admin writes off a damage fee that was added after the return', async ({
  page,
  store,
}) => {
  const order = await store.checkInOrder(
    await store.createOutOrder(await store.createItem()),
  );
  await openOrder(page, store, order);
  await pressButton(page, 'Add damage fee');
  await fillField(page, 'Amount', '12');
  await fillField(page, 'Reason', 'Bent rim');
  await pressButton(page, 'Add fee');
  await expect(getAmount(page, 'Left to pay $12.00')).toBeVisible();

  await pressMenuAction(page, 'Write off balance');
  await fillField(page, 'Reason', 'Customer moved away');
  await pressButton(page, 'Write off');

  await expect(getAmount(page, 'Written off −$12.00')).toBeVisible();
});
