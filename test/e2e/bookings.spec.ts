import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {submitSheet} from './formActions';
import {getAmount, getOrderDetails, openOrder} from './orderActions';
import {getHeading} from './registerActions';

test('a saved note appears on the order', async ({page, store}) => {
  await openOrder(
    page,
    store,
    await store.createConfirmedOrder(await store.createItem()),
  );

  await pressButton(page, 'Add note');
  await submitSheet(page, 'Order note', {Note: 'Needs a child seat'});

  await expect(getOrderDetails(page)).toContainText('Needs a child seat');
});

test('an edit changes the customer', async ({page, store}) => {
  const customer = await store.createCustomer();
  await store.createCustomer({name: 'Leo Park'});
  await openOrder(
    page,
    store,
    await store.createConfirmedOrder(await store.createItem(), {
      customerId: customer.id,
    }),
  );

  await pressButton(page, 'Edit');
  await pressButton(page, 'Customer');
  await pressButton(page, /Leo Park/);
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Done');

  await expect(
    page.getByRole('button', {name: '#1001 · Leo Park'}),
  ).toBeVisible();
});

test('an early handover that moves the start charges the added hours', async ({
  page,
  store,
}) => {
  const order = await store.createConfirmedOrder(await store.createItem(), {
    startHours: 2.5,
  });
  await openOrder(page, store, order);

  await pressButton(page, 'Check out');
  await pressButton(page, /Move the start to now/);
  await pressButton(page, 'Exact cash');
  await pressButton(page, 'Check out');

  await expect(getHeading(page, 'Checked out')).toBeVisible();
  expect(await store.getOrder(order)).toMatchObject({
    total: 3500,
    amountDue: 0,
  });
});

test('an unpaid booking is collected at pickup', async ({page, store}) => {
  const customer = await store.createCustomer();
  const draft = await store.createDraft(
    await store.createItem({depositAmount: 5000}),
    {customerId: customer.id},
  );
  await store.api.post(`/orders/${draft.id}/confirm`, {deferPayment: true});
  await openOrder(page, store, draft);

  await pressButton(page, 'Check out');
  await pressButton(page, 'Exact cash');
  await pressButton(page, 'Check out');

  await expect(getHeading(page, 'Checked out')).toBeVisible();
  await expect(getAmount(page, 'Paid · Cash $70.00')).toBeVisible();
});

test('an extension is paid through Checkout', async ({page, store}) => {
  const order = await store.createOutOrder(await store.createItem());
  await openOrder(page, store, order);
  await pressButton(page, 'Extend');
  await pressButton(page, '+1 day');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Collect $20.00');
  await pressButton(page, 'Exact cash');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  expect(await store.getOrder(order)).toMatchObject({
    total: 4000,
    amountDue: 0,
  });
});
