import {randomInt, randomUUID} from 'node:crypto';

import type {CreatedApiKey} from '@dueback/domain/api/apiKeys';
import type {LoginResult} from '@dueback/domain/api/auth';
import type {Item} from '@dueback/domain/api/catalogue';
import {requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import type {Quote, StorefrontOrder} from '@dueback/domain/api/storefront';
import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';

import {ApiClient} from './apiClient';
import {TEST_LOGINS, TEST_PASSWORD} from './seed/logins';

async function postPaidOrder(storefront: ApiClient): Promise<StorefrontOrder> {
  const locations = await storefront.get<Page<{id: string}>>(
    '/storefront/locations',
  );
  const locationId = requireFound(locations.data[0], 'Location').id;
  const startAt = addHours(startOfHour(new Date()), 2).toISOString();
  const endAt = addHours(startAt, 24).toISOString();
  const items = await storefront.get<Page<Item>>('/storefront/items', {
    locationId,
    from: startAt,
    to: endAt,
  });
  const {sku} = requireFound(
    items.data.find(item => item.availableUnits && item.unitPrice),
    'Available item',
  );
  const cart = {locationId, startAt, endAt, lines: [{sku, qty: 1}]};
  const quote = await storefront.post<Quote>('/storefront/quote', cart);
  return storefront.post('/online-orders', {
    ...cart,
    externalRef: `WEB-${randomInt(100_000, 1_000_000)}`,
    customer: {name: 'Jordan Ellis', email: 'jordan.ellis@example.com'},
    payment: {amount: quote.total, providerRef: randomUUID()},
  });
}

/** Posts a paid order to the seeded business's first location by name, with a temporary API key. */
export async function postSampleOnlineOrder(
  apiUrl: string,
): Promise<StorefrontOrder> {
  const {accessToken} = await new ApiClient(apiUrl).post<LoginResult>(
    '/auth/login',
    {
      email: TEST_LOGINS.admin.email,
      password: TEST_PASSWORD,
    },
  );
  const admin = new ApiClient(apiUrl, accessToken);
  const {id, key} = await admin.post<CreatedApiKey>('/api-keys', {
    name: 'Sample order',
  });
  try {
    return await postPaidOrder(new ApiClient(apiUrl, key));
  } finally {
    await admin.delete(`/api-keys/${id}`);
  }
}
