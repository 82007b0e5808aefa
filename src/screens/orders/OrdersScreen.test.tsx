import {screen, waitFor} from '@testing-library/react-native';

import {createConfirmedOrder} from '../../../domain/test/orderFixtures';
import {createApiOrder, createOrderRoutes} from '../../../test/orderFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {OrdersScreen} from './OrdersScreen';

const routes = createOrderRoutes(createApiOrder(createConfirmedOrder()));

it('shows the first order in the detail pane', async () => {
  await renderScreen(OrdersScreen, {routes});

  expect(
    await screen.findByRole('heading', {name: 'Order #1042'}),
  ).toBeOnTheScreen();
});

it('loads the selected tab', async () => {
  const {apiStub} = await renderScreen(OrdersScreen, {routes});

  await pressControl('tab', 'Overdue 3');

  expect(apiStub.getRequests('GET /orders').at(-1).params.statusFilter).toBe(
    'overdue',
  );
});

it('searches without a status filter', async () => {
  const {apiStub} = await renderScreen(OrdersScreen, {routes});
  const getLastParams = () => apiStub.getRequests('GET /orders').at(-1).params;

  await enterText('Order number, name or phone', 'maya');
  await waitFor(() => expect(getLastParams().search).toBe('maya'));

  expect(getLastParams().statusFilter).toBeUndefined();
});

it('adds a chip for a linked filter that is no tab', async () => {
  await renderScreen(OrdersScreen, {
    routes,
    params: {statusFilter: 'unsettled'},
  });

  expect(await screen.findByRole('tab', {name: 'Money owed'})).toBeSelected();
});

it('pushes the detail on a phone', async () => {
  const {getCurrentRoute} = await renderScreen(OrdersScreen, {
    routes,
    windowSize: 'phone',
  });

  await pressButton(/#1042 · Maya Chen/);

  expect(getCurrentRoute()).toEqual({
    name: 'OrderDetail',
    params: {orderId: 'order'},
  });
});
