import {screen} from '@testing-library/react-native';

import {BUSINESS, HARBOR_LOCATION, STAFF_USER} from '../../../test/fixtures';
import {ADMIN_CATALOGUE_ROUTES} from '../../../test/manageFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {HomeScreen} from './HomeScreen';

const PROGRESS_ROUTE = 'GET /business/setup-progress';
const EMPTY_PROGRESS = {hasCategory: false, firstItemId: null, hasPrice: false};

function renderHome(progress: object, options = {}) {
  return renderScreen(HomeScreen, {
    routes: {...ADMIN_CATALOGUE_ROUTES, [PROGRESS_ROUTE]: progress},
    ...options,
  });
}

it('blocks the item step until there is a location', async () => {
  await renderHome(EMPTY_PROGRESS, {locations: []});

  expect(
    await screen.findByRole('button', {name: /Add an item/}),
  ).toBeDisabled();
});

it('blocks the import until there is a location for its units', async () => {
  await renderHome(EMPTY_PROGRESS, {locations: []});

  expect(
    await screen.findByRole('button', {name: /Import items/}),
  ).toBeDisabled();
});

it('counts the steps that are done', async () => {
  await renderHome({...EMPTY_PROGRESS, hasCategory: true});

  expect(await screen.findByText('3 of 5 done')).toBeOnTheScreen();
});

it('replaces the checklist with a strip once there is an item', async () => {
  await renderHome({hasCategory: true, firstItemId: 'item-1', hasPrice: false});

  expect(await screen.findByText('Next: Set a price')).toBeOnTheScreen();
  expect(screen.queryByText('Add a location')).toBeNull();
});

it("opens the first item's rates from the price step", async () => {
  await renderHome({hasCategory: true, firstItemId: 'item-1', hasPrice: false});

  await pressButton('Set a price');

  expect(await screen.findByText('Price preview')).toBeOnTheScreen();
});

it('offers to pair a reader once the merchant account is saved', async () => {
  const {apiStub} = await renderHome(EMPTY_PROGRESS, {
    business: {...BUSINESS, merchantAccountId: null, merchantAccountType: null},
    locations: [{...HARBOR_LOCATION, readerId: null}],
  });
  apiStub.stubRoute('PUT /merchant-account', {connected: true});

  await pressButton(/Connect your merchant account/);
  await enterText('Merchant account ID', 'MID-1');
  await pressButton('Save');

  expect(await screen.findByLabelText('Card reader ID')).toBeOnTheScreen();
});

it('requests no setup progress for staff', async () => {
  const {apiStub} = await renderHome(EMPTY_PROGRESS, {user: STAFF_USER});

  expect(apiStub.getRequests(PROGRESS_ROUTE)).toEqual([]);
});
