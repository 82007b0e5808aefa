import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';

test.beforeEach(async ({page, store}) => {
  const customer = await store.createCustomer({phone: '(415) 555-0134'});
  await store.createCustomer({name: 'Ravi Rao'});
  await store.checkInOrder(
    await store.createOutOrder(await store.createItem(), {
      customerId: customer.id,
    }),
  );
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Customers');
  await page.getByRole('button', {name: 'Ravi Rao'}).waitFor();
});

test('a phone search leads to the rental history', async ({page}) => {
  await page
    .getByRole('searchbox', {name: 'Name, e-mail or phone'})
    .fill('+1 415.555.0134');
  await expect(page.getByRole('button', {name: 'Ravi Rao'})).toBeHidden();

  await page.getByRole('button', {name: 'Maya Chen'}).click();

  await expect(page.getByRole('button', {name: '#1001'})).toContainText(
    '$20.00',
  );
});

test('saved notes appear on the customer', async ({page}) => {
  await page.getByRole('button', {name: 'Maya Chen'}).click();

  await pressButton(page, 'Edit');
  await page.getByRole('dialog').getByLabel('Notes').fill('Frame size M');
  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Frame size M')).toBeVisible();
});

test('a known phone number offers the existing customer', async ({
  page,
  store,
}) => {
  await pressButton(page, 'Add customer');
  await page.getByRole('dialog').getByLabel('Name').fill('M. Chen');
  await page.getByRole('dialog').getByLabel('Phone').fill('4155550134');
  await pressButton(page, 'Save');

  await page
    .getByRole('dialog', {name: 'Already a customer?'})
    .getByRole('button', {name: 'Maya Chen'})
    .click();

  await expect(page.getByRole('heading', {name: 'Maya Chen'})).toBeVisible();
  expect((await store.api.get('/customers')).data).toHaveLength(2);
});

test('a new rental starts with the customer in the cart', async ({page}) => {
  await page.getByRole('button', {name: 'Maya Chen'}).click();

  await pressButton(page, 'New rental');

  await expect(page.getByRole('button', {name: 'Ravi Rao'})).toBeHidden();
  await expect(
    page.getByRole('button', {name: 'Maya Chen'}).first(),
  ).toBeVisible();
});

test('an erased customer leaves the list', async ({page}) => {
  await page.getByRole('button', {name: 'Maya Chen'}).click();

  await pressButton(page, 'Erase personal data');
  await pressButton(page, 'Erase');

  await expect(page.getByText('Maya Chen')).toHaveCount(0);
});
