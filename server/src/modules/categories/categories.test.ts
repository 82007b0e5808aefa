import {beforeEach, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
});

it('numbers the categories in the requested order', async () => {
  const waterCategory = await store.api.post('/categories', {
    name: 'Water',
    sort: 5,
  });

  await store.api.put('/categories/order', {
    categoryIds: [waterCategory.id, store.category.id],
  });

  expect((await store.api.get('/categories')).data).toMatchObject([
    {name: 'Bikes', sort: 1},
    {name: 'Water', sort: 0},
  ]);
});

it("does not reorder another business's categories", async () => {
  const otherStore = await createStore(server.apiUrl);

  await otherStore.api.put('/categories/order', {
    categoryIds: [otherStore.category.id, store.category.id],
  });

  expect((await store.api.get('/categories')).data).toMatchObject([{sort: 0}]);
});

it('refuses to delete a category that has items', async () => {
  await store.createItem();

  const response = await store.api.send(
    'DELETE',
    `/categories/${store.category.id}`,
  );

  expect(response.body.error.message).toBe(
    'Bikes still has items. Move them to another category first.',
  );
});
