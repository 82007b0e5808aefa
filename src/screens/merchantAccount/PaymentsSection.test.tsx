import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {BUSINESS, HARBOR_LOCATION, STAFF_USER} from '../../../test/fixtures';
import {renderElement} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {PaymentsSection} from './PaymentsSection';

const ACCOUNT_ROUTE = 'PUT /merchant-account';
const PAIRING_ROUTE = `PUT /locations/${HARBOR_LOCATION.id}/reader`;

const renderSection = ({routes, ...options} = {}) =>
  renderElement(<PaymentsSection />, {
    business: {
      ...BUSINESS,
      merchantAccountType: 'nexo',
      merchantAccountId: 'MID-1',
    },
    routes: {
      'GET /readers/status': {isReady: true, message: 'Reader ready'},
      'POST /readers/test': {
        isReady: false,
        message: 'The reader is updating.',
      },
      [ACCOUNT_ROUTE]: {connected: true},
      [PAIRING_ROUTE]: HARBOR_LOCATION,
      ...routes,
    },
    ...options,
  });

async function testConnection() {
  await renderSection();
  await pressButton(/Card reader/);
  await enterText('Card reader ID', 'V400m-1');
  await pressButton('Test connection');
  return screen.findByText('The reader is updating.');
}

it('sends only the credentials that were entered', async () => {
  const {apiStub} = await renderSection();
  await pressButton(/Merchant account/);
  await enterText('API key', ' new-key ');

  await pressButton('Save');

  expect(apiStub.getRequests(ACCOUNT_ROUTE)[0].body).toEqual({
    type: 'nexo',
    merchantAccountId: 'MID-1',
    endpointUrl: null,
    apiKey: 'new-key',
    notificationHmacKey: null,
  });
});

it('drops the hidden credentials for a card machine', async () => {
  const {apiStub} = await renderSection();
  await pressButton(/Merchant account/);
  await enterText('Terminal API address', 'unfinished');
  await pressControl('radio', 'Card machine');

  await pressButton('Save');

  expect(apiStub.getRequests(ACCOUNT_ROUTE)[0].body).toEqual({
    type: 'standalone',
    merchantAccountId: 'MID-1',
  });
});

it('shows why the account was refused', async () => {
  const refusal = new ApiError('invalid_input', 'Enter the API key.', {
    field: 'apiKey',
  });
  await renderSection({routes: {[ACCOUNT_ROUTE]: refusal}});
  await pressButton(/Merchant account/);

  await pressButton('Save');

  expect(await screen.findByText('Enter the API key.')).toBeOnTheScreen();
});

it('hides the merchant account from staff', async () => {
  await renderSection({user: STAFF_USER});

  expect(screen.queryByText('Merchant account')).toBeNull();
});

it('lets staff pair a reader', async () => {
  const {apiStub} = await renderSection({user: STAFF_USER});
  await pressButton(/Card reader/);
  await enterText('Card reader ID', 'V400m-1');

  await pressButton('Save');

  expect(apiStub.getRequests(PAIRING_ROUTE)[0].body).toEqual({
    readerId: 'V400m-1',
  });
});

it('shows what the connection test found', async () => {
  expect(await testConnection()).toBeOnTheScreen();
});

it('clears the test result when the reader ID changes', async () => {
  await testConnection();

  await enterText('Card reader ID', 'V400m-2');

  expect(screen.queryByText('The reader is updating.')).toBeNull();
});
