import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {
  getAmount,
  getOrderDetails,
  openOrder,
  pressMenuAction,
} from './orderActions';

test('an added item is priced before the edit is saved', async ({
  page,
  store,
}) => {
  await store.createItem({name: 'Helmet', priceTiers: {day: 500}});
  await openOrder(
    page,
    store,
    await store.createConfirmedOrder(await store.createItem()),
  );

  await pressButton(page, 'Edit');
  await pressButton(page, 'Add item');
  await page.getByRole('dialog').getByRole('button', {name: 'Helmet'}).click();
  await expect(getAmount(page, 'Difference $5.00')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', {name: 'Collect $5.00'})).toBeVisible();
});

test('a removed unit is refunded with its deposit', async ({page, store}) => {
  const order = await store.createConfirmedOrder(
    await store.createItem({depositAmount: 5000}),
    {qty: 2},
  );
  await openOrder(page, store, order);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Decrease City bike');
  await pressButton(page, 'Save changes');
  await expect(getAmount(page, 'Hand over $50.00 in cash')).toBeVisible();
  await pressButton(page, 'Refund $20.00');

  await expect(getAmount(page, 'Hand over $20.00 in cash')).toBeVisible();
  expect(await store.getOrder(order)).toMatchObject({
    total: 2000,
    balanceDue: 0,
    depositHeld: 5000,
  });
});

test('a refused extension offers the latest possible end', async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 1});
  const order = await store.createOutOrder(item);
  await store.createConfirmedOrder(item, {startHours: 26});
  await openOrder(page, store, order);

  await pressButton(page, 'Extend');
  await pressButton(page, '+1 day');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('alert')).toContainText('It can stay out until');
  await page.getByRole('button', {name: /^Use /}).click();
  await pressButton(page, 'Save changes');

  await expect(
    page.getByRole('button', {name: 'Collect $10.00'}),
  ).toBeVisible();
});

test('an edit does not overwrite a change from another tablet', async ({
  page,
  store,
}) => {
  const order = await store.createConfirmedOrder(await store.createItem());
  await openOrder(page, store, order);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Increase City bike');

  await store.api.patch(`/orders/${order.id}`, {
    version: order.version,
    endAt: store.getInstant(72),
  });
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Load latest');

  await expect(getAmount(page, 'Total before $60.00')).toBeVisible();
  expect((await store.getOrder(order)).lines).toMatchObject([{qty: 1}]);
});

test('a swap exchanges a unit at the same price', async ({page, store}) => {
  await store.createItem({name: 'E-bike', priceTiers: {day: 4500}});
  const order = await store.createOutOrder(await store.createItem());
  await openOrder(page, store, order);

  await pressMenuAction(page, 'Swap an item');
  await pressButton(page, 'Going out');
  await page.getByRole('dialog').getByRole('button', {name: 'E-bike'}).click();
  await pressButton(page, 'Swap');

  await expect(getOrderDetails(page)).toContainText('1 × E-bike');
  expect(await store.getOrder(order)).toMatchObject({
    total: 2000,
    amountDue: 0,
  });
});

test('lowering a partly paid deposit shows the cash to hand back', async ({
  page,
  store,
}) => {
  const draft = await store.createDraft(
    await store.createItem({depositAmount: 5000}),
  );
  await openOrder(page, store, await store.payOrder(draft, {amount: 5000}));
  await pressButton(page, 'Check out');

  await pressButton(page, 'Lower deposit');
  await page.getByLabel('New deposit').fill('10');

  await expect(getAmount(page, 'Hand over $20.00 in cash')).toBeVisible();
});
