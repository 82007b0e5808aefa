import {SETUP_CODE} from '../../dev/serverEnvironment';
import {
  createEmailAddress,
  createEmptyBusiness,
  PASSWORD,
} from '../api/storeFixture';
import {
  openDrawerScreen,
  openManageTab,
  pressButton,
  signIn,
} from './appActions';
import {expect, test} from './fixtures';
import {fillFields, submitSheet} from './formActions';

const ITEM_FIELDS = {Name: 'City bike', SKU: 'BIKE', 'Harbor Street': '3'};

const getItemTile = page =>
  page.getByRole('button', {name: 'Add City bike, $20.00, 3 available'});

async function startStep(page, doneCount, name) {
  await page.getByText(`${doneCount} of 5 done`).waitFor();
  await page.getByRole('button', {name}).click();
}

test('the checklist leads a new business to the Register', async ({page}) => {
  await page.goto('/');
  await pressButton(page, 'Set up a new business');
  await fillFields(page, {
    'Setup code': SETUP_CODE,
    'Business name': 'Coast Hire',
    'Your name': 'Noah Berg',
    'Your e-mail': createEmailAddress(),
    'New password': PASSWORD,
  });
  await page.getByRole('button', {name: 'Currency'}).click();
  await page.getByRole('button', {name: 'US Dollar (USD)'}).click();
  await pressButton(page, 'Create business');

  await startStep(page, 0, 'Add a location');
  await submitSheet(page, 'New location', {Name: 'Harbor Street'});
  await startStep(page, 1, 'Add a category');
  await submitSheet(page, 'New category', {Name: 'Bikes'});
  await startStep(page, 2, 'Add an item');
  await page.getByRole('dialog').getByText('Bikes').waitFor();
  await submitSheet(page, 'New item', ITEM_FIELDS);
  await startStep(page, 3, 'Set a price');
  await submitSheet(page, 'City bike', {Daily: '20'});
  await startStep(page, 4, 'Connect your merchant account');
  await submitSheet(page, 'Merchant account', {'Merchant account ID': 'MID-1'});
  await submitSheet(page, 'Card reader', {'Card reader ID': 'Counter'});

  await expect(getItemTile(page)).toBeEnabled();
  await expect(page.getByText('of 5 done')).toBeHidden();
});

test('an item created with 3 units shows 3 available on the Register', async ({
  page,
  server,
}) => {
  const {login} = await createEmptyBusiness(server.apiUrl);
  await signIn(page, login.user.email);

  await openManageTab(page, 'Locations');
  await pressButton(page, 'Add location');
  await submitSheet(page, 'New location', {Name: 'Harbor Street'});
  await page.getByRole('button', {name: 'Switch location'}).waitFor();
  await page.getByRole('tab', {name: 'Catalogue'}).click();
  await pressButton(page, 'Add item');
  await pressButton(page, 'Add category');
  await submitSheet(page, 'New category', {Name: 'Bikes'});
  await submitSheet(page, 'New item', {...ITEM_FIELDS, Daily: '20.00'});
  await openDrawerScreen(page, 'Register');

  await expect(getItemTile(page)).toContainText('3 available');
});
