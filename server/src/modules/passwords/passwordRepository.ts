import type {BusinessScope} from '../../context';
import type {Tables} from '../../database/tables';

type PasswordReset = Omit<Tables['passwordResets'], 'businessId'>;

export async function upsertPasswordReset(
  {database, businessId}: BusinessScope,
  reset: PasswordReset,
): Promise<void> {
  await database
    .insertInto('passwordResets')
    .values({businessId, ...reset})
    .onDuplicateKeyUpdate(reset)
    .execute();
}

export function lockPasswordReset(
  {database, businessId}: BusinessScope,
  userId: string,
): Promise<PasswordReset | undefined> {
  return database
    .selectFrom('passwordResets')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
}

export async function deletePasswordReset(
  {database, businessId}: BusinessScope,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('passwordResets')
    .where('businessId', '=', businessId)
    .where('userId', '=', userId)
    .execute();
}

export async function updatePasswordHash(
  {database, businessId}: BusinessScope,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await database
    .updateTable('users')
    .set({passwordHash})
    .where('businessId', '=', businessId)
    .where('id', '=', userId)
    .execute();
}
