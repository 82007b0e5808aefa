import {payByReader} from '../api/terminalFixture';
import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';

test('an Admin corrects a mistyped API key that the connection test names', async ({
  page,
  store,
  terminal,
}) => {
  const {endpointUrl, apiKey} = terminal.credentials;
  await store.api.put('/merchant-account', {
    type: 'standalone',
    merchantAccountId: 'MID-2',
  });
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Settings');

  await page.getByRole('button', {name: 'Merchant account'}).click();
  await page.getByRole('radio', {name: 'Connected reader'}).click();
  await page.getByLabel('Terminal API address').fill(endpointUrl);
  await page.getByLabel('API key', {exact: true}).fill('mistyped');
  await pressButton(page, 'Save');
  await expect(page.getByText('refused the API key')).toBeVisible();

  await page.getByRole('button', {name: 'Merchant account'}).click();
  await page.getByLabel('API key', {exact: true}).fill(apiKey);
  await pressButton(page, 'Save');
  await expect(page.getByText('Ready', {exact: true})).toBeVisible();
});

test('a reader paired in Settings takes the next payment', async ({
  page,
  store,
  terminal,
}) => {
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Settings');

  await page.getByRole('button', {name: 'Card reader'}).click();
  await page.getByLabel('Card reader ID').fill('V400m-123456789');
  await pressButton(page, 'Test connection');
  await expect(page.getByText('Reader ready')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByText('V400m-123456789', {exact: true})).toBeVisible();

  await payByReader(store, await store.createDraft(await store.createItem()));
  expect(terminal.getRequests('Payment')).toMatchObject([
    {MessageHeader: {POIID: 'V400m-123456789'}},
  ]);
});
