import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {ADMIN_USER, createPage, STAFF_USER} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {UsersScreen} from './UsersScreen';

const EXPIRED_INVITATION = {
  id: 'invitation-1',
  email: 'priya@example.com',
  role: 'staff',
  locationIds: ['location-1'],
  canDiscount: false,
  canRefund: true,
  expiresAt: '2027-06-11T14:00:00.000Z',
};

const renderUsers = routes =>
  renderScreen(UsersScreen, {
    routes: {
      'GET /users': createPage([ADMIN_USER, STAFF_USER]),
      'GET /invitations': createPage([EXPIRED_INVITATION]),
      ...routes,
    },
  });

it('marks an expired invitation', async () => {
  await renderUsers();

  expect(await screen.findByText('Invitation expired')).toBeOnTheScreen();
});

it('sends an invitation with the chosen locations', async () => {
  const {apiStub} = await renderUsers({
    'POST /invitations': EXPIRED_INVITATION,
  });

  await pressButton('Invite a user');
  await enterText('E-mail', ' Noah@Example.com');
  await pressControl('checkbox', 'Lakeside');
  await pressButton('Send invitation');

  expect(apiStub.getRequests('POST /invitations')[0].body).toEqual({
    email: 'noah@example.com',
    role: 'staff',
    locationIds: ['location-1', 'location-2'],
    canDiscount: false,
    canRefund: true,
  });
});

it('asks for a location for staff', async () => {
  await renderUsers();

  await pressButton('Invite a user');
  await enterText('E-mail', 'noah@example.com');
  await pressControl('checkbox', 'Harbor Street');
  await pressButton('Send invitation');

  expect(
    await screen.findByText('Choose at least one location'),
  ).toBeOnTheScreen();
});

it('resends an invitation', async () => {
  await renderUsers({
    'POST /invitations/invitation-1/resend': EXPIRED_INVITATION,
  });

  await pressButton(/priya@example.com/);
  await pressButton('Resend');

  expect(
    await screen.findByText('New code sent to priya@example.com'),
  ).toBeOnTheScreen();
});

it('deactivates a user after a confirmation', async () => {
  const {apiStub} = await renderUsers({'PATCH /users/user-2': STAFF_USER});

  await pressButton(/Sam Okafor/);
  await pressButton('Deactivate user');
  await pressButton('Deactivate');

  expect(apiStub.getRequests('PATCH /users/user-2')[0].body).toEqual({
    active: false,
  });
});

it('sends no access fields when only the name changes', async () => {
  const {apiStub} = await renderUsers({'PATCH /users/user-2': STAFF_USER});

  await pressButton(/Sam Okafor/);
  await enterText('Name', 'Samuel Okafor');
  await pressButton('Save');

  expect(apiStub.getRequests('PATCH /users/user-2')[0].body).toEqual({
    displayName: 'Samuel Okafor',
  });
});

it('reactivates a user', async () => {
  const {apiStub} = await renderUsers({
    'GET /users': createPage([{...STAFF_USER, active: false}]),
    'PATCH /users/user-2': STAFF_USER,
  });

  await pressButton(/Sam Okafor/);
  await pressButton('Reactivate');

  expect(apiStub.getRequests('PATCH /users/user-2')[0].body.active).toBe(true);
});

it('shows why the last Admin cannot be demoted', async () => {
  await renderUsers({
    'PATCH /users/user-1': new ApiError(
      'last_admin',
      'This is the only active Admin.',
    ),
  });

  await pressButton(/Alex Rivera/);
  await pressControl('radio', 'Staff');
  await pressControl('checkbox', 'Lakeside');
  await pressButton('Save');

  expect(
    await screen.findByText('This is the only active Admin.'),
  ).toBeOnTheScreen();
});
