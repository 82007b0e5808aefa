import {ApiError} from '@dueback/domain/api/errors';
import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {createEventStreamStub} from '../../test/eventStreamStub';
import {LOGIN_RESULT, NOW} from '../../test/fixtures';
import {renderElement} from '../../test/renderScreen';
import {locationSelected} from '../features/sessionSlice';
import {SyncStatusSection} from '../screens/syncStatus/SyncStatusSection';
import {useGetOrderCountsQuery} from '../services/ordersApi';
import {SessionSync} from './SessionSync';

const ORDER = {number: '1042', lineSummary: '2 × City bike', startAt: NOW};
const NEW_ORDER_EVENT = {
  orderId: 'order-1',
  sequence: 8,
  type: 'online_order_created',
};

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const emitAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );

function OrderCountsSubscriber() {
  useGetOrderCountsQuery({locationId: 'location-1'});
  return null;
}

/** Renders with a stream that is open at sequence 7. */
async function renderSync() {
  const connections = createEventStreamStub();
  const {apiStub, ...result} = await renderElement(
    <>
      <SessionSync />
      <SyncStatusSection />
      <OrderCountsSubscriber />
    </>,
    {
      routes: {
        'GET /orders/events': {data: [], sequence: 7},
        'GET /orders/counts': {},
        'GET /orders/order-1': ORDER,
      },
    },
  );
  async function emitEvent(name, data) {
    await act(async () => connections.at(-1).emitEvent(name, data));
    await advanceTime(10);
  }
  await advanceTime(10);
  await emitEvent('heartbeat', {sequence: 7});
  await advanceTime(2500);
  const initialCount = apiStub.getRequests('GET /orders/counts').length;
  return {
    ...result,
    apiStub,
    connections,
    emitEvent,
    showNotification: result.deviceServices.notifier.showNotification,
    getRefetchCount: () =>
      apiStub.getRequests('GET /orders/counts').length - initialCount,
  };
}

describe('refetching', () => {
  it('coalesces 50 events within half a second into two requests', async () => {
    const {emitEvent, getRefetchCount} = await renderSync();
    const emitChange = sequence =>
      emitEvent('message', {sequence, type: 'order_changed'});

    await Array.from({length: 50}).reduce(
      (previous, _value, index) => previous.then(() => emitChange(8 + index)),
      Promise.resolve(),
    );
    await advanceTime(3000);

    expect(getRefetchCount()).toBe(2);
  });

  it('ignores a heartbeat', async () => {
    const {emitEvent, getRefetchCount} = await renderSync();

    await emitEvent('heartbeat', {sequence: 7});
    await advanceTime(3000);

    expect(getRefetchCount()).toBe(0);
  });

  it('follows a reconnection', async () => {
    const {emitEvent, getRefetchCount} = await renderSync();
    await emitEvent('end', {});
    await advanceTime(600);

    await emitEvent('heartbeat', {sequence: 7});
    await advanceTime(200);

    expect(getRefetchCount()).toBe(1);
  });
});

describe('notifications', () => {
  it('describes a new online order', async () => {
    const {emitEvent, showNotification} = await renderSync();

    await emitEvent('message', NEW_ORDER_EVENT);

    expect(showNotification.mock.calls).toEqual([
      [
        {
          orderId: 'order-1',
          title: 'New online order #1042',
          body: '2 × City bike · From Sat 12 Jun, 10:00 AM',
        },
      ],
    ]);
  });

  it('does not repeat one when the stream replays a polled order', async () => {
    const {apiStub, emitEvent, showNotification} = await renderSync();
    apiStub.stubRoute('GET /orders/events', {
      data: [NEW_ORDER_EVENT],
      sequence: 8,
    });
    await emitEvent('end', {});

    await advanceTime(6000);
    expect(showNotification).toHaveBeenCalledTimes(1);
    await emitEvent('message', NEW_ORDER_EVENT);
    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it("continues after the server's sequence goes back", async () => {
    const {emitEvent, showNotification} = await renderSync();
    await emitEvent('heartbeat', {sequence: 2});

    await emitEvent('message', {...NEW_ORDER_EVENT, sequence: 3});

    expect(showNotification).toHaveBeenCalledTimes(1);
  });
});

describe('the connection', () => {
  it('does not poll while the stream is live', async () => {
    const {apiStub} = await renderSync();

    await advanceTime(6000);

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(apiStub.getRequests('GET /orders/events')).toHaveLength(1);
  });

  it('polls every 5 seconds while the stream is down', async () => {
    const {apiStub, connections} = await renderSync();

    await act(async () => connections[0].onerror());
    await advanceTime(11_000);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(apiStub.getRequests('GET /orders/events')).toHaveLength(4);
  });

  it('resumes from the last sequence when heartbeats stop', async () => {
    const {connections, emitEvent} = await renderSync();
    await emitEvent('heartbeat', {sequence: 7});

    await advanceTime(11_000);

    expect(connections[1].url).toBe(
      'https://api.example.com/orders/stream?locationId=location-1&afterSequence=7&controlEvents=true',
    );
  });

  it('reconnects with a renewed token', async () => {
    const {apiStub, connections, emitEvent} = await renderSync();
    apiStub.stubRoute(
      'GET /orders/events',
      new ApiError('unauthenticated', 'Expired'),
      {data: [], sequence: 7},
    );
    apiStub.stubRoute('POST /auth/refresh', {
      ...LOGIN_RESULT,
      accessToken: 'access-2',
    });

    await emitEvent('end', {});
    await advanceTime(600);

    expect(connections[1].headers.Authorization).toBe('Bearer access-2');
  });

  it('reconnects on a return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const {connections} = await renderSync();

    await emitAppState('active');
    await advanceTime(600);

    expect(connections).toMatchObject([{isAborted: true}, {isAborted: false}]);
  });

  it("starts at another location without the first one's sequence", async () => {
    const {apiStub, store} = await renderSync();

    await act(async () => store.dispatch(locationSelected('location-2')));

    expect(apiStub.getRequests('GET /orders/events')[1].params).toEqual({
      locationId: 'location-2',
    });
  });

  it('closes while offline', async () => {
    const {connections, deviceServices} = await renderSync();

    await act(async () => deviceServices.networkMonitor.setConnected(false));
    await advanceTime(20_000);

    expect(connections).toMatchObject([{isAborted: true}]);
  });
});
