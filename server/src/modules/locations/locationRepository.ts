import type {
  Location,
  UpdateLocationInput,
} from '@dueback/domain/api/locations';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {Selectable} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';

interface LocationFilter {
  isActiveOnly?: boolean;
  assignedUserId?: string;
}

export function mapLocationRow(row: Selectable<Tables['locations']>): Location {
  return {
    ...row,
    pricesIncludeTax: Boolean(row.pricesIncludeTax),
    cashAllowed: Boolean(row.cashAllowed),
    active: Boolean(row.active),
  };
}

export async function selectLocationPage(
  {database, businessId}: BusinessScope,
  pageQuery: PageQuery,
  {isActiveOnly, assignedUserId}: LocationFilter,
): Promise<Page<Location>> {
  let query = database
    .selectFrom('locations')
    .selectAll()
    .where('businessId', '=', businessId);
  if (isActiveOnly) {
    query = query.where('active', '=', 1);
  }
  if (assignedUserId) {
    query = query.where(
      'id',
      'in',
      database
        .selectFrom('userLocations')
        .select('locationId')
        .where('userId', '=', assignedUserId),
    );
  }
  const page = await selectPage(query, pageQuery, NAME_ORDER);
  return {...page, data: page.data.map(mapLocationRow)};
}

export async function findLocations(
  {database, businessId}: BusinessScope,
  ids: readonly string[],
): Promise<Location[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('locations')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(mapLocationRow);
}

export async function insertLocation(
  {database}: BusinessScope,
  location: Location,
): Promise<void> {
  await database.insertInto('locations').values(location).execute();
}

export async function updateLocationRow(
  {database, businessId}: BusinessScope,
  id: string,
  changes: UpdateLocationInput,
): Promise<void> {
  await database
    .updateTable('locations')
    .set({...changes, id})
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
}
