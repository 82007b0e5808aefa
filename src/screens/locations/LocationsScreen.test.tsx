import {screen} from '@testing-library/react-native';

import {
  createPage,
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {LocationsScreen} from './LocationsScreen';

const UPDATE_ROUTE = 'PATCH /locations/location-2';

function renderLocations() {
  return renderScreen(LocationsScreen, {
    routes: {
      'GET /locations': createPage([
        HARBOR_LOCATION,
        {...LAKESIDE_LOCATION, active: false},
      ]),
      [UPDATE_ROUTE]: LAKESIDE_LOCATION,
    },
  });
}

it('sends only the changed tax rate', async () => {
  const {apiStub} = await renderLocations();
  await pressButton(/^Lakeside/);
  await enterText('Tax rate', '8,875');

  await pressButton('Save');

  expect(apiStub.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({
    taxRatePct: 8.875,
  });
});

it('reactivates an inactive location', async () => {
  const {apiStub} = await renderLocations();
  await pressButton(/^Lakeside/);
  await pressControl('switch', 'Active');

  await pressButton('Save');

  expect(apiStub.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({active: true});
});

it('hides the locations that do not match the search', async () => {
  await renderLocations();

  await enterText('Search locations', 'lake');

  expect(await screen.findByText('Lakeside')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Street')).toBeNull();
});
