import {ApiError} from '@dueback/domain/api/errors';
import {act, screen} from '@testing-library/react-native';

import {NETWORK_ERROR} from '../../../test/apiStub';
import {HARBOR_LOCATION} from '../../../test/fixtures';
import {renderApp, submitSignIn} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

async function renderSignedInApp() {
  const app = await renderApp({locations: [HARBOR_LOCATION]});
  await submitSignIn();
  await screen.findByLabelText('Switch location, Harbor Street');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

it('shows an invalid e-mail address inline', async () => {
  await renderApp();

  await submitSignIn('admin');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a valid e-mail address',
  );
});

it('sends a normalized e-mail address', async () => {
  const {apiStub} = await renderApp();

  await submitSignIn(' Admin@Example.com ');

  expect(apiStub.getRequests('POST /auth/login')[0]?.body).toEqual({
    email: 'admin@example.com',
    password: 'test-password',
  });
});

it('shows the refusal of the server inline', async () => {
  await renderApp({
    routes: {
      'POST /auth/login': new ApiError(
        'invalid_credentials',
        'Wrong e-mail or password.',
      ),
    },
  });

  await submitSignIn();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Wrong e-mail or password.',
  );
});

it('persists no token outside the keystore', async () => {
  const {deviceServices} = await renderSignedInApp();

  expect([...deviceServices.storage.entries.values()].join()).not.toMatch(
    /access-1|refresh-1/,
  );
});

it('stays signed in after an offline cold start', async () => {
  const {deviceServices} = await renderSignedInApp();
  await screen.unmountAsync();
  deviceServices.networkMonitor.setConnected(false);

  await renderApp({
    deviceServices,
    routes: {'GET /me': NETWORK_ERROR, 'GET /locations': NETWORK_ERROR},
  });

  expect(
    await screen.findByLabelText('Switch location, Harbor Street'),
  ).toBeOnTheScreen();
});

it('returns to sign-in after signing out', async () => {
  await renderApp();
  await submitSignIn();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});
