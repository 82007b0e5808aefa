import {isAdmin} from '@dueback/domain/access/permissions';
import {
  type CreateItemInput,
  isUploadedPhotoPath,
  type Item,
  type ItemListQuery,
  type UpdateItemInput,
} from '@dueback/domain/api/catalogue';
import {createInputError, requireFound} from '@dueback/domain/api/errors';
import type {Location} from '@dueback/domain/api/locations';
import type {Page} from '@dueback/domain/api/pagination';
import {assertValidRentalPeriod} from '@dueback/domain/orders/lines';
import {
  calculateUnitPrice,
  hasPrice,
  type PriceTier,
  resolvePriceTiers,
} from '@dueback/domain/pricing/unitPrice';
import {
  calculateRentalDuration,
  type RentalPeriod,
} from '@dueback/domain/time/rentalPeriod';

import type {BusinessContext, BusinessScope} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {deleteOrDeactivate} from '../../database/writes';
import {requireCategory} from '../categories/categoryService';
import {
  assertLocationsExist,
  requireLocation,
} from '../locations/locationService';
import {deleteItemPhoto} from '../photos/photoRepository';
import {
  countAvailableUnits,
  findItemReservations,
} from '../stock/availabilityService';
import {
  attachTiersAndStock,
  findItem,
  insertItem,
  lockItem,
  selectItemPage,
  selectItemRowPage,
  updateItemRow,
} from './itemRepository';
import {replacePriceTiers} from './priceTierRepository';

export async function requireItem(
  scope: BusinessScope,
  id: string,
): Promise<Item> {
  return requireFound(await findItem(scope, id), 'Item');
}

async function listItemsForPeriod(
  context: BusinessContext,
  query: ItemListQuery,
  {id: locationId, timezone}: Location,
  period: RentalPeriod,
): Promise<Page<Item>> {
  const request = {locationId, period, now: context.getCurrentTime()};
  const page = await selectItemRowPage(context, query);
  const [items, reservationsByItem] = await Promise.all([
    attachTiersAndStock(context, page.data, locationId),
    findItemReservations(
      context,
      request,
      page.data.map(({id, bufferMinutes}) => ({itemId: id, bufferMinutes})),
    ),
  ]);
  const availability = countAvailableUnits(
    items.map(item => ({
      itemId: item.id,
      bufferMinutes: item.bufferMinutes,
      units: item.stock[0]?.units ?? 0,
    })),
    reservationsByItem,
    request,
  );
  const duration = calculateRentalDuration(
    period.startAt,
    period.endAt,
    timezone,
  );
  const data = items.map((item, index) => {
    const priceTiers = resolvePriceTiers(item.priceTiers, locationId);
    return Object.assign(item, {
      availableUnits: availability[index]?.availableUnits,
      unitPrice: hasPrice(priceTiers)
        ? calculateUnitPrice(priceTiers, duration)
        : null,
    });
  });
  return {...page, data};
}

/** With a location and a period, each item also has `availableUnits` and `unitPrice`. */
export async function listItems(
  context: BusinessContext,
  query: ItemListQuery,
): Promise<Page<Item>> {
  const {locationId, from, to} = query;
  const location = locationId
    ? await requireLocation(context, locationId)
    : undefined;
  if (!location && context.user && !isAdmin(context.user)) {
    throw createInputError(
      'locationId',
      'locationId: Staff must name one of their locations',
    );
  }
  if (!from && !to) {
    return selectItemPage(context, query);
  }
  if (!location || !from || !to) {
    throw createInputError(
      'from',
      'from: Send locationId, from and to together',
    );
  }
  const period = {startAt: from, endAt: to};
  assertValidRentalPeriod(period, 'to');
  return listItemsForPeriod(context, query, location, period);
}

/** An uploaded photo belongs to one item and is deleted with it, so no other item may refer to it. */
function assertExternalPhotoUrl(photoUrl: string | null): void {
  if (photoUrl !== null && isUploadedPhotoPath(photoUrl)) {
    throw createInputError(
      'photoUrl',
      "photoUrl: This is not the item's photo. Upload one, or use an https:// address",
    );
  }
}

/** Whether `photoUrl` is `storedUrl`, or its absolute form when that is an API-relative path. */
function isStoredPhotoUrl(
  photoUrl: string | null,
  storedUrl: string | null,
): boolean {
  return (
    storedUrl !== null && photoUrl !== null && photoUrl.endsWith(storedUrl)
  );
}

export async function createItem(
  scope: BusinessScope,
  input: CreateItemInput,
  id = createId(),
): Promise<Item> {
  assertExternalPhotoUrl(input.photoUrl);
  await requireCategory(scope, input.categoryId);
  await insertItem(scope, id, input);
  return {
    id,
    businessId: scope.businessId,
    ...input,
    priceTiers: [],
    stock: [],
  };
}

export function updateItem(
  scope: BusinessScope,
  id: string,
  input: UpdateItemInput,
): Promise<Item> {
  return runTransaction(scope, async transaction => {
    const item = requireFound(await lockItem(transaction, id), 'Item');
    const {categoryId, photoUrl} = input;
    if (categoryId) {
      await requireCategory(transaction, categoryId);
    }
    if (photoUrl !== undefined && !isStoredPhotoUrl(photoUrl, item.photoUrl)) {
      assertExternalPhotoUrl(photoUrl);
      await deleteItemPhoto(transaction, id);
    }
    await updateItemRow(transaction, id, input);
    return requireItem(transaction, id);
  });
}

export async function deleteItem(
  scope: BusinessScope,
  id: string,
): Promise<void> {
  await requireItem(scope, id);
  await deleteOrDeactivate(scope, 'items', id);
}

/** Replaces all of the item's tiers, defaults and overrides alike. */
export function setPriceTiers(
  scope: BusinessScope,
  id: string,
  tiers: readonly PriceTier[],
): Promise<Item> {
  return runTransaction(scope, async transaction => {
    requireFound(await lockItem(transaction, id), 'Item');
    await assertLocationsExist(
      transaction,
      tiers.flatMap(tier => tier.locationId ?? []),
    );
    await replacePriceTiers(transaction, id, tiers);
    return requireItem(transaction, id);
  });
}
