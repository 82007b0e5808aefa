import {expect, it} from 'vitest';

import {
  createEmptyBusiness,
  createStore,
  PASSWORD,
} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

it('refuses a wrong setup code', async () => {
  await expect(
    createEmptyBusiness(server.apiUrl, {setupCode: 'guess'}),
  ).rejects.toThrow('setup_code_invalid');
});

it('refuses an e-mail address that another business uses', async () => {
  const {login} = await createEmptyBusiness(server.apiUrl);
  const admin = {
    email: login.user.email,
    password: PASSWORD,
    displayName: 'Bo',
  };

  await expect(createEmptyBusiness(server.apiUrl, {admin})).rejects.toThrow(
    'duplicate_value',
  );
});

it('changes the currency while there is no price', async () => {
  const {api} = await createEmptyBusiness(server.apiUrl);

  await api.patch('/business', {currency: 'EUR'});

  expect((await api.get('/me')).business.currency).toBe('EUR');
});

it('fixes the currency once there is a price', async () => {
  const store = await createStore(server.apiUrl);
  await store.createItem();

  const response = await store.api.send('PATCH', '/business', {
    currency: 'EUR',
  });

  expect(response.status).toBe(409);
});

it('fixes the currency once a coupon has a fixed amount', async () => {
  const {api} = await createEmptyBusiness(server.apiUrl);
  await api.post('/coupons', {code: 'FIVE', type: 'fixed', value: 500});

  const response = await api.send('PATCH', '/business', {currency: 'JPY'});

  expect(response.status).toBe(409);
});
