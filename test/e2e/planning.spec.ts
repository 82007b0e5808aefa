import {formatInTimezone} from '@dueback/domain/time/format';

import {createDowntime, createStockedLocation} from '../api/planningFixture';
import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';
import {
  fillField,
  getOrderDetails,
  openOrder,
  signInToScreen,
} from './orderActions';

async function signInAtHarborStreet(page, store) {
  await signIn(page, store.login.user.email);
  await page.getByText('Harbor Street').click();
}

const getTile = page => page.getByRole('button', {name: /^Add City bike/});

test("a transfer clears the shortage that a damaged return causes for tomorrow's order", async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 1});
  await createStockedLocation(store, item, 2);
  await store.createOutOrder(item, {endHours: 2});
  const order = await store.createConfirmedOrder(item, {startHours: 24});
  await signInAtHarborStreet(page, store);
  await openDrawerScreen(page, 'Returns');
  await page.getByRole('button', {name: '#1001'}).click();
  await page.getByRole('radio', {name: 'Damaged'}).click();
  await pressButton(page, 'Confirm check-in');
  await pressButton(page, 'Done');

  await openDrawerScreen(page, 'Today');
  await page
    .getByRole('button', {name: /Short 1 × City bike.*#1002.*Out of service/})
    .click();
  await pressButton(page, 'Transfer 1 from Lakeside');

  await expect(page.getByRole('region', {name: 'Pickups'})).toBeVisible();
  await expect(page.getByRole('region', {name: 'Shortages'})).toBeHidden();
  expect((await store.getOrder(order)).hasShortage).toBe(false);
});

test("another item clears a shortage from the order's detail", async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 1});
  await store.createItem({name: 'Road bike'});
  const order = await store.createConfirmedOrder(item, {startHours: 24});
  await createDowntime(store, item);
  await openOrder(page, store, order);

  await pressButton(page, 'Fix');
  await pressButton(page, 'Use 1 × Road bike');

  await expect(getOrderDetails(page)).toContainText('1 × Road bike');
  await expect(getOrderDetails(page)).not.toContainText('Short');
});

test('a damaged unit that is back in service can be rented', async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 2});
  await store.checkInOrder(await store.createOutOrder(item, {qty: 2}), {
    condition: 'damaged',
  });
  await signInToScreen(page, store, 'Today');
  await pressButton(page, '2 out of service');

  await page.getByRole('button', {name: /2 × City bike.*Damaged/}).click();
  await fillField(page, 'Units', '1');
  await pressButton(page, 'Put back in service');

  await expect(
    page.getByRole('button', {name: /1 × City bike.*Damaged/}),
  ).toBeVisible();
  expect(await store.getAvailableUnits(item)).toBe(1);
});

test('a transfer names the order that it would leave short', async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 1});
  await store.createLocation({name: 'Lakeside'});
  await store.createConfirmedOrder(item, {startHours: 24});
  await signInAtHarborStreet(page, store);
  await openDrawerScreen(page, 'Today');
  await pressButton(page, 'Transfers');
  await pressButton(page, 'New transfer');
  await pressButton(page, 'Item');
  await page.getByRole('button', {name: /City bike/}).click();

  await pressButton(page, 'Transfer');
  await expect(
    page.getByText('This leaves 1 order short: #1001.'),
  ).toBeVisible();
  await pressButton(page, 'Transfer anyway');

  await expect(page.getByText('Harbor Street → Lakeside')).toBeVisible();
});

test('a Calendar cell starts a rental on its day', async ({page, store}) => {
  const item = await store.createItem();
  await store.createConfirmedOrder(item, {startHours: 72});
  const dayLabel = formatInTimezone(store.getInstant(72), 'UTC', 'EEE d MMM');
  await signInToScreen(page, store, 'Calendar');

  await pressButton(page, `City bike, ${dayLabel}, 2 free`);
  await expect(page.getByRole('dialog')).toContainText('#1001');
  await pressButton(page, 'Start a rental');

  await expect(getTile(page)).toHaveAccessibleName(/1 in cart/);
  await expect(page.getByText(`${dayLabel}, 9:00 AM`).first()).toBeVisible();
});

test('a tile shows where its item is available after another tablet adds downtime', async ({
  page,
  store,
}) => {
  const item = await store.createItem({units: 1});
  await createStockedLocation(store, item, 2);
  await signInAtHarborStreet(page, store);
  await expect(getTile(page)).toBeEnabled();

  await createDowntime(store, item, {endAt: store.getInstant(48)});

  await expect(getTile(page)).toBeDisabled();
  await expect(page.getByText('2 at Lakeside')).toBeVisible();
  await expect(
    page.getByText(
      `Free ${formatInTimezone(store.getInstant(48), 'UTC', 'EEE h:mm a')}`,
    ),
  ).toBeVisible();
});
