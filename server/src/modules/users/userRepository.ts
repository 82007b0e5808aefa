import type {User} from '@dueback/domain/api/users';
import type {Nullable, Selectable, SelectQueryBuilder} from 'kysely';

import type {Database} from '../../database/connection';
import type {Tables} from '../../database/tables';
import {rejectDuplicate} from '../../database/writes';

/** One row for each of a user's locations. */
type UserRow = Omit<Selectable<Tables['users']>, 'passwordHash'> & {
  locationId: string | null;
};

type UserQuery = SelectQueryBuilder<
  Omit<Tables, 'userLocations'> & {
    userLocations: Nullable<Tables['userLocations']>;
  },
  'users' | 'userLocations',
  UserRow
>;

export function selectUsers(database: Database): UserQuery {
  return database
    .selectFrom('users')
    .leftJoin('userLocations', 'userLocations.userId', 'users.id')
    .select([
      'users.id',
      'users.businessId',
      'users.email',
      'users.displayName',
      'users.role',
      'users.canDiscount',
      'users.canRefund',
      'users.active',
      'userLocations.locationId',
    ]);
}

export function mapUserRows(rows: readonly UserRow[]): User[] {
  const userById = new Map<string, User>();
  for (const {locationId, ...row} of rows) {
    const user = userById.get(row.id) ?? {
      ...row,
      canDiscount: Boolean(row.canDiscount),
      canRefund: Boolean(row.canRefund),
      active: Boolean(row.active),
      locationIds: [],
    };
    if (locationId) {
      user.locationIds.push(locationId);
    }
    userById.set(user.id, user);
  }
  return [...userById.values()];
}

/** E-mail addresses are unique across businesses, so sign-in needs no business. */
export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  return mapUserRows(
    await selectUsers(database).where('users.email', '=', email).execute(),
  )[0];
}

export async function getPasswordHash(
  database: Database,
  userId: string,
): Promise<string> {
  const row = await database
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return row.passwordHash;
}

export async function insertUser(
  database: Database,
  user: User,
  passwordHash: string,
): Promise<void> {
  const {locationIds, ...columns} = user;
  await rejectDuplicate(
    database
      .insertInto('users')
      .values({...columns, passwordHash})
      .execute(),
    'email',
    'This e-mail address already has an account.',
  );
  if (locationIds.length > 0) {
    await database
      .insertInto('userLocations')
      .values(
        locationIds.map(locationId => ({
          businessId: user.businessId,
          userId: user.id,
          locationId,
        })),
      )
      .execute();
  }
}
