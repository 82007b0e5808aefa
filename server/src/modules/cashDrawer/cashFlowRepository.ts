import type {CashFlow, CashMovement} from '@dueback/domain/api/cashDrawer';
import {sql} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

type CashMovementRow = Tables['cashMovements'];

/** The entries that one count included, or with a null `cashCountId` those that none has yet. */
export interface CashPeriod {
  locationId: string;
  cashCountId: string | null;
}

function mapCashMovementRow({
  businessId,
  userId,
  cashCountId,
  ...row
}: CashMovementRow): CashMovement {
  return {...row, createdAt: row.createdAt.toISOString()};
}

export function sumCashTenders(
  {database, businessId}: BusinessScope,
  {locationId, cashCountId}: CashPeriod,
): Promise<Pick<CashFlow, 'receivedAmount' | 'refundedAmount'>> {
  return database
    .selectFrom('tenderEntries')
    .select([
      sql<number>`coalesce(sum(greatest(amount, 0)), 0)`.as('receivedAmount'),
      sql<number>`coalesce(sum(greatest(-amount, 0)), 0)`.as('refundedAmount'),
    ])
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('processor', '=', 'cash')
    .where('cashCountId', '<=>', cashCountId)
    .executeTakeFirstOrThrow();
}

/** Newest first. */
export async function findCashMovements(
  {database, businessId}: BusinessScope,
  {locationId, cashCountId}: CashPeriod,
): Promise<CashMovement[]> {
  const rows = await database
    .selectFrom('cashMovements')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('cashCountId', '<=>', cashCountId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(mapCashMovementRow);
}

export async function getCashMovement(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<CashMovement> {
  return mapCashMovementRow(
    await database
      .selectFrom('cashMovements')
      .selectAll()
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );
}

export async function insertCashMovement(
  {database, businessId}: BusinessScope,
  row: Omit<CashMovementRow, 'businessId' | 'cashCountId'>,
): Promise<void> {
  await database
    .insertInto('cashMovements')
    .values({...row, businessId})
    .execute();
}

/** READ COMMITTED takes no gap lock, so a concurrent sale does not wait: it stays unmarked for the next count. */
export async function markUncountedEntries(
  {database, businessId}: BusinessScope,
  {locationId, cashCountId}: CashPeriod,
): Promise<void> {
  await database
    .updateTable('tenderEntries')
    .set({cashCountId})
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('processor', '=', 'cash')
    .where('cashCountId', 'is', null)
    .execute();
  await database
    .updateTable('cashMovements')
    .set({cashCountId})
    .where('businessId', '=', businessId)
    .where('locationId', '=', locationId)
    .where('cashCountId', 'is', null)
    .execute();
}
