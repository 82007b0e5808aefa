import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

export type TerminalAccount = Tables['terminalAccounts'];

/** Returns the most recently saved account first. */
export function listTerminalAccounts({
  database,
  businessId,
}: BusinessScope): Promise<TerminalAccount[]> {
  return database
    .selectFrom('terminalAccounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('revision', 'desc')
    .execute();
}

export function getTerminalAccount(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<TerminalAccount> {
  return database
    .selectFrom('terminalAccounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function findLatestTerminalAccount(
  scope: BusinessScope,
  merchantAccountId: string,
): Promise<TerminalAccount | undefined> {
  const accounts = await listTerminalAccounts(scope);
  return accounts.find(
    account => account.merchantAccountId === merchantAccountId,
  );
}

/** New keys for a known merchant account ID and address keep its row, so they also apply to requests in flight. */
export async function upsertTerminalAccount(
  {database}: BusinessScope,
  account: TerminalAccount,
): Promise<void> {
  const {id, ...changes} = account;
  await database
    .insertInto('terminalAccounts')
    .values(account)
    .onDuplicateKeyUpdate(changes)
    .execute();
}
