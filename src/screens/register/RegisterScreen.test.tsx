import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Profiler} from 'react';

import {createDraft} from '../../../domain/test/orderFixtures';
import {createPage, HARBOR_LOCATION} from '../../../test/fixtures';
import {
  BIKE,
  createAvailability,
  presentCounterOrder,
  REGISTER_ROUTES,
} from '../../../test/registerFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {CartView} from './components/CartView';
import {ItemBrowser} from './components/ItemBrowser';
import {ItemTile} from './components/ItemTile';
import {RegisterScreen} from './RegisterScreen';
import {useAddToCart} from './useAddToCart';
import {useRegisterData} from './useRegisterData';

const SEARCH_LABEL = 'Search name or SKU';
const createPendingReply = () => new Promise(() => {});
const findTile = name => screen.findByRole('button', {name});

async function renderRegister(routes = {}, Screen = RegisterScreen) {
  const result = await renderScreen(Screen, {
    routes: {...REGISTER_ROUTES, ...routes},
  });
  await screen.findAllByText(/\d available/);
  return result;
}

async function submitCode(text) {
  await enterText(SEARCH_LABEL, text);
  await fireEventAsync(screen.getByLabelText(SEARCH_LABEL), 'submitEditing', {
    nativeEvent: {text},
  });
}

describe('tiles', () => {
  it('subtracts the units in the cart', async () => {
    await renderRegister();

    await pressButton('Add City bike, $20.00, 3 available');

    expect(
      await findTile('Add City bike, $20.00, 2 available, 1 in cart'),
    ).toBeEnabled();
  });

  it('blocks an item whose last unit is in the cart', async () => {
    await renderRegister();

    await pressButton(/^Add Vélo helmet/);

    expect(await findTile(/^Add Vélo helmet/)).toBeDisabled();
  });

  it('blocks an item without a price', async () => {
    await renderRegister({
      'GET /items': createPage([{...BIKE, priceTiers: []}]),
    });

    expect(
      await findTile('Add City bike, No price set, 3 available'),
    ).toBeDisabled();
  });

  it("keeps the counts while the next minute's counts load", async () => {
    const {apiStub} = await renderRegister();
    apiStub.stubRoute('GET /availability', createPendingReply);

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(apiStub.getRequests('GET /availability').at(-1).params.from).toBe(
      '2027-06-12T14:01:00.000Z',
    );
    expect(screen.getByText('3 available')).toBeOnTheScreen();
  });

  it('hides the counts of the previous period', async () => {
    const {apiStub} = await renderRegister();
    apiStub.stubRoute('GET /availability', createPendingReply);

    await pressControl('radio', '2 days');

    expect(
      await findTile('Add City bike, $40.00, Stock unknown'),
    ).toBeOnTheScreen();
  });

  it('hides the counts while offline', async () => {
    const {deviceServices} = await renderRegister();

    await act(async () => deviceServices.networkMonitor.setConnected(false));

    expect(
      await findTile('Add City bike, $20.00, Stock unknown'),
    ).toBeOnTheScreen();
  });

  it('re-renders no other tile when a unit is added', async () => {
    const renderedIds = new Set();
    const recordRender = id => renderedIds.add(id);
    function ProfiledRegister() {
      const data = useRegisterData();
      const addToCart = useAddToCart(data);
      return (
        <>
          <Profiler id="grid" onRender={recordRender}>
            <ItemBrowser data={data} columnCount={4} />
          </Profiler>
          <Profiler id="tile" onRender={recordRender}>
            <ItemTile
              item={BIKE}
              unitPrice={2000}
              availableUnits={3}
              onAdd={addToCart}
            />
          </Profiler>
          <Profiler id="cart" onRender={recordRender}>
            <CartView data={data} title="Cart" />
          </Profiler>
        </>
      );
    }
    const tents = Array.from({length: 1999}, (_, index) => ({
      ...BIKE,
      id: `tent-${index}`,
      name: `Tent ${index}`,
    }));
    await renderRegister(
      {'GET /items': createPage([...tents, {...BIKE, name: 'Unicycle'}])},
      ProfiledRegister,
    );
    await screen.findByText('Tent 0');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    renderedIds.clear();

    await pressButton(/^Add City bike/);

    expect(renderedIds).toEqual(new Set(['tile', 'cart']));
  });
});

describe('filters', () => {
  it('lists categories in their sort order', async () => {
    await renderRegister();

    expect(screen.getAllByRole('tab')[1]).toHaveTextContent('Bikes');
  });

  it('shows only the chosen category', async () => {
    await renderRegister();

    await pressControl('tab', 'Accessories');

    expect(screen.queryByText('City bike')).toBeNull();
  });

  it('searches without regard to accents or case', async () => {
    await renderRegister();

    await enterText(SEARCH_LABEL, 'VELO');

    expect(screen.getByRole('button', {name: /available/})).toHaveTextContent(
      /Vélo helmet/,
    );
  });
});

describe('the rental period', () => {
  it('asks before starting in the past', async () => {
    await renderRegister();

    await pressButton(/^From/);
    await enterText('Date picker', '2027-06-11T09:00');
    await pressButton('Use this start');

    expect(await screen.findByText('Fri 11 Jun, 9:00 AM')).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await renderRegister();

    await pressButton(/^Due back/);
    await enterText('Date picker', '2027-06-11T09:00');

    expect(
      await screen.findByText('The due-back time must be after the start.'),
    ).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it('adds the item with an exact SKU', async () => {
    await renderRegister();

    await submitCode('bike-1');

    expect(screen.getByLabelText('Quantity of City bike')).toHaveDisplayValue(
      '1',
    );
  });

  it('adds one unit when Enter is reported twice', async () => {
    await renderRegister();

    await submitCode('BIKE-1');
    await fireEventAsync(screen.getByLabelText(SEARCH_LABEL), 'submitEditing', {
      nativeEvent: {text: 'BIKE-1'},
    });

    expect(screen.getByLabelText('Due now $20.00')).toBeOnTheScreen();
  });

  it('clears an unknown code for the next scan', async () => {
    await renderRegister();

    await submitCode('NOPE-1');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('refuses an item that is sold out', async () => {
    await renderRegister({'GET /availability': createAvailability({bike: 0})});

    await submitCode('BIKE-1');

    expect(
      await screen.findByText('City bike: 0 available for these dates.'),
    ).toBeOnTheScreen();
  });

  it("opens the order of a receipt's barcode", async () => {
    const {getCurrentRoute} = await renderRegister({
      'GET /orders': createPage([presentCounterOrder(createDraft())]),
    });

    await submitCode('#1001');

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'OrderDetail',
        params: {orderId: 'order-1'},
      }),
    );
  });
});

it('sorts the numbers in item names by value', async () => {
  await renderRegister({
    'GET /items': createPage([
      {...BIKE, id: 'boots-10', name: 'Boots 10'},
      {...BIKE, id: 'boots-9', name: 'Boots 9'},
    ]),
  });

  expect(screen.getAllByText(/^Boots/)[0]).toHaveTextContent('Boots 9');
});

it('reports immediately that an inactive location takes no orders', async () => {
  await renderScreen(RegisterScreen, {
    routes: REGISTER_ROUTES,
    locations: [{...HARBOR_LOCATION, active: false, hasOpenOrders: true}],
  });

  expect(await screen.findByText('Harbor Street is closed')).toBeOnTheScreen();
});
