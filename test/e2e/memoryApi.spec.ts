import {startLoopbackServer} from '../../dev/loopbackServer';
import {createMemoryApp} from '../../dev/memoryApi/app';
import {createMemoryStore} from '../../dev/memoryApi/store';
import {serveBuiltPreview} from '../../dev/previewServer';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/seed/logins';
import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test as baseTest} from './fixtures';
import {getAmount} from './orderActions';
import {getHeading, getTile} from './registerActions';

// This `baseURL` does not depend on the `server` fixture, so no database is created.
const test = baseTest.extend({
  baseURL: async ({}, provideFixture) => {
    const api = await startLoopbackServer(createMemoryApp(createMemoryStore()));
    const preview = await serveBuiltPreview(api.url);
    await provideFixture(preview.url);
    await preview.stop();
    await api.stop();
  },
});

test('a rental goes from sign-in to check-in on the in-memory API', async ({
  page,
}) => {
  const responses = [];
  page.on('response', response => responses.push(response));

  await signIn(page, TEST_LOGINS.admin.email, TEST_PASSWORD);
  await page.getByText('Harbor Street', {exact: true}).click();
  await getTile(page, '2-person tent').click();
  await pressButton(page, 'Checkout');
  await pressButton(page, 'Take $77.06 in cash');
  await pressButton(page, 'Check out');
  await expect(getHeading(page, 'Checked out')).toBeVisible();
  await pressButton(page, 'New rental');
  await openDrawerScreen(page, 'Returns');
  await page.getByRole('button', {name: '#1001'}).click();
  await pressButton(page, 'Confirm check-in');
  await expect(getAmount(page, 'Hand over $50.00 in cash')).toBeVisible();
  await pressButton(page, 'Done');
  await openDrawerScreen(page, 'Orders');
  await page.getByRole('tab', {name: 'Completed'}).click();

  await expect(page.getByRole('button', {name: '#1001'})).toBeVisible();
  const failedUrls = responses
    .filter(response => response.status() >= 500)
    .map(response => response.url());
  expect(failedUrls).toEqual([]);
});
