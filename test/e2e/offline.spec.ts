import {openDrawerScreen, signIn} from './appActions';
import {expect, test} from './fixtures';

const getBanner = page =>
  page.getByText('Offline – browsing only').filter({visible: true});
const getTile = page => page.getByRole('button', {name: /^Add City bike,/});
const getCheckoutButton = page =>
  page.getByRole('button', {name: 'Checkout', exact: true});

function waitUntilPersisted(page, sliceName, text) {
  return page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [`storage:persist:${sliceName}`, text],
  );
}

async function restartWithoutServer(page) {
  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await getBanner(page).waitFor();
}

async function fillCart(page, store) {
  const item = await store.createItem();
  await signIn(page, store.login.user.email);
  await getTile(page).click();
  return item;
}

test('checkout is blocked under the offline banner', async ({
  page,
  context,
  store,
}) => {
  await fillCart(page, store);

  await context.setOffline(true);

  await expect(getBanner(page)).toBeVisible();
  await expect(getCheckoutButton(page)).toBeDisabled();
});

test('checkout is possible again once the connection is back', async ({
  page,
  context,
  store,
}) => {
  await fillCart(page, store);
  await context.setOffline(true);
  await getBanner(page).waitFor();

  await context.setOffline(false);

  await expect(getCheckoutButton(page)).toBeEnabled();
});

test('an offline cold start shows the Register with its cart', async ({
  page,
  store,
}) => {
  const item = await fillCart(page, store);
  await waitUntilPersisted(page, 'catalogue', item.id);
  await waitUntilPersisted(page, 'cart', item.id);

  await restartWithoutServer(page);

  await expect(getTile(page)).toBeVisible();
  await expect(page.getByLabel('Quantity of City bike')).toHaveValue('1');
});

test('an offline cold start shows the saved orders', async ({page, store}) => {
  const customer = await store.createCustomer();
  const order = await store.createConfirmedOrder(await store.createItem(), {
    customerId: customer.id,
  });
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Orders');
  await waitUntilPersisted(page, 'orderCache', order.id);

  await restartWithoutServer(page);
  await openDrawerScreen(page, 'Orders');

  await expect(page.getByText('Maya Chen').first()).toBeVisible();
});
