import {createDraft, payOrder} from '../../domain/test/orderFixtures';
import {HARBOR_LOCATION, LAKESIDE_LOCATION} from '../../test/fixtures';
import {presentCounterOrder} from '../../test/registerFixtures';
import {createSignedInStore} from '../../test/testStore';
import {ordersApi} from '../services/ordersApi';
import {cartChanged, quantityChanged, selectCart, unitAdded} from './cartSlice';
import {signedOut} from './sessionSlice';

const locationId = HARBOR_LOCATION.id;
const LINE = {id: 'line-1', itemId: 'bike', name: 'City bike'};

function createStoreWithCart(routes = {}) {
  const {store} = createSignedInStore({routes});
  store.dispatch(unitAdded({locationId, line: LINE}));
  return store;
}

async function loadOrder(record, draftOrderId) {
  const store = createStoreWithCart({
    'GET /orders/order-1': presentCounterOrder(record),
  });
  store.dispatch(cartChanged({locationId, changes: {draftOrderId}}));
  await store.dispatch(ordersApi.endpoints.getOrder.initiate('order-1'));
  return store;
}

const getLines = (store, id = locationId) =>
  selectCart(store.getState(), id).lines;

it('adds a second unit to the same line', () => {
  const store = createStoreWithCart();

  store.dispatch(unitAdded({locationId, line: {...LINE, id: 'line-2'}}));

  expect(getLines(store)).toEqual([{...LINE, qty: 2}]);
});

it('removes a line at quantity 0', () => {
  const store = createStoreWithCart();

  store.dispatch(quantityChanged({locationId, lineId: 'line-1', qty: 0}));

  expect(getLines(store)).toEqual([]);
});

it('keeps one cart per location', () => {
  expect(getLines(createStoreWithCart(), LAKESIDE_LOCATION.id)).toEqual([]);
});

it('clears the cart at sign-out', () => {
  const store = createStoreWithCart();

  store.dispatch(signedOut({message: null}));

  expect(getLines(store)).toEqual([]);
});

it('clears the cart when a query finds its draft confirmed', async () => {
  const store = await loadOrder(payOrder(createDraft()), 'order-1');

  expect(getLines(store)).toEqual([]);
});

it('keeps the cart while its payment is pending', async () => {
  const store = await loadOrder(
    payOrder(createDraft(), {method: 'card'}),
    'order-1',
  );

  expect(getLines(store)).toHaveLength(1);
});

it('keeps the cart when another order is confirmed', async () => {
  const store = await loadOrder(payOrder(createDraft()), 'order-2');

  expect(getLines(store)).toHaveLength(1);
});
