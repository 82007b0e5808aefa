import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

export type ReaderLock = Omit<Tables['readerLocks'], 'businessId' | 'readerId'>;

export function findReaderLock(
  {database, businessId}: BusinessScope,
  readerId: string,
): Promise<ReaderLock | undefined> {
  return database
    .selectFrom('readerLocks')
    .select(['paymentOrderId', 'paymentOrderNumber', 'refundTenderId'])
    .where('businessId', '=', businessId)
    .where('readerId', '=', readerId)
    .executeTakeFirst();
}

/** Creates the reader's row on first use. The row stays locked until the commit. */
export async function writeReaderLock(
  {database, businessId}: BusinessScope,
  readerId: string,
  changes: Partial<ReaderLock>,
): Promise<void> {
  await database
    .insertInto('readerLocks')
    .values({businessId, readerId, ...changes})
    .onDuplicateKeyUpdate({businessId, ...changes})
    .execute();
}

export async function lockReader(
  transaction: BusinessScope,
  readerId: string,
): Promise<ReaderLock | undefined> {
  await writeReaderLock(transaction, readerId, {});
  return findReaderLock(transaction, readerId);
}

/** Has no effect unless the refund `tenderId` holds the reader. */
export async function releaseRefundLock(
  {database, businessId}: BusinessScope,
  {readerId, tenderId}: {readerId: string; tenderId: string},
): Promise<void> {
  await database
    .updateTable('readerLocks')
    .set({refundTenderId: null})
    .where('businessId', '=', businessId)
    .where('readerId', '=', readerId)
    .where('refundTenderId', '=', tenderId)
    .execute();
}
