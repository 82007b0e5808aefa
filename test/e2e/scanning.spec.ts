import {openDrawerScreen, pressButton, scanCode} from './appActions';
import {expect, test} from './fixtures';
import {getAmount, signInToScreen} from './orderActions';
import {getHeading, getTile, openRegister} from './registerActions';

test('a scan after a tap on a tile adds the scanned item', async ({
  page,
  store,
}) => {
  await store.createItem();
  await store.createItem({
    name: 'Helmet',
    sku: 'HELM-1',
    priceTiers: {day: 500},
  });
  await openRegister(page, store);
  await getTile(page).click();

  await scanCode(page, 'HELM-1');

  await expect(getAmount(page, 'Due now $25.00')).toBeVisible();
});

test('scanning resumes after a sheet closes', async ({page, store}) => {
  await store.createItem({sku: 'BIKE-1'});
  await openRegister(page, store);
  await getTile(page).waitFor();
  await pressButton(page, 'Add customer');
  await pressButton(page, 'Close');

  await scanCode(page, 'BIKE-1');
  await scanCode(page, 'BIKE-1');

  await expect(getAmount(page, 'Due now $40.00')).toBeVisible();
});

test('a receipt scanned on Returns opens its check-in', async ({
  page,
  store,
}) => {
  const order = await store.createOutOrder(await store.createItem());
  await signInToScreen(page, store, 'Orders');
  await page.getByRole('searchbox', {name: 'Order number'}).click();
  await openDrawerScreen(page, 'Returns');

  await scanCode(page, `#${order.number}`);

  await expect(getHeading(page, 'Check in')).toBeVisible();
});
