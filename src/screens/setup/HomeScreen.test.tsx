import {screen} from '@testing-library/react-native';

import {STAFF_USER} from '../../../test/fixtures';
import {ADMIN_CATALOGUE_ROUTES} from '../../../test/manageFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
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

it('requests no setup progress for staff', async () => {
  const {apiStub} = await renderHome(EMPTY_PROGRESS, {user: STAFF_USER});

  expect(apiStub.getRequests(PROGRESS_ROUTE)).toEqual([]);
});
