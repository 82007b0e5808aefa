import type {Category, Item} from '@dueback/domain/api/catalogue';

import {
  BUSINESS,
  createPage,
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
} from './fixtures';

export const CATEGORY: Category = {
  id: 'category-1',
  businessId: BUSINESS.id,
  name: 'Bikes',
  icon: 'bicycle',
  sort: 0,
};

/** An item as an Admin loads it, with the stock and overrides of every location. */
export const ADMIN_ITEM: Item = {
  id: 'item-1',
  businessId: BUSINESS.id,
  categoryId: CATEGORY.id,
  name: 'City bike',
  sku: 'BIKE',
  photoUrl: '/photos/photo-1',
  bufferMinutes: 0,
  depositAmount: 0,
  active: true,
  priceTiers: [
    {locationId: null, unit: 'day', amount: 2000},
    {locationId: null, unit: 'week', amount: 10000},
    {locationId: LAKESIDE_LOCATION.id, unit: 'day', amount: 2500},
  ],
  stock: [
    {locationId: HARBOR_LOCATION.id, units: 3},
    {locationId: LAKESIDE_LOCATION.id, units: 5},
  ],
};

export const ADMIN_CATALOGUE_ROUTES = {
  'GET /categories': createPage([CATEGORY]),
  'GET /items': createPage([ADMIN_ITEM]),
  'GET /items/item-1': ADMIN_ITEM,
  'POST /items': ADMIN_ITEM,
  'PATCH /items/item-1': ADMIN_ITEM,
  'PUT /items/item-1/stock': ADMIN_ITEM,
  'PUT /items/item-1/price-tiers': ADMIN_ITEM,
};
