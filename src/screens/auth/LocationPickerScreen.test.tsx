import {screen} from '@testing-library/react-native';

import {
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
  STAFF_USER,
} from '../../../test/fixtures';
import {renderApp, submitSignIn} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

it('activates the picked location', async () => {
  await renderApp();
  await submitSignIn();

  await pressButton('Lakeside');

  expect(
    await screen.findByLabelText('Switch location, Lakeside'),
  ).toBeOnTheScreen();
});

it('is skipped when only one location is active', async () => {
  await renderApp({
    locations: [{...HARBOR_LOCATION, active: false}, LAKESIDE_LOCATION],
  });

  await submitSignIn();

  expect(
    await screen.findByLabelText('Switch location, Lakeside'),
  ).toBeOnTheScreen();
});

it('switches location from the header', async () => {
  await renderApp({user: STAFF_USER});
  await submitSignIn();
  await pressButton('Harbor Street');

  await pressButton('Switch location, Harbor Street');
  await pressButton('Lakeside');

  expect(
    await screen.findByLabelText('Switch location, Lakeside'),
  ).toBeOnTheScreen();
});

it('tells staff without a location what to do', async () => {
  await renderApp({user: STAFF_USER, locations: []});

  await submitSignIn();

  expect(
    await screen.findByText(
      'Ask an Admin to add you to a location, then check again.',
    ),
  ).toBeOnTheScreen();
});

it('limits an Admin without a location to the screens that need none', async () => {
  await renderApp({locations: []});

  await submitSignIn();

  const links = await screen.findAllByRole('link');
  expect(links.map(link => link.props.accessibilityLabel)).toEqual([
    'Register',
    'Manage',
    'Settings',
  ]);
});

it('hides the Admin screens from staff', async () => {
  await renderApp({user: STAFF_USER, locations: [HARBOR_LOCATION]});

  await submitSignIn();

  await screen.findByRole('link', {name: 'Orders'});
  expect(screen.queryByRole('link', {name: /Manage|Reports/})).toBeNull();
});
