import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {getAmount} from './orderActions';
import {getHeading, openCheckout} from './registerActions';

async function payHalfInCash(page) {
  await pressButton(page, 'Split payment');
  await pressButton(page, 'Half');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Exact cash');
}

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

test.beforeEach(async ({page, store}) => {
  await store.createItem();
  await openCheckout(page, store);
});

test('the remainder of a part payment is due at pickup', async ({page}) => {
  await payHalfInCash(page);

  await pressButton(page, 'Collect the rest later');

  await expect(getAmount(page, 'Due at pickup $10.00')).toBeVisible();
});

test('an equal second payment is recorded after a lost reply to the first', async ({
  page,
}) => {
  await page.route('**/api/payments', dropResponse, {times: 1});
  await payHalfInCash(page);

  await pressButton(page, 'Take the next payment');
  await pressButton(page, 'Exact cash');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
});
