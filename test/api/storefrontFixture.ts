import {randomUUID} from 'node:crypto';

import {ApiClient} from '../../dev/apiClient';

/** Creates an API key for `store`. By default an order is one unit of `item` for tomorrow, paid with 2000. */
export async function createStorefront(store, item) {
  const apiKey = await store.api.post('/api-keys', {name: 'Web shop'});
  const api = new ApiClient(store.api.apiUrl, apiKey.key);
  const buildCart = fields => ({
    locationId: store.location.id,
    startAt: store.getInstant(24),
    endAt: store.getInstant(48),
    lines: [{sku: item.sku, qty: 1}],
    ...fields,
  });
  const buildOrder = fields =>
    buildCart({
      externalRef: randomUUID(),
      customer: {name: 'Jordan Ellis', email: 'jordan@example.com'},
      payment: {amount: 2000},
      ...fields,
    });
  return {
    api,
    apiKey,
    buildCart,
    buildOrder,
    postOrder: fields => api.post('/online-orders', buildOrder(fields)),
    sendOrder: fields => api.send('POST', '/online-orders', buildOrder(fields)),
  };
}
