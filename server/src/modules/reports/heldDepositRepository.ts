import type {Page} from '@dueback/domain/api/pagination';
import type {
  HeldDepositQuery,
  HeldDepositRow,
} from '@dueback/domain/api/reports';

import type {BusinessScope} from '../../context';
import {selectPage} from '../../database/pagination';

type HeldDepositOrder = Omit<HeldDepositRow, 'orderNumber' | 'endDate'> & {
  number: number;
  endAt: Date;
};

export function selectHeldDepositPage(
  {database, businessId}: BusinessScope,
  {locationId, ...pageQuery}: HeldDepositQuery,
): Promise<Page<HeldDepositOrder>> {
  // Only an open or unsettled order can hold a deposit, and each of the two has an index.
  const locationOrders = database
    .selectFrom('orders')
    .select('id')
    .where('locationId', '=', locationId);
  const candidates = locationOrders
    .where('listGroup', 'in', ['upcoming', 'out'])
    .union(locationOrders.where('isUnsettled', '=', 1));
  const query = database
    .selectFrom(candidates.as('candidates'))
    .innerJoin('orders', 'orders.id', 'candidates.id')
    .leftJoin('customers', 'customers.id', 'orders.customerId')
    .select([
      'orders.id',
      'orders.number',
      'orders.status',
      'orders.endAt',
      'orders.depositHeld',
      'customers.name as customerName',
    ])
    .where('orders.businessId', '=', businessId)
    .where('orders.depositHeld', '>', 0);
  return selectPage(query, pageQuery, {
    column: 'orders.endAt',
    columnType: 'instant',
    idColumn: 'orders.id',
    direction: 'asc',
    getValue: row => row.endAt,
  });
}
