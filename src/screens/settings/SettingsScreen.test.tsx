import {screen} from '@testing-library/react-native';

import {BUSINESS, STAFF_USER} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {selectThemePreference} from '../../features/preferencesSlice';
import {SettingsScreen} from './SettingsScreen';

it('stores the selected theme', async () => {
  const {store} = await renderScreen(SettingsScreen);

  await pressControl('radio', 'Light');

  expect(selectThemePreference(store.getState())).toBe('light');
});

it('renames the business before a location exists', async () => {
  const {apiStub} = await renderScreen(SettingsScreen, {
    locations: [],
    routes: {'PATCH /business': BUSINESS},
  });
  await pressButton(/^Coastline Rentals/);
  await enterText('Business name', 'Coast Hire');

  await pressButton('Save');

  expect(apiStub.getRequests('PATCH /business')[0]?.body).toEqual({
    name: 'Coast Hire',
    currency: 'USD',
  });
});

it('hides the Business section from staff', async () => {
  await renderScreen(SettingsScreen, {user: STAFF_USER});

  expect(await screen.findByText('Appearance')).toBeOnTheScreen();
  expect(screen.queryByText('Business')).toBeNull();
});
