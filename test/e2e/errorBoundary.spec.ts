import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';

test('the cart survives a render error', async ({page, store}) => {
  await store.createItem();
  await page.route(/\/api-keys/, route =>
    route.fulfill({json: {data: [null]}}),
  );
  await signIn(page, store.login.user.email);
  await page.getByRole('button', {name: /^Add City bike,/}).click();

  await openDrawerScreen(page, 'Settings');
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('Quantity of City bike')).toHaveValue('1');
});
