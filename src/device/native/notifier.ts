import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {Notifier, OrderNotification, Unsubscribe} from '../DeviceServices';

type PressListener = (orderId: string) => void;

async function requestPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android parses a notification's title and body as HTML. */
function escapeNotificationText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

async function showNotification({
  orderId,
  title,
  body,
}: OrderNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'online-orders',
    name: 'Online orders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: orderId,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: {orderId},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** Must run at startup, outside React: Android delivers background events without a mounted app. */
export function createNotifier(): Notifier {
  const listeners = new Set<PressListener>();
  let pendingOrderId: string | null = null;

  function flushPendingPress(): void {
    const orderId = pendingOrderId;
    if (orderId !== null && listeners.size > 0) {
      pendingOrderId = null;
      listeners.forEach(listener => listener(orderId));
    }
  }

  function reportPress(notification: Notification | undefined): void {
    const orderId = notification?.data?.orderId;
    if (typeof orderId === 'string') {
      pendingOrderId = orderId;
      flushPendingPress();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  function subscribeToPresses(listener: PressListener): Unsubscribe {
    listeners.add(listener);
    flushPendingPress();
    return () => {
      listeners.delete(listener);
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS delivers the launch press as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(launchPress => reportPress(launchPress?.notification));
  }

  return {requestPermission, showNotification, subscribeToPresses};
}
