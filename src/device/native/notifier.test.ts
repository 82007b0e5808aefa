import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = {data: {orderId: 'order-1'}};
const listener = jest.fn();

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each([
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('resolves the permission status %s to %s', async (status, expected) => {
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({authorizationStatus: AuthorizationStatus[status]});

  expect(await createNotifier().requestPermission()).toBe(expected);
});

it('displays a notification keyed by its order', async () => {
  await createNotifier().showNotification({
    orderId: 'order-1',
    title: 'New order',
    body: 'Kayak',
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    id: 'order-1',
    title: 'New order',
    body: 'Kayak',
    data: {orderId: 'order-1'},
    android: {
      channelId: 'online-orders',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
});

it.each([
  ['android', 'B&amp;B &lt;b>'],
  ['ios', 'B&B <b>'],
] as const)(
  'displays markup literally on %s',
  async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNotifier().showNotification({
      orderId: 'order-1',
      title: 'New order',
      body: 'B&B <b>',
    });

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({body: expectedBody}),
    );
  },
);

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async method => {
    createNotifier().subscribeToPresses(listener);

    await emitEvent(notifee[method], EventType.PRESS);

    expect(listener.mock.calls).toEqual([['order-1']]);
  },
);

it('reports the press that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({notification});

  createNotifier().subscribeToPresses(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([['order-1']]));
});

it('delivers an earlier press to the first subscription only', async () => {
  const notifier = createNotifier();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const unsubscribe = notifier.subscribeToPresses(listener);
  unsubscribe();
  notifier.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['order-1']]);
});

it('ignores a dismissed notification', async () => {
  createNotifier().subscribeToPresses(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('does not report a press to an unsubscribed listener', async () => {
  const unsubscribe = createNotifier().subscribeToPresses(listener);
  unsubscribe();

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
