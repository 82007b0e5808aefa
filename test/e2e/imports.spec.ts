import {readFile} from 'node:fs/promises';

import {
  openDrawerScreen,
  openManageTab,
  pressButton,
  signIn,
} from './appActions';
import {expect, test} from './fixtures';
import {getHeading, getTile, startCheckout} from './registerActions';

async function chooseFile(page, text) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

test('an imported item can be rented', async ({page, store}) => {
  await signIn(page, store.login.user.email);
  await openManageTab(page, 'Catalogue');
  await pressButton(page, 'Import');
  await chooseFile(
    page,
    'Gear list\nItem;Qty;Price\nCanoe;2;42,50\nPaddle;6;3,00\nDry bag;-1;2,00',
  );
  await pressButton(page, 'Import 2 items');
  await expect(
    page.getByText('Qty “-1”: This number cannot be negative.'),
  ).toBeVisible();
  await pressButton(page, 'Done');

  await openDrawerScreen(page, 'Register');
  await getTile(page, 'Canoe').click();
  const draft = await startCheckout(page);
  await pressButton(page, 'Exact cash');
  await pressButton(page, 'Check out');

  await expect(getHeading(page, 'Checked out')).toBeVisible();
  expect(await store.getOrder(draft)).toMatchObject({
    status: 'out',
    total: 4250,
  });
});

test('an Admin resolves two columns for one field', async ({page, store}) => {
  await page.setViewportSize({width: 390, height: 844});
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Customers');
  await pressButton(page, 'Import customers');
  await chooseFile(page, 'Name,Phone,Mobile\nIda Berg,555 0100,555 0199');

  await pressButton(page, 'Show columns');
  await page.getByRole('button', {name: '555 0100'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Skip'}).click();
  await pressButton(page, 'Import 1 customer');
  await pressButton(page, 'Done');

  await expect(
    page.getByRole('button', {name: /Ida Berg.*555 0199/}),
  ).toBeVisible();
});

test('an Admin exports the orders from Settings', async ({page, store}) => {
  await store.createConfirmedOrder(await store.createItem());
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Settings');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export orders');
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '1 × City bike',
  );
});
