import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';
import {submitSheet} from './formActions';

test.beforeEach(async ({page, store}) => {
  await store.createConfirmedOrder(await store.createItem(), {qty: 3});
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Cash drawer');
});

test('cash paid out lowers the cash on hand', async ({page}) => {
  await pressButton(page, 'Pay out');
  await page.getByLabel('Amount', {exact: true}).fill('12.50');
  await page.getByLabel('Reason').fill('Chain oil');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Cash on hand $47.50')).toBeVisible();
});

test('a short count is listed with its difference', async ({page}) => {
  await pressButton(page, 'Close drawer');
  await page.getByLabel('Counted cash').fill('58');
  await page.getByLabel('Float left in drawer').fill('25');
  await pressButton(page, 'Save count');

  await expect(page.getByRole('button', {name: '$2.00 short'})).toContainText(
    '$58.00',
  );
  await expect(page.getByLabel('Cash on hand $25.00')).toBeVisible();
});

test('cash paid in raises the cash on hand', async ({page}) => {
  await pressButton(page, 'Pay in');
  await submitSheet(page, 'Pay in', {Amount: '100', Reason: 'Float'});

  await expect(page.getByLabel('Cash on hand $160.00')).toBeVisible();
});
