import type {Selectable, Updateable} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

export type TerminalOperation = Selectable<Tables['terminalOperations']>;
export type OperationRoute = Pick<TerminalOperation, 'accountId' | 'readerId'>;

export async function insertOperation(
  {database, businessId}: BusinessScope,
  fields: OperationRoute & Pick<TerminalOperation, 'tenderId' | 'orderId'>,
): Promise<void> {
  await database
    .insertInto('terminalOperations')
    .values({...fields, businessId, isAbortRequested: false})
    .execute();
}

export function getOperation(
  {database, businessId}: BusinessScope,
  tenderId: string,
): Promise<TerminalOperation> {
  return database
    .selectFrom('terminalOperations')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('tenderId', '=', tenderId)
    .executeTakeFirstOrThrow();
}

export function findOperationsByAcquirerRef(
  {database, businessId}: BusinessScope,
  acquirerRef: string,
): Promise<TerminalOperation[]> {
  return database
    .selectFrom('terminalOperations')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('acquirerRef', '=', acquirerRef)
    .execute();
}

/** The caller must hold the lock on the operation's order. */
export async function updateOperation(
  {database, businessId}: BusinessScope,
  tenderId: string,
  changes: Updateable<Tables['terminalOperations']>,
): Promise<void> {
  await database
    .updateTable('terminalOperations')
    .set(changes)
    .where('businessId', '=', businessId)
    .where('tenderId', '=', tenderId)
    .execute();
}

export async function hasPendingReaderRefund(
  {database, businessId}: BusinessScope,
  createdUntil: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('tenders')
    .select('id')
    .where('status', '=', 'pending')
    .where('businessId', '=', businessId)
    .where('type', '=', 'refund')
    .where('processor', '=', 'nexo')
    .where('createdAt', '<=', createdUntil)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
