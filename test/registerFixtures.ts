import type {Category, Item} from '@dueback/domain/api/catalogue';
import {presentOrder} from '@dueback/domain/orders/presentation';
import type {OrderRecord} from '@dueback/domain/orders/types';

import {BUSINESS, createPage, HARBOR_LOCATION} from './fixtures';

const BIKES: Category = {
  id: 'bikes',
  businessId: BUSINESS.id,
  name: 'Bikes',
  icon: 'bicycle',
  sort: 0,
};
const ACCESSORIES: Category = {
  ...BIKES,
  id: 'accessories',
  name: 'Accessories',
  sort: 1,
};

export const BIKE: Item = {
  id: 'bike',
  businessId: BUSINESS.id,
  categoryId: BIKES.id,
  name: 'City bike',
  sku: 'BIKE-1',
  photoUrl: null,
  bufferMinutes: 0,
  depositAmount: 0,
  active: true,
  priceTiers: [
    {locationId: null, unit: 'day', amount: 2000},
    {locationId: null, unit: 'week', amount: 10000},
  ],
  stock: [{locationId: HARBOR_LOCATION.id, units: 3}],
};

const HELMET: Item = {
  ...BIKE,
  id: 'helmet',
  categoryId: ACCESSORIES.id,
  name: 'Vélo helmet',
  sku: 'HELM-1',
  priceTiers: [{locationId: null, unit: 'day', amount: 500}],
};

export function createAvailability(unitsByItem: Record<string, number>) {
  return {
    data: Object.entries(unitsByItem).map(([itemId, availableUnits]) => ({
      itemId,
      availableUnits,
    })),
  };
}

export const REGISTER_ROUTES = {
  'GET /items': createPage([BIKE, HELMET]),
  'GET /categories': createPage([ACCESSORIES, BIKES]),
  'GET /availability': createAvailability({bike: 3, helmet: 1}),
  'GET /cart/discounts': {data: []},
};

/** Returns `record` as the API's order 1001 at the active location. */
export function presentCounterOrder(record: OrderRecord) {
  return presentOrder(
    {...record, id: 'order-1', number: '1001', locationId: HARBOR_LOCATION.id},
    null,
    [],
  );
}
