import type {
  OrderEventBatch,
  OrderEventQuery,
} from '@dueback/domain/api/orderEvents';
import {AppState} from 'react-native';

import type {Unsubscribe} from '../device/DeviceServices';
import {reportUnexpectedError} from '../services/reportUnexpectedError';
import {sendRequest} from '../services/sendRequest';
import type {StoreServices} from '../services/storeServices';
import {openOrderStream, type OrderStream} from './orderStream';

export const POLL_INTERVAL_SECONDS = 5;
const RECONNECT_DELAY_MS = 500;

interface OrderEventListener {
  getQuery(): OrderEventQuery;
  /** Batches can overlap. `query` is the one that requested `batch`. */
  onBatch(batch: OrderEventBatch, query: OrderEventQuery): void;
  onStreamChanged(isOpen: boolean): void;
}

/** Delivers events from the stream, and by polling while the stream is down. */
export function subscribeToOrderEvents(
  services: StoreServices,
  listener: OrderEventListener,
): Unsubscribe {
  let stream: OrderStream | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStreamOpen = false;
  let isSubscribed = true;

  function reportError(error: unknown): void {
    reportUnexpectedError(services.deviceServices.crashReporter, error);
  }

  function setStreamOpen(isOpen: boolean): void {
    if (isSubscribed && isOpen !== isStreamOpen) {
      isStreamOpen = isOpen;
      listener.onStreamChanged(isOpen);
      clearTimeout(timer);
      timer = isOpen
        ? undefined
        : setTimeout(pollAndConnect, RECONNECT_DELAY_MS);
    }
  }

  async function pollEvents(): Promise<void> {
    const params = listener.getQuery();
    const {data} = await sendRequest(services, {url: '/orders/events', params});
    if (isSubscribed) {
      listener.onBatch(data, params);
    }
  }

  async function connectStream(): Promise<void> {
    const tokens = await services.tokenManager.loadTokens();
    if (!isSubscribed || !tokens || stream) {
      return;
    }
    const query = listener.getQuery();
    stream = openOrderStream({
      url: services.httpClient.getUri({
        url: '/orders/stream',
        params: {...query, controlEvents: true},
      }),
      accessToken: tokens.accessToken,
      onBatch(batch) {
        setStreamOpen(true);
        listener.onBatch(batch, query);
      },
      onClose() {
        stream = undefined;
        setStreamOpen(false);
      },
    });
  }

  /** The poll comes first because it renews an expired token, and signs out a deactivated user. */
  function pollAndConnect(): void {
    timer = setTimeout(pollAndConnect, POLL_INTERVAL_SECONDS * 1000);
    pollEvents().catch(reportError).then(connectStream).catch(reportError);
  }

  // The system may have dropped the connection silently while the app was in the background.
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      stream?.close();
    }
  });
  pollAndConnect();

  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    stream?.close();
    appStateSubscription.remove();
  };
}
