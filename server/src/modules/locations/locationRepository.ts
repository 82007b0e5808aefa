import type {
  ListedLocation,
  Location,
  UpdateLocationInput,
} from '@dueback/domain/api/locations';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {
  ExpressionBuilder,
  ExpressionWrapper,
  Selectable,
  SqlBool,
} from 'kysely';

import type {BusinessScope} from '../../context';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';

interface LocationFilter {
  isActiveOnly?: boolean;
  /** Keeps the active locations and those with open orders. */
  isSelectableOnly?: boolean;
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

function buildOpenOrdersCondition({
  or,
  exists,
  selectFrom,
}: ExpressionBuilder<Tables, 'locations'>): ExpressionWrapper<
  Tables,
  'locations',
  SqlBool
> {
  const orders = selectFrom('orders')
    .select('orders.id')
    .whereRef('orders.locationId', '=', 'locations.id');
  return or([
    exists(orders.where('listGroup', 'in', ['upcoming', 'out'])),
    exists(orders.where('isUnsettled', '=', 1)),
  ]);
}

export async function selectLocationPage(
  {database, businessId}: BusinessScope,
  pageQuery: PageQuery,
  {isActiveOnly, isSelectableOnly, assignedUserId}: LocationFilter,
): Promise<Page<ListedLocation>> {
  let query = database
    .selectFrom('locations')
    .selectAll()
    .select(builder =>
      builder('active', '=', 0)
        .and(buildOpenOrdersCondition(builder))
        .as('hasOpenOrders'),
    )
    .where('businessId', '=', businessId);
  if (isActiveOnly) {
    query = query.where('active', '=', 1);
  }
  if (isSelectableOnly) {
    query = query.where(builder =>
      builder('active', '=', 1).or(buildOpenOrdersCondition(builder)),
    );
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
  const data = page.data.map(({hasOpenOrders, ...row}) => ({
    ...mapLocationRow(row),
    hasOpenOrders: row.active ? undefined : Boolean(hasOpenOrders),
  }));
  return {...page, data};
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
