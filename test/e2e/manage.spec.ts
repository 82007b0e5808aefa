import sharp from 'sharp';

import {
  openDrawerScreen,
  openManageTab,
  pressButton,
  signIn,
} from './appActions';
import {expect, test} from './fixtures';
import {fillFields, submitSheet} from './formActions';

test.beforeEach(async ({page, store}) => {
  await store.createItem();
  await signIn(page, store.login.user.email);
});

const openItem = page => page.getByRole('button', {name: /^City bike/}).click();

async function choosePhoto(page, buffer) {
  await openManageTab(page, 'Catalogue');
  await openItem(page);
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({name: 'bike.png', mimeType: 'image/png', buffer});
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
}

test("an uploaded photo appears on the item's tile", async ({page}) => {
  const image = sharp({
    create: {width: 2048, height: 1024, channels: 3, background: 'teal'},
  });
  await choosePhoto(page, await image.png().toBuffer());

  await submitSheet(page, 'Edit item');
  await openDrawerScreen(page, 'Register');

  await expect(
    page.getByRole('button', {name: 'Add City bike'}).locator('img'),
  ).toHaveJSProperty('naturalWidth', 1024);
});

test('a file that is not a photo is reported in the form', async ({page}) => {
  await choosePhoto(page, Buffer.from('name,sku'));

  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'This file cannot be read as a photo.',
  );
});

test("an override changes the price on the location's Register", async ({
  page,
  store,
}) => {
  await page.getByRole('button', {name: 'Add City bike'}).waitFor();
  await store.createLocation({name: 'Lakeside'});
  await page.reload();
  await openManageTab(page, 'Pricing');
  await openItem(page);
  await pressButton(page, 'Add location override');
  await pressButton(page, 'Harbor Street');
  await fillFields(page.getByRole('group', {name: 'Harbor Street'}), {
    Daily: '25',
  });

  await submitSheet(page, 'City bike');
  await openDrawerScreen(page, 'Register');

  await expect(page.getByRole('button', {name: 'Add City bike'})).toContainText(
    '$25.00',
  );
});

test.describe('the location form', () => {
  test.beforeEach(async ({page}) => {
    await openManageTab(page, 'Locations');
    await pressButton(page, 'Add location');
  });

  test("starts with the device's time zone", async ({page}) => {
    await expect(page.getByRole('button', {name: 'Time zone'})).toContainText(
      'Tokyo',
    );
  });

  test('saves a time zone found by search', async ({page}) => {
    await page.getByRole('button', {name: 'Time zone'}).click();
    await page.getByRole('searchbox').fill('new york');
    await page.getByRole('button', {name: 'New York'}).click();

    await submitSheet(page, 'New location', {Name: 'Lakeside'});

    await expect(page.getByRole('button', {name: /^Lakeside/})).toContainText(
      'New York',
    );
  });

  test('keeps the typed text beside an inline error', async ({page}) => {
    await fillFields(page, {Name: 'Lakeside', 'Tax rate': '825'});

    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toHaveText('Enter 100 or less');
    await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue(
      'Lakeside',
    );
    await expect(page.getByRole('textbox', {name: 'Tax rate'})).toHaveValue(
      '825',
    );
  });
});
