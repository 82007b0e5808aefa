import {
  type ControlEventName,
  HEARTBEAT_INTERVAL_MS,
  type OrderEventBatch,
} from '@dueback/domain/api/orderEvents';
import type {OrderEvent} from '@dueback/domain/api/orders';
import {MINUTE_MS} from '@dueback/domain/time/constants';
import EventSource from 'react-native-sse';

const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
/** react-native-sse keeps the whole response in memory. */
const MAX_CONNECTION_AGE_MS = 10 * MINUTE_MS;

interface OrderStreamOptions {
  url: string;
  accessToken: string;
  /** A heartbeat is an empty batch. */
  onBatch(batch: OrderEventBatch): void;
  /** Called once, whatever ended the connection. */
  onClose(): void;
}

export interface OrderStream {
  close(): void;
}

/** Opens one connection. The caller reconnects, because the library would do so with a stale token. */
export function openOrderStream(options: OrderStreamOptions): OrderStream {
  const source = new EventSource<ControlEventName>(options.url, {
    headers: {Authorization: `Bearer ${options.accessToken}`},
    lineEndingCharacter: '\n',
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
  });
  const close = (): void => source.close();
  const ageTimer = setTimeout(close, MAX_CONNECTION_AGE_MS);
  let heartbeatTimer = setTimeout(close, HEARTBEAT_TIMEOUT_MS);

  function receiveBatch(batch: OrderEventBatch): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(close, HEARTBEAT_TIMEOUT_MS);
    options.onBatch(batch);
  }

  source.addEventListener('message', ({data}) => {
    const event: OrderEvent = JSON.parse(String(data));
    receiveBatch({data: [event], sequence: event.sequence});
  });
  source.addEventListener('heartbeat', ({data}) =>
    receiveBatch({data: [], sequence: JSON.parse(String(data)).sequence}),
  );
  source.addEventListener('end', close);
  source.addEventListener('error', close);
  source.addEventListener('close', () => {
    clearTimeout(ageTimer);
    clearTimeout(heartbeatTimer);
    source.removeAllEventListeners();
    options.onClose();
  });
  return {close};
}
