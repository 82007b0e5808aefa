import {expect, it} from 'vitest';

import {
  createEmptyBusiness,
  createStore,
} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

it('reports a priced item', async () => {
  const store = await createStore(server.apiUrl);
  const item = await store.createItem();

  expect(await store.api.get('/business/setup-progress')).toEqual({
    hasCategory: true,
    firstItemId: item.id,
    hasPrice: true,
  });
});

it('reports no price while no item has a tier', async () => {
  const store = await createStore(server.apiUrl);
  await store.createItem({priceTiers: {}});

  expect((await store.api.get('/business/setup-progress')).hasPrice).toBe(
    false,
  );
});

it('reports nothing for an empty business', async () => {
  const {api} = await createEmptyBusiness(server.apiUrl);

  expect(await api.get('/business/setup-progress')).toEqual({
    hasCategory: false,
    firstItemId: null,
    hasPrice: false,
  });
});
