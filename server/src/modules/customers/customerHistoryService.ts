import {isAdmin} from '@dueback/domain/access/permissions';
import type {CustomerSummary} from '@dueback/domain/api/customers';
import {ApiError} from '@dueback/domain/api/errors';
import type {OrderSummary} from '@dueback/domain/api/orders';
import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {User} from '@dueback/domain/api/users';

import type {StaffContext} from '../../context';
import {selectCustomerOrderPage} from '../orders/orderListRepository';
import {addShortageFlags} from '../orders/orderQueryService';
import {summarizeCustomerOrders} from './customerHistoryRepository';
import {requireCustomer} from './customerService';

/** Returns undefined for an Admin, who may see every location. */
function getVisibleLocationIds(user: User): string[] | undefined {
  if (isAdmin(user)) {
    return undefined;
  }
  if (user.locationIds.length === 0) {
    throw new ApiError(
      'location_forbidden',
      'You do not work at any location.',
    );
  }
  return user.locationIds;
}

export async function getCustomerSummary(
  context: StaffContext,
  id: string,
): Promise<CustomerSummary> {
  await requireCustomer(context, id);
  return summarizeCustomerOrders(
    context,
    id,
    getVisibleLocationIds(context.user),
  );
}

export async function listCustomerOrders(
  context: StaffContext,
  id: string,
  pageQuery: PageQuery,
): Promise<Page<OrderSummary>> {
  await requireCustomer(context, id);
  const locationIds = getVisibleLocationIds(context.user);
  return addShortageFlags(
    context,
    await selectCustomerOrderPage(context, id, locationIds, pageQuery),
  );
}
