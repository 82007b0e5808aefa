import {presentOrder} from '@dueback/domain/orders/presentation';
import {act, screen} from '@testing-library/react-native';

import {createStorefrontOrder} from '../../domain/test/onlineOrderFixtures';
import {renderApp, submitSignIn} from '../../test/renderApp';
import {pressButton, pressControl} from '../../test/userActions';

const ORDER = {
  ...presentOrder(createStorefrontOrder(), null, []),
  number: '1042',
};
const EVENT_ROUTES = {
  'GET /orders/events': {
    data: [{orderId: 'order', sequence: 1, type: 'online_order_created'}],
    sequence: 1,
  },
};

async function renderSignedInApp(routes) {
  const result = await renderApp({routes});
  await submitSignIn();
  await pressButton(/Harbor Street/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result;
}

it('clears the badge once Orders is seen', async () => {
  await renderSignedInApp(EVENT_ROUTES);

  await pressControl('link', 'Orders, 1 new');

  expect(await screen.findByLabelText('Orders')).toBeOnTheScreen();
});

it('keeps the badge without a second notification after a restart', async () => {
  const {deviceServices} = await renderSignedInApp(EVENT_ROUTES);
  await screen.unmountAsync();

  await renderApp({deviceServices, routes: EVENT_ROUTES});
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByLabelText('Orders, 1 new')).toBeOnTheScreen();
  expect(deviceServices.notifier.showNotification).toHaveBeenCalledTimes(1);
});

it.each([
  ['the active location', 'location-1'],
  ['another location', 'location-2'],
])('opens a pressed order at %s', async (_name, locationId) => {
  const {deviceServices} = await renderSignedInApp({
    'GET /orders/order': {...ORDER, locationId},
  });

  await act(async () => deviceServices.notifier.pressNotification('order'));

  expect((await screen.findAllByText(/#1042/))[0]).toBeOnTheScreen();
});
