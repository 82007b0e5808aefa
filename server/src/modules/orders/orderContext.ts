import {assertLocationAccess} from '@dueback/domain/access/permissions';
import {requireFound} from '@dueback/domain/api/errors';
import type {OrderContext} from '@dueback/domain/orders/context';

import type {BusinessContext} from '../../context';
import {createId} from '../../database/ids';
import {mapLocationRow} from '../locations/locationRepository';

/** An `OrderContext` whose `user` is non-null when that of `Context` is. */
export type OrderContextFor<Context extends BusinessContext> = OrderContext &
  Pick<Context, 'user'>;

/** Reads the settings that order rules need, and checks that the user works at `locationId`. */
export async function loadOrderContext<Context extends BusinessContext>(
  context: Context,
  locationId: string,
): Promise<OrderContextFor<Context>> {
  const row = await context.database
    .selectFrom('locations')
    .innerJoin('businesses', 'businesses.id', 'locations.businessId')
    .selectAll('locations')
    .select(builder => [
      'currency',
      'merchantAccountType',
      builder('rentalTerms', 'is not', null).as('hasRentalTerms'),
    ])
    .where('locations.businessId', '=', context.businessId)
    .where('locations.id', '=', locationId)
    .executeTakeFirst();
  const {currency, merchantAccountType, hasRentalTerms, ...locationRow} =
    requireFound(row, 'Location');
  if (context.user) {
    assertLocationAccess(context.user, locationId);
  }
  return {
    now: context.getCurrentTime(),
    user: context.user,
    location: mapLocationRow(locationRow),
    currency,
    merchantAccountType,
    hasRentalTerms: Boolean(hasRentalTerms),
    createId,
  };
}
