import type {LoginResult} from '@dueback/domain/api/auth';
import type {Category, Item} from '@dueback/domain/api/catalogue';
import type {Location} from '@dueback/domain/api/locations';

import {ApiClient} from '../../apiClient';
import {SETUP_CODE} from '../../serverEnvironment';
import type {System} from '../infrastructure/system';

export const AFFILIATE_CODE = 'PARTNER';
const TABLETS_PER_LOCATION = 3;
const CREDENTIALS = {
  email: 'simulation@example.com',
  password: 'simulation password',
};

const LOCATION_FIELDS = [
  {name: 'North', timezone: 'UTC'},
  {name: 'West', timezone: 'America/New_York', taxRatePct: 8.875},
  {
    name: 'East',
    timezone: 'Europe/Berlin',
    taxRatePct: 19,
    pricesIncludeTax: true,
  },
];

const ITEM_FIELDS = [
  {sku: 'TANDEM', units: 1, hourPrice: 1999, depositAmount: 5000},
  {
    sku: 'KAYAK',
    units: 2,
    hourPrice: 1250,
    depositAmount: 3000,
    bufferMinutes: 5,
  },
  {sku: 'TRAILER', units: 3, hourPrice: 705, bufferMinutes: 2},
  {sku: 'BIKE', units: 4, hourPrice: 833, depositAmount: 2000},
  {sku: 'HELMET', units: 5, hourPrice: 199},
];

export interface SimulatedBusiness {
  locations: Location[];
  /** `stock` holds the initial units. */
  items: Item[];
  customerId: string;
  apiKey: string;
  tablets: {locationId: string; login: LoginResult}[];
}

async function createItems(
  api: ApiClient,
  locations: readonly Location[],
): Promise<Item[]> {
  const category = await api.post<Category>('/categories', {name: 'Outdoor'});
  const items: Item[] = [];
  for (const {units, hourPrice, ...fields} of ITEM_FIELDS) {
    items.push(
      await api.post<Item>('/items', {
        ...fields,
        name: fields.sku,
        categoryId: category.id,
        stock: locations.map(({id}) => ({locationId: id, units})),
        priceTiers: [{unit: 'hour', amount: hourPrice}],
      }),
    );
  }
  return items;
}

/** Runs before any fault is injected. */
export async function createBusiness({
  cluster,
  terminal,
}: System): Promise<SimulatedBusiness> {
  const [apiUrl = ''] = cluster.getApiUrls();
  const {accessToken} = await new ApiClient(apiUrl).post<LoginResult>(
    '/businesses',
    {
      setupCode: SETUP_CODE,
      name: 'Simulated Rentals',
      currency: 'USD',
      admin: {...CREDENTIALS, displayName: 'Admin'},
    },
  );
  const api = new ApiClient(apiUrl, accessToken);
  await api.put('/merchant-account', {
    type: 'nexo',
    merchantAccountId: 'SIMULATION',
    ...terminal.credentials,
  });
  await api.post('/discounts', {
    name: 'Large order',
    type: 'percent',
    value: 7.5,
    minSubtotal: 3000,
  });
  await api.post('/affiliates', {
    name: 'Partner',
    code: AFFILIATE_CODE,
    commissionPct: 5.5,
  });
  const customer = await api.post<{id: string}>('/customers', {
    name: 'Maya Chen',
  });
  const {key} = await api.post<{key: string}>('/api-keys', {name: 'Shop'});

  const locations: Location[] = [];
  const tablets: SimulatedBusiness['tablets'] = [];
  for (const fields of LOCATION_FIELDS) {
    const location = await api.post<Location>('/locations', {
      ...fields,
      readerId: `reader-${fields.name}`,
      lateGraceMinutes: 1,
    });
    locations.push(location);
    for (let index = 0; index < TABLETS_PER_LOCATION; index += 1) {
      const login = await api.post<LoginResult>('/auth/login', CREDENTIALS);
      tablets.push({locationId: location.id, login});
    }
  }
  const items = await createItems(api, locations);
  return {locations, items, tablets, customerId: customer.id, apiKey: key};
}
