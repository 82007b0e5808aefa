import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {User} from '@dueback/domain/api/users';
import type {Nullable, Selectable, SelectQueryBuilder} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Database} from '../../database/connection';
import {NAME_ORDER, selectPage} from '../../database/pagination';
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

async function insertUserLocations(
  database: Database,
  {id: userId, businessId, locationIds}: User,
): Promise<void> {
  if (locationIds.length > 0) {
    await database
      .insertInto('userLocations')
      .values(locationIds.map(locationId => ({businessId, userId, locationId})))
      .execute();
  }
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
  await insertUserLocations(database, user);
}

export async function findUsers(
  {database, businessId}: BusinessScope,
  ids: readonly string[],
): Promise<User[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await selectUsers(database)
    .where('users.businessId', '=', businessId)
    .where('users.id', 'in', ids)
    .orderBy('users.displayName')
    .orderBy('users.id')
    .execute();
  return mapUserRows(rows);
}

export async function selectUserPage(
  scope: BusinessScope,
  pageQuery: PageQuery,
): Promise<Page<User>> {
  const page = await selectPage(
    scope.database
      .selectFrom('users')
      .select(['id', 'displayName as name'])
      .where('businessId', '=', scope.businessId),
    pageQuery,
    {...NAME_ORDER, column: 'displayName'},
  );
  const userIds = page.data.map(row => row.id);
  return {...page, data: await findUsers(scope, userIds)};
}

/** Serializes changes to the business's users until the transaction ends. */
export async function lockBusinessUsers({
  database,
  businessId,
}: BusinessScope): Promise<void> {
  await database
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', businessId)
    .forUpdate()
    .execute();
}

export async function hasActiveAdmin({
  database,
  businessId,
}: BusinessScope): Promise<boolean> {
  const row = await database
    .selectFrom('users')
    .select('id')
    .where('businessId', '=', businessId)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateUserRow(
  {database, businessId}: BusinessScope,
  user: User,
): Promise<void> {
  const {locationIds, ...columns} = user;
  await database
    .updateTable('users')
    .set(columns)
    .where('businessId', '=', businessId)
    .where('id', '=', user.id)
    .execute();
  await database
    .deleteFrom('userLocations')
    .where('businessId', '=', businessId)
    .where('userId', '=', user.id)
    .execute();
  await insertUserLocations(database, user);
}
