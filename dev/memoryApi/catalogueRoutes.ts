import {canAccessLocation} from '@dueback/domain/access/permissions';
import type {Profile} from '@dueback/domain/api/auth';
import {
  availabilityQuerySchema,
  type Item,
  type ItemAvailability,
  itemListQuerySchema,
  type SetupProgress,
} from '@dueback/domain/api/catalogue';
import {locationQuerySchema} from '@dueback/domain/api/orders';
import {type Page, pageQuerySchema} from '@dueback/domain/api/pagination';
import {parseInput} from '@dueback/domain/api/parseInput';
import {
  calculateAvailableUnits,
  EMPTY_STOCK,
  getOccupiedInterval,
} from '@dueback/domain/availability/availability';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';

import {assertParametersImplemented} from './notImplemented';
import {
  compareNames,
  type RequestContext,
  requireById,
  requireLocation,
  type RouteHandlers,
  slicePage,
} from './route';
import {getStockByItem} from './stock';

function listItems(context: RequestContext): Page<Item> {
  const {store, request} = context;
  assertParametersImplemented(request, ['locationId', 'limit', 'cursor']);
  const {locationId} = parseInput(locationQuerySchema, request.query);
  requireLocation(context, locationId);
  const items = store.items.map(item => ({
    ...item,
    stock: item.stock.filter(entry => entry.locationId === locationId),
  }));
  return slicePage(
    items.sort(compareNames),
    parseInput(itemListQuerySchema, request.query),
  );
}

function listAvailability(context: RequestContext): {data: ItemAvailability[]} {
  const {store, request, now} = context;
  const {locationId, itemId, from, to} = parseInput(
    availabilityQuerySchema,
    request.query,
  );
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  requireLocation(context, locationId);
  const stockByItem = getStockByItem(store, locationId);
  const items = itemId
    ? [requireById(store.items, itemId, 'Item')]
    : store.items;
  const data = items.map(({id, bufferMinutes}) => ({
    itemId: id,
    availableUnits: calculateAvailableUnits(
      stockByItem.get(id) ?? EMPTY_STOCK,
      getOccupiedInterval(period, bufferMinutes),
      now,
    ),
  }));
  return {data};
}

export const catalogueQueries: RouteHandlers = {
  '/me': ({store, user}): Profile => ({user, business: store.business}),
  '/business/setup-progress': ({store}): SetupProgress => ({
    hasCategory: store.categories.length > 0,
    firstItemId: store.items[0]?.id ?? null,
    hasPrice: store.items.some(item => item.priceTiers.length > 0),
  }),
  '/locations': ({store, user, request}) =>
    slicePage(
      store.locations.filter(({id}) => canAccessLocation(user, id)),
      parseInput(pageQuerySchema, request.query),
    ),
  '/categories': ({store, request}) =>
    slicePage(
      [...store.categories].sort(compareNames),
      parseInput(pageQuerySchema, request.query),
    ),
  '/items': listItems,
  '/availability': listAvailability,
  '/cart/discounts': () => ({data: []}),
};
