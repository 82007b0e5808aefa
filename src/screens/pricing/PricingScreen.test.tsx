import {fireEventAsync, screen} from '@testing-library/react-native';

import {ADMIN_CATALOGUE_ROUTES} from '../../../test/manageFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {PricingScreen} from './PricingScreen';

const SAVE_ROUTE = 'PUT /items/item-1/price-tiers';

function renderLinkedItem() {
  return renderScreen(PricingScreen, {
    params: {itemId: 'item-1'},
    routes: ADMIN_CATALOGUE_ROUTES,
  });
}

async function enterDefaultRate(label: string, text: string) {
  const [defaultInput] = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(defaultInput!, text);
}

it('explains the price of 8 days', async () => {
  await renderLinkedItem();

  expect(
    await screen.findByText('1 week at $100.00 + 1 day at $20.00'),
  ).toBeOnTheScreen();
  expect(screen.getByText('$120.00')).toBeOnTheScreen();
});

it("combines a location's override with the other defaults", async () => {
  await renderLinkedItem();

  expect(
    await screen.findByText('1 week at $100.00 + 1 day at $25.00'),
  ).toBeOnTheScreen();
});

it('previews a rate before it is saved', async () => {
  await renderLinkedItem();

  await enterDefaultRate('Daily', '10');

  expect(screen.getByText('8 days at $10.00')).toBeOnTheScreen();
});

it('omits the tier of a cleared rate', async () => {
  const {apiStub} = await renderLinkedItem();
  await enterDefaultRate('Weekly', '');

  await pressButton('Save');

  expect(apiStub.getRequests(SAVE_ROUTE)[0]?.body.priceTiers).toEqual([
    {locationId: null, unit: 'day', amount: 2000},
    {locationId: 'location-2', unit: 'day', amount: 2500},
  ]);
});

it('omits the tiers of a removed override', async () => {
  const {apiStub} = await renderLinkedItem();
  await pressButton('Remove override for Lakeside');

  await pressButton('Save');

  expect(apiStub.getRequests(SAVE_ROUTE)[0]?.body.priceTiers).toEqual([
    {locationId: null, unit: 'day', amount: 2000},
    {locationId: null, unit: 'week', amount: 10000},
  ]);
});

it('does not save an invalid rate as a blank one', async () => {
  const {apiStub} = await renderLinkedItem();
  await enterDefaultRate('Daily', 'twenty');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(apiStub.getRequests(SAVE_ROUTE)).toEqual([]);
});
