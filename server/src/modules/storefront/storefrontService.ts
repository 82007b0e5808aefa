import type {Location} from '@dueback/domain/api/locations';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {Quote} from '@dueback/domain/api/storefront';
import type {QuoteInput} from '@dueback/domain/api/storefrontInputs';

import type {BusinessScope} from '../../context';
import type {StorefrontContext} from '../apiKeys/apiKeyService';
import {getBusiness} from '../businesses/businessRepository';
import {selectLocationPage} from '../locations/locationRepository';
import {calculateItemAvailability} from '../stock/availabilityService';
import {findStockEntriesByItem} from '../stock/stockRepository';
import {buildOnlineOrder} from './onlineOrderService';

export async function listStorefrontLocations(
  scope: BusinessScope,
  query: PageQuery,
): Promise<Page<Location & {currency: string}>> {
  const [page, {currency}] = await Promise.all([
    selectLocationPage(scope, query, {isActiveOnly: true}),
    getBusiness(scope),
  ]);
  return {...page, data: page.data.map(location => ({...location, currency}))};
}

/** Returns the amounts that the same request would have as an order. Reserves nothing. */
export async function calculateQuote(
  context: StorefrontContext,
  input: QuoteInput,
): Promise<Quote> {
  const {current: order, orderContext} = await buildOnlineOrder(context, {
    ...input,
    externalRef: null,
    customerId: null,
  });
  const stockByItem = await findStockEntriesByItem(
    context,
    order.lines.map(line => line.itemId),
    order.locationId,
  );
  const availability = await calculateItemAvailability(
    context,
    order.locationId,
    order.lines.map(line => ({
      ...line,
      units: stockByItem.get(line.itemId)?.[0]?.units ?? 0,
    })),
    order,
  );
  const lines = order.lines.map((line, index) => ({
    ...line,
    availableUnits: availability[index]?.availableUnits ?? 0,
  }));
  return {
    ...order,
    lines,
    currency: orderContext.currency,
    isAvailable: lines.every(line => line.qty <= line.availableUnits),
  };
}
