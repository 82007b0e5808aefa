import {createPage} from '../../test/fixtures';
import {createSignedInStore} from '../../test/testStore';
import {customersApi} from '../services/customersApi';
import {ordersApi} from '../services/ordersApi';
import {selectCachedFirstPage} from './orderCacheSlice';

const FILTER = {locationId: 'location-1', statusFilter: 'out'};
const routes = {'GET /orders': () => createPage([{id: 'order'}])};

function loadList(store, filter) {
  return store.dispatch(
    ordersApi.endpoints.listOrders.initiate(filter, {forceRefetch: true}),
  );
}

it('keeps the first page of a tab', async () => {
  const {store} = createSignedInStore({routes});

  await loadList(store, FILTER);

  expect(selectCachedFirstPage(store.getState(), FILTER)).toEqual([
    {id: 'order'},
  ]);
});

it('keeps no search results', async () => {
  const {store} = createSignedInStore({routes});

  await loadList(store, {...FILTER, search: 'maya'});

  expect(store.getState().orderCache.firstPages).toEqual([]);
});

it('leaves its state identical after an unchanged response', async () => {
  const {store} = createSignedInStore({routes});
  await loadList(store, FILTER);
  const previousState = store.getState().orderCache;

  await loadList(store, FILTER);

  expect(store.getState().orderCache).toBe(previousState);
});

it('is cleared when a customer is erased', async () => {
  const {store} = createSignedInStore({
    routes: {...routes, 'POST /customers/customer-1/erase': {}},
  });
  await loadList(store, FILTER);

  await store.dispatch(
    customersApi.endpoints.eraseCustomer.initiate('customer-1'),
  );

  expect(store.getState().orderCache.firstPages).toEqual([]);
});

it('keeps at most 30 orders', async () => {
  const orderIds = Array.from(
    {length: 35},
    (_value, index) => `order-${index}`,
  );
  const {store} = createSignedInStore({
    routes: Object.fromEntries(orderIds.map(id => [`GET /orders/${id}`, {id}])),
  });

  await Promise.all(
    orderIds.map(id =>
      store.dispatch(ordersApi.endpoints.getOrder.initiate(id)),
    ),
  );

  expect(store.getState().orderCache.orders).toHaveLength(30);
});
