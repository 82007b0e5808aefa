import {ApiClient} from '../../dev/apiClient';
import {createStorefront} from '../api/storefrontFixture';
import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test as baseTest} from './fixtures';

const test = baseTest.extend({
  storefront: async ({store}, provideFixture) =>
    provideFixture(await createStorefront(store, await store.createItem())),
});

const getOrderRows = page =>
  page
    .getByRole('button', {name: /Jordan Ellis/})
    .filter({hasText: 'City bike'});

async function signInWithStream(page, store) {
  const streamRequest = page.waitForRequest(/\/orders\/stream/);
  await signIn(page, store.login.user.email);
  await streamRequest;
}

test('a paid online order appears in the open list as confirmed', async ({
  page,
  store,
  storefront,
}) => {
  await signInWithStream(page, store);
  await openDrawerScreen(page, 'Orders');

  await storefront.postOrder();

  await expect(getOrderRows(page)).toContainText('Online');
  await expect(getOrderRows(page)).toContainText('Confirmed');
});

test('posting an order again adds no row', async ({
  page,
  store,
  storefront,
}) => {
  await signInWithStream(page, store);
  await openDrawerScreen(page, 'Orders');

  await storefront.postOrder({externalRef: 'WEB-1'});
  await storefront.postOrder({externalRef: 'WEB-1'});
  await storefront.postOrder({customer: {name: 'Last Customer'}});

  await page.getByText('Last Customer').first().waitFor();
  await expect(getOrderRows(page)).toHaveCount(1);
});

test('an online order badges Orders while the stream is blocked', async ({
  page,
  store,
  storefront,
}) => {
  await page.route(/\/orders\/stream/, route => route.abort());
  await signInWithStream(page, store);

  await storefront.postOrder();

  await expect(page.getByRole('link', {name: 'Orders, 1 new'})).toBeVisible();
});

test("an online order lowers the Register's count", async ({
  page,
  store,
  storefront,
}) => {
  await signInWithStream(page, store);
  await page.getByText('3 available').waitFor();

  await storefront.postOrder({
    startAt: store.getInstant(0),
    endAt: store.getInstant(24),
  });

  await expect(
    page.getByRole('button', {name: /^Add City bike,/}),
  ).toContainText(/2 (available|left)/);
});

test('a key created in Settings reaches the storefront routes', async ({
  page,
  server,
  store,
}) => {
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Settings');

  await pressButton(page, 'New key');
  await page.getByRole('dialog').getByLabel('Name').fill('Web shop');
  await pressButton(page, 'Create key');

  const key = await page.getByText(/^dueback_/).textContent();
  const {data} = await new ApiClient(server.apiUrl, key).get(
    '/storefront/locations',
  );
  expect(data).toMatchObject([{name: 'Harbor Street'}]);
});
