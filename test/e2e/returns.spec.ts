import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {
  fillField,
  getAmount,
  signInToScreen,
  submitOrderCode,
} from './orderActions';

async function openCheckin(page, store, order) {
  await signInToScreen(page, store, 'Returns');
  await page.getByRole('button', {name: `#${order.number}`}).click();
}

test('a return 3 hours late at 5.00 an hour proposes a late fee of 15.00', async ({
  page,
  store,
}) => {
  const item = await store.createItem({depositAmount: 5000});
  const order = await store.createOutOrder(item, {
    startHours: -27,
    endHours: -3,
  });

  await openCheckin(page, store, order);
  await expect(getAmount(page, 'Late fee $15.00')).toBeVisible();
  await pressButton(page, 'Confirm check-in');

  await expect(getAmount(page, 'Hand over $35.00 in cash')).toBeVisible();
  expect(await store.getOrder(order)).toMatchObject({
    status: 'returned',
    adjustments: [{kind: 'late_fee', amount: 1500}],
  });
});

test('a damage fee above the deposit leaves a balance to collect', async ({
  page,
  store,
}) => {
  const order = await store.createOutOrder(
    await store.createItem({depositAmount: 5000}),
  );
  await openCheckin(page, store, order);

  await page.getByRole('radio', {name: 'Damaged'}).click();
  await pressButton(page, 'Change damage or loss fee');
  await fillField(page, 'Amount', '80');
  await pressButton(page, 'Set fee');
  await expect(getAmount(page, 'To collect $30.00')).toBeVisible();
  await pressButton(page, 'Confirm check-in');
  await pressButton(page, 'Collect $30.00');

  await expect(page.getByRole('heading', {name: 'Checkout'})).toBeVisible();
});

test('a partial return keeps the remaining units out', async ({
  page,
  store,
}) => {
  const order = await store.createOutOrder(
    await store.createItem({depositAmount: 5000}),
    {qty: 3},
  );
  await openCheckin(page, store, order);

  await pressButton(page, 'Increase Damaged City bike');
  await pressButton(page, 'Decrease OK City bike');
  await pressButton(page, 'Confirm check-in');

  await expect(page.getByText('Still out: 1 × City bike')).toBeVisible();
  expect(await store.getOrder(order)).toMatchObject({
    status: 'out',
    depositHeld: 15000,
    lines: [{returnedQty: 2, condition: 'damaged'}],
  });
});

test('a scanned SKU lists only the orders that have it out', async ({
  page,
  store,
}) => {
  await store.createOutOrder(await store.createItem());
  await store.createOutOrder(
    await store.createItem({name: 'Kayak', sku: 'KAYAK-1'}),
  );
  await signInToScreen(page, store, 'Returns');
  const rows = page.getByRole('button', {name: /^#\d+/});
  await expect(rows).toHaveCount(2);

  await submitOrderCode(page, 'kayak-1');

  await expect(rows).toHaveText([/1 × Kayak/]);
});

test('a deposit goes back through the card reader', async ({
  page,
  store,
  terminal: _terminal,
}) => {
  const item = await store.createItem({depositAmount: 5000});
  const order = await store.createDraft(item);
  await store.payOrder(order, {method: 'card'});
  await expect.poll(() => store.getOrder(order)).toMatchObject({amountDue: 0});
  await store.api.post(`/orders/${order.id}/handover`);
  await openCheckin(page, store, order);

  await pressButton(page, 'Confirm check-in');

  await expect(page.getByText('$50.00 refunded')).toBeVisible();
});
