import type {User} from '@dueback/domain/api/users';

import type {BusinessScope} from '../../context';
import type {Database} from '../../database/connection';
import type {Tables} from '../../database/tables';
import {mapUserRows, selectUsers} from '../users/userRepository';

type Session = Tables['sessions'];

export async function insertSession(
  database: Database,
  session: Session,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function lockSession(
  database: Database,
  sessionId: string,
): Promise<Session | undefined> {
  return database
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateSession(
  database: Database,
  sessionId: string,
  changes: Pick<Session, 'tokenGeneration' | 'expiresAt'>,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  {database, businessId}: BusinessScope,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  const query = database
    .deleteFrom('sessions')
    .where('businessId', '=', businessId)
    .where('userId', '=', userId);
  await (
    retainedSessionId ? query.where('id', '<>', retainedSessionId) : query
  ).execute();
}

export async function findSessionUser(
  database: Database,
  sessionId: string,
): Promise<User | undefined> {
  const rows = await selectUsers(database)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .where('sessions.id', '=', sessionId)
    .execute();
  return mapUserRows(rows)[0];
}
