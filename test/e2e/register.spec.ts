import {inviteStaff} from '../api/invitationFixture';
import {pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';
import {getAmount} from './orderActions';
import {
  getHeading,
  getTile,
  openRegister,
  startCheckout,
} from './registerActions';

/** The store's location is in UTC, so `instant` is also its wall-clock time. */
async function pickInstant(page, buttonName, instant) {
  await page.getByRole('button', {name: buttonName}).click();
  const picker = page.getByRole('dialog', {name: 'Date picker'});
  await picker.locator('input').fill(instant.slice(0, 16));
  await pressButton(picker, 'Done');
}

async function applyCode(page, option, code) {
  await pressButton(page, option);
  await page.getByLabel(`${option} code`).fill(code);
  await pressButton(page, 'Apply');
}

test('an item booked out for an overlapping period cannot be added', async ({
  page,
  store,
}) => {
  await store.createConfirmedOrder(await store.createItem(), {
    qty: 3,
    startHours: 30,
  });
  await openRegister(page, store);
  await expect(getTile(page)).toContainText('3 available');

  await pickInstant(page, /^From/, store.getInstant(36));

  await expect(getTile(page)).toContainText('0 available');
  await expect(getTile(page)).toBeDisabled();
});

test('eight days cost a week plus a day', async ({page, store}) => {
  await store.createItem({priceTiers: {day: 2000, week: 10000}});
  await openRegister(page, store);

  await pickInstant(page, /^From/, store.getInstant(24));
  await pickInstant(page, /^Due back/, store.getInstant(216));
  await getTile(page).click();

  await expect(page.getByText('1 week + 1 day')).toBeVisible();
  await expect(getAmount(page, 'Subtotal $120.00')).toBeVisible();
});

test('a used-up coupon leaves the total unchanged', async ({page, store}) => {
  await store.api.post('/coupons', {
    code: 'SAVE10',
    type: 'percent',
    value: 10,
    maxUses: 1,
  });
  await store.createConfirmedOrder(await store.createItem(), {
    couponCode: 'SAVE10',
  });
  await openRegister(page, store);
  await getTile(page).click();

  await applyCode(page, 'Coupon', 'SAVE10');

  await expect(page.getByText('Coupon no longer valid')).toBeVisible();
  await expect(getAmount(page, 'Due now $20.00')).toBeVisible();
});

test('an affiliate code earns its commission', async ({page, store}) => {
  await store.api.post('/affiliates', {
    name: 'Harbor Hotel',
    code: 'HOTEL',
    commissionPct: 5,
  });
  await store.createItem({priceTiers: {day: 10000}});
  await openRegister(page, store);
  await getTile(page).click();

  await applyCode(page, 'Affiliate', 'hotel');
  const draft = await startCheckout(page);
  await pressButton(page, 'Exact cash');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  expect(await store.getOrder(draft)).toMatchObject({
    status: 'confirmed',
    commission: 500,
  });
});

test("switching location shows that location's stock without a sign-in", async ({
  page,
  store,
  server,
}) => {
  const item = await store.createItem();
  const lakeside = await store.createLocation({name: 'Lakeside Pier'});
  await store.api.put(`/items/${item.id}/stock`, {
    stock: [
      {locationId: store.location.id, units: 3},
      {locationId: lakeside.id, units: 7},
    ],
  });
  const staff = await inviteStaff(server, store, {
    locationIds: [store.location.id, lakeside.id],
  });
  await signIn(page, staff.email);
  await page.getByText('Harbor Street').click();
  await expect(getTile(page)).toContainText('3 available');

  await pressButton(page, 'Switch location, Harbor Street');
  await page.getByText('Lakeside Pier').click();

  await expect(getTile(page)).toContainText('7 available');
});

test('a start without the server shows the saved cart with no counts', async ({
  page,
  store,
}) => {
  await store.createItem();
  await openRegister(page, store);
  await getTile(page).click();
  await page.waitForFunction(
    "localStorage.getItem('storage:persist:cart')?.includes('City bike')",
  );

  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await expect(getTile(page)).toContainText('Stock unknown');
  await expect(getAmount(page, 'Due now $20.00')).toBeVisible();
});

test('a keyboard-style scanner adds one item after another', async ({
  page,
  store,
}) => {
  await store.createItem({sku: 'BIKE-1'});
  await store.createItem({
    name: 'Helmet',
    sku: 'HELM-1',
    priceTiers: {day: 500},
  });
  await openRegister(page, store);
  await expect(getTile(page)).toBeVisible();

  await page
    .getByRole('searchbox')
    .pressSequentially('BIKE-1\nHELM-1\nHELM-1\n');

  await expect(getAmount(page, 'Due now $30.00')).toBeVisible();
});

test("the camera opens the order of a receipt's barcode", async ({
  page,
  store,
}) => {
  const customer = await store.createCustomer();
  const order = await store.createConfirmedOrder(await store.createItem(), {
    customerId: customer.id,
  });
  await openRegister(page, store);

  await pressButton(page, 'Scan barcode');
  await page.getByRole('textbox', {name: 'Barcode'}).fill(`#${order.number}`);
  await pressButton(page, 'Simulate scan');

  await expect(page.getByText('Maya Chen')).toBeVisible();
});
