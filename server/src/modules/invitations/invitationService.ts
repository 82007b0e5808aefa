import {INVITATION_LIFETIME_DAYS} from '@dueback/domain/access/oneTimeCode';
import type {
  AcceptInvitationInput,
  LoginResult,
} from '@dueback/domain/api/auth';
import {ApiError, requireFound} from '@dueback/domain/api/errors';
import type {
  CreateInvitationInput,
  Invitation,
  User,
} from '@dueback/domain/api/users';
import {addDays} from 'date-fns/addDays';

import type {ServerContext, StaffContext} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {enqueueMail} from '../../mail/mailQueue';
import {startSession} from '../auth/authService';
import {
  createInvalidCodeError,
  generateOneTimeCode,
  hashOneTimeCode,
} from '../auth/oneTimeCodes';
import {hashPassword} from '../auth/passwordHashing';
import {getBusiness} from '../businesses/businessRepository';
import {findLocations} from '../locations/locationRepository';
import {assertLocationsExist} from '../locations/locationService';
import {findUserByEmail, insertUser} from '../users/userRepository';
import {
  deleteInvitation,
  lockInvitation,
  lockInvitationRowByCode,
  mapInvitationRow,
  upsertInvitation,
} from './invitationRepository';

/** Stores and e-mails a new code, which invalidates any earlier one. */
async function issueInvitation(
  transaction: StaffContext,
  {email, ...access}: CreateInvitationInput,
): Promise<Invitation> {
  if (await findUserByEmail(transaction.database, email)) {
    throw new ApiError(
      'duplicate_value',
      'This e-mail address already has an account.',
      {field: 'email'},
    );
  }
  const business = await getBusiness(transaction);
  const {formattedCode, codeHash} = generateOneTimeCode(email);
  await enqueueMail(transaction, {
    to: email,
    subject: `Join ${business.name} on Dueback`,
    text: [
      `${transaction.user.displayName} has invited you to work at ${business.name}.`,
      'Open the Dueback app, tap "Accept an invitation", and enter this e-mail address with the code:',
      formattedCode,
      `The code works once and expires in ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  });
  return upsertInvitation(transaction, {
    id: createId(),
    email,
    accessJson: JSON.stringify(access),
    codeHash,
    expiresAt: addDays(transaction.getCurrentTime(), INVITATION_LIFETIME_DAYS),
  });
}

export async function createInvitation(
  context: StaffContext,
  input: CreateInvitationInput,
): Promise<Invitation> {
  await assertLocationsExist(context, input.locationIds);
  return runTransaction(context, transaction =>
    issueInvitation(transaction, input),
  );
}

export function resendInvitation(
  context: StaffContext,
  invitationId: string,
): Promise<Invitation> {
  return runTransaction(context, async transaction => {
    const {id, expiresAt, ...input} = requireFound(
      await lockInvitation(transaction, invitationId),
      'Invitation',
    );
    return issueInvitation(transaction, input);
  });
}

export function revokeInvitation(
  context: StaffContext,
  id: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    requireFound(await lockInvitation(transaction, id), 'Invitation');
    await deleteInvitation(transaction, id);
  });
}

async function redeemInvitation(
  transaction: ServerContext,
  {email, code, displayName}: AcceptInvitationInput,
  passwordHash: string,
): Promise<User> {
  const {database} = transaction;
  const row = await lockInvitationRowByCode(
    database,
    hashOneTimeCode(email, code),
    transaction.getCurrentTime(),
  );
  if (!row) {
    throw createInvalidCodeError();
  }
  const scope = {database, businessId: row.businessId};
  const {id, expiresAt, ...invitedFields} = mapInvitationRow(row);
  // A location can be deleted while its invitation is pending.
  const locations = await findLocations(scope, invitedFields.locationIds);
  const user: User = {
    ...invitedFields,
    id: createId(),
    businessId: row.businessId,
    displayName,
    locationIds: locations.map(location => location.id),
    active: true,
  };
  await insertUser(database, user, passwordHash);
  await deleteInvitation(scope, id);
  return user;
}

export async function acceptInvitation(
  context: ServerContext,
  input: AcceptInvitationInput,
  ipAddress: string | undefined,
): Promise<LoginResult> {
  await context.attemptLimiter.consumeAttempt({
    subject: `invitation:${input.email}`,
    ipAddress,
  });
  const passwordHash = await hashPassword(input.password);
  const user = await runTransaction(context, transaction =>
    redeemInvitation(transaction, input, passwordHash),
  );
  return startSession(context, user);
}
