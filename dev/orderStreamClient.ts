import {once} from 'node:events';
import {get as sendGetRequest, type IncomingMessage} from 'node:http';
import {createInterface} from 'node:readline';

import type {OrderEvent} from '@dueback/domain/api/orders';

import {type ApiClient, appendQuery} from './apiClient';

export interface OrderStreamClient {
  status: number | undefined;
  /** `receivedAtMs` is on the clock of `performance.now`. */
  events: (OrderEvent & {receivedAtMs: number})[];
  isClosed(): boolean;
  close(): void;
}

/** Collects the data of each event on `GET /orders/stream`. */
export async function connectOrderStream(
  api: ApiClient,
  query: Parameters<typeof appendQuery>[1],
  headers: Record<string, string> = {},
): Promise<OrderStreamClient> {
  const request = sendGetRequest(
    api.apiUrl + appendQuery('/orders/stream', query),
    {
      headers: {Authorization: `Bearer ${api.token}`, ...headers},
    },
  );
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const events: OrderStreamClient['events'] = [];
  const close = (): unknown => request.destroy();
  request.on('error', close);
  createInterface(response)
    .on('error', close)
    .on('line', line => {
      if (line.startsWith('data:')) {
        events.push({
          ...JSON.parse(line.slice('data:'.length)),
          receivedAtMs: performance.now(),
        });
      }
    });
  return {
    status: response.statusCode,
    events,
    isClosed: () => response.closed,
    close,
  };
}
