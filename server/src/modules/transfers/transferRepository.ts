import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {Transfer} from '@dueback/domain/api/stockChanges';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';

export async function insertTransfer(
  {database, businessId}: BusinessScope,
  transfer: Omit<Tables['transfers'], 'businessId'>,
): Promise<void> {
  await database
    .insertInto('transfers')
    .values({...transfer, businessId})
    .execute();
}

/** Returns the transfers newest first, or only `filter.id`. */
export async function selectTransferPage(
  {database, businessId}: BusinessScope,
  filter: PageQuery & {id?: string},
): Promise<Page<Transfer>> {
  let query = database
    .selectFrom('transfers')
    .innerJoin('items', 'items.id', 'transfers.itemId')
    .innerJoin('locations as source', 'source.id', 'sourceLocationId')
    .innerJoin(
      'locations as destination',
      'destination.id',
      'destinationLocationId',
    )
    .innerJoin('users', 'users.id', 'transfers.createdBy')
    .select([
      'transfers.id',
      'itemId',
      'sourceLocationId',
      'destinationLocationId',
      'qty',
      'transfers.createdAt',
      'items.name as itemName',
      'source.name as sourceLocationName',
      'destination.name as destinationLocationName',
      'users.displayName as createdByName',
    ])
    .where('transfers.businessId', '=', businessId);
  if (filter.id) {
    query = query.where('transfers.id', '=', filter.id);
  }
  const page = await selectPage(query, filter, {
    column: 'transfers.createdAt',
    columnType: 'instant',
    idColumn: 'transfers.id',
    direction: 'desc',
    getValue: row => row.createdAt,
  });
  return {
    ...page,
    data: page.data.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
  };
}
