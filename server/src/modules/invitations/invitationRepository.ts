import type {Page, PageQuery} from '@dueback/domain/api/pagination';
import type {Invitation} from '@dueback/domain/api/users';
import type {SelectQueryBuilder} from 'kysely';

import type {BusinessScope} from '../../context';
import type {Database} from '../../database/connection';
import {NAME_ORDER, selectPage} from '../../database/pagination';
import type {Tables} from '../../database/tables';

type InvitationRow = Tables['invitations'];

export function mapInvitationRow({
  id,
  email,
  accessJson,
  expiresAt,
}: InvitationRow): Invitation {
  return {
    id,
    email,
    ...JSON.parse(accessJson),
    expiresAt: expiresAt.toISOString(),
  };
}

function selectInvitations({
  database,
  businessId,
}: BusinessScope): SelectQueryBuilder<Tables, 'invitations', InvitationRow> {
  return database
    .selectFrom('invitations')
    .selectAll()
    .where('businessId', '=', businessId);
}

export async function selectInvitationPage(
  scope: BusinessScope,
  pageQuery: PageQuery,
): Promise<Page<Invitation>> {
  const page = await selectPage(selectInvitations(scope), pageQuery, {
    ...NAME_ORDER,
    column: 'email',
    getValue: row => row.email,
  });
  return {...page, data: page.data.map(mapInvitationRow)};
}

export async function lockInvitation(
  scope: BusinessScope,
  id: string,
): Promise<Invitation | undefined> {
  const row = await selectInvitations(scope)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row && mapInvitationRow(row);
}

/** The caller is not signed in, so the code identifies the business. */
export function lockInvitationRowByCode(
  database: Database,
  codeHash: string,
  now: Date,
): Promise<InvitationRow | undefined> {
  return database
    .selectFrom('invitations')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .forUpdate()
    .executeTakeFirst();
}

/** Replaces the business's invitation to the same address, which keeps its id. */
export async function upsertInvitation(
  scope: BusinessScope,
  {id, ...columns}: Omit<InvitationRow, 'businessId'>,
): Promise<Invitation> {
  await scope.database
    .insertInto('invitations')
    .values({id, businessId: scope.businessId, ...columns})
    .onDuplicateKeyUpdate(columns)
    .execute();
  return mapInvitationRow(
    await selectInvitations(scope)
      .where('email', '=', columns.email)
      .executeTakeFirstOrThrow(),
  );
}

export async function deleteInvitation(
  {database, businessId}: BusinessScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
}
