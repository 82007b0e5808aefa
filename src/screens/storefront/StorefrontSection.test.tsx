import {screen} from '@testing-library/react-native';

import {createPage, NOW, STAFF_USER} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {StorefrontSection} from './StorefrontSection';

const API_KEY = {
  id: 'key-1',
  name: 'Web shop',
  keySuffix: 'c0de',
  createdAt: NOW,
  lastUsedAt: null,
};
const routes = {
  'GET /api-keys': createPage([API_KEY]),
  'POST /api-keys': {...API_KEY, key: 'dueback_c0de'},
  'DELETE /api-keys/key-1': null,
  'GET /rejected-online-orders': createPage([
    {
      requestType: 'order',
      externalRef: 'WEB-1',
      reason: 'No item has the SKU X',
      isPaid: true,
      rejectedAt: NOW,
    },
  ]),
};

async function createKey() {
  const result = await renderScreen(StorefrontSection, {routes});
  await pressButton('New key');
  await enterText('Name', 'Web shop');
  await pressButton('Create key');
  await screen.findByText('dueback_c0de');
  return result;
}

it('shares a new key with the server address', async () => {
  const {deviceServices} = await createKey();

  await pressButton('Share');

  expect(deviceServices.sharing.shareText).toHaveBeenCalledWith(
    'Server address: https://api.example.com\nAPI key: dueback_c0de',
  );
});

it('removes a new key from the store once its sheet closes', async () => {
  const {store} = await createKey();

  await pressButton('Done');

  expect(JSON.stringify(store.getState())).not.toContain('dueback_c0de');
});

it('revokes a key after confirmation', async () => {
  const {apiStub} = await renderScreen(StorefrontSection, {routes});

  await pressButton('Revoke Web shop');
  await pressButton('Revoke key');

  expect(apiStub.getRequests('DELETE /api-keys/key-1')).toHaveLength(1);
});

it('shows why an order was rejected', async () => {
  await renderScreen(StorefrontSection, {routes});

  await pressButton(/Rejected orders/);

  expect(await screen.findByText('No item has the SKU X')).toBeOnTheScreen();
});

it('is hidden from staff', async () => {
  await renderScreen(StorefrontSection, {routes, user: STAFF_USER});

  expect(screen.queryByText('API keys')).toBeNull();
});
