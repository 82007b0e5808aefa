import {readFile} from 'node:fs/promises';

import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';

test('an exported report has the figures on the screen', async ({
  page,
  store,
}) => {
  const bike = await store.createItem();
  const order = await store.createConfirmedOrder(bike, {qty: 3});
  await store.api.post(`/orders/${order.id}/refunds`, {
    amount: 1250,
    reason: 'Rain',
  });
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Reports');
  await expect(page.getByLabel('Net sales by day')).toBeVisible();
  await page.getByRole('tab', {name: 'Channels'}).click();
  await expect(page.getByRole('row', {name: 'In-store'})).toContainText(
    '$47.50',
  );

  await pressButton(page, 'Export');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Channels'}).click();

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\ufeffChannel,Net sales,Orders,Discounts,Tax,Commission\r\nIn-store,47.50,1,0.00,0.00,0.00\r\n',
  );
});

test('sorting by revenue lists an unrented item first', async ({
  page,
  store,
}) => {
  await store.createConfirmedOrder(await store.createItem());
  await store.createItem({name: 'Unicycle'});
  // The list recycles its cells, so their order in the document is not their order on the screen.
  const getRowTop = async name =>
    (await page.getByRole('row', {name}).boundingBox()).y;
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Reports');
  await page.getByRole('tab', {name: 'Items', exact: true}).click();

  await pressButton(page, 'Sort by Revenue');

  await expect
    .poll(
      async () =>
        (await getRowTop('Unicycle')) - (await getRowTop('City bike')),
    )
    .toBeLessThan(0);
});
