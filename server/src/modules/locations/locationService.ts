import {
  assertLocationAccess,
  isAdmin,
} from '@dueback/domain/access/permissions';
import {ApiError, requireFound} from '@dueback/domain/api/errors';
import type {
  CreateLocationInput,
  ListedLocation,
  Location,
  UpdateLocationInput,
} from '@dueback/domain/api/locations';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';

import type {BusinessContext, BusinessScope, StaffContext} from '../../context';
import {createId} from '../../database/ids';
import {deleteOrDeactivate} from '../../database/writes';
import {
  findLocations,
  insertLocation,
  selectLocationPage,
  updateLocationRow,
} from './locationRepository';

/** Throws `not_found` for another business's location, and `location_forbidden` where the user does not work. */
export async function requireLocation(
  context: BusinessContext,
  locationId: string,
): Promise<Location> {
  const [candidate] = await findLocations(context, [locationId]);
  const location = requireFound(candidate, 'Location');
  if (context.user) {
    assertLocationAccess(context.user, locationId);
  }
  return location;
}

/** Throws as `requireLocation` does. The user's own locations were read with the request's session, so they need no query. */
export async function authorizeLocation(
  context: BusinessContext,
  locationId: string,
): Promise<void> {
  if (!context.user?.locationIds.includes(locationId)) {
    await requireLocation(context, locationId);
  }
}

export async function assertLocationsExist(
  scope: BusinessScope,
  locationIds: readonly string[],
): Promise<void> {
  const locations = await findLocations(scope, locationIds);
  if (locations.length < new Set(locationIds).size) {
    throw new ApiError('not_found', 'Location not found.');
  }
}

export function listLocations(
  context: StaffContext,
  query: PageQuery,
): Promise<Page<ListedLocation>> {
  const filter = isAdmin(context.user)
    ? {}
    : {isSelectableOnly: true, assignedUserId: context.user.id};
  return selectLocationPage(context, query, filter);
}

export async function createLocation(
  context: StaffContext,
  input: CreateLocationInput,
): Promise<Location> {
  const location = {id: createId(), businessId: context.businessId, ...input};
  await insertLocation(context, location);
  return location;
}

export async function updateLocation(
  context: StaffContext,
  id: string,
  input: UpdateLocationInput,
): Promise<Location> {
  await updateLocationRow(context, id, input);
  return requireLocation(context, id);
}

export async function deleteLocation(
  context: StaffContext,
  id: string,
): Promise<void> {
  await requireLocation(context, id);
  await deleteOrDeactivate(context, 'locations', id);
}
