import type {RejectedOnlineOrder} from '@dueback/domain/api/storefront';

import type {BusinessScope} from '../../context';

/** Newest first. */
export async function findRejections({
  database,
  businessId,
}: BusinessScope): Promise<RejectedOnlineOrder[]> {
  const rows = await database
    .selectFrom('rejectedOnlineOrders')
    .select(['requestType', 'externalRef', 'reason', 'isPaid', 'rejectedAt'])
    .where('businessId', '=', businessId)
    .orderBy('rejectedAt', 'desc')
    .execute();
  return rows.map(row => ({
    ...row,
    isPaid: Boolean(row.isPaid),
    rejectedAt: row.rejectedAt.toISOString(),
  }));
}

/** A retried request replaces its earlier rejection. */
export async function upsertRejection(
  {database, businessId}: BusinessScope,
  rejection: RejectedOnlineOrder,
): Promise<void> {
  const row = {
    ...rejection,
    businessId,
    rejectedAt: new Date(rejection.rejectedAt),
  };
  await database
    .insertInto('rejectedOnlineOrders')
    .values(row)
    .onDuplicateKeyUpdate(row)
    .execute();
}

export async function deleteRejection(
  {database, businessId}: BusinessScope,
  {
    requestType,
    externalRef,
  }: Pick<RejectedOnlineOrder, 'requestType' | 'externalRef'>,
): Promise<void> {
  await database
    .deleteFrom('rejectedOnlineOrders')
    .where('businessId', '=', businessId)
    .where('requestType', '=', requestType)
    .where('externalRef', '=', externalRef)
    .execute();
}
