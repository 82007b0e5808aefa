import {setTimeout as sleep} from 'node:timers/promises';

import {PASSWORD_RESET_LIFETIME_MINUTES} from '@dueback/domain/access/oneTimeCode';
import type {
  ChangePasswordInput,
  LoginResult,
  ResetPasswordInput,
} from '@dueback/domain/api/auth';
import {createInputError} from '@dueback/domain/api/errors';
import {addMinutes} from 'date-fns/addMinutes';

import type {BusinessScope, ServerContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {enqueueMail} from '../../mail/mailQueue';
import {type SessionContext, startSession} from '../auth/authService';
import {
  createInvalidCodeError,
  generateOneTimeCode,
  hashOneTimeCode,
} from '../auth/oneTimeCodes';
import {hashPassword, verifyPassword} from '../auth/passwordHashing';
import {deleteUserSessions} from '../auth/sessionRepository';
import {findUserByEmail, getPasswordHash} from '../users/userRepository';
import {
  deletePasswordReset,
  lockPasswordReset,
  updatePasswordHash,
  upsertPasswordReset,
} from './passwordRepository';

const MIN_RESPONSE_TIME_MS = 250;

/** Delays the outcome of `operation`, whose duration would reveal whether an address has an account. */
async function padResponseTime<Result>(
  operation: Promise<Result>,
): Promise<Result> {
  await Promise.allSettled([operation, sleep(MIN_RESPONSE_TIME_MS)]);
  return operation;
}

async function replacePassword(
  transaction: BusinessScope,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): Promise<void> {
  await deletePasswordReset(transaction, userId);
  await updatePasswordHash(transaction, userId, passwordHash);
  await deleteUserSessions(transaction, userId, retainedSessionId);
}

async function sendResetCode(
  context: ServerContext,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user?.active) {
    return;
  }
  const {formattedCode, codeHash} = generateOneTimeCode(email);
  const userContext = {...context, businessId: user.businessId, user};
  await runTransaction(userContext, async transaction => {
    await upsertPasswordReset(transaction, {
      userId: user.id,
      codeHash,
      expiresAt: addMinutes(
        context.getCurrentTime(),
        PASSWORD_RESET_LIFETIME_MINUTES,
      ),
    });
    await enqueueMail(transaction, {
      to: user.email,
      subject: 'Reset your Dueback password',
      text: [
        'Enter this code in the Dueback app to choose a new password:',
        formattedCode,
        `The code works once and expires in ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail: your password has not changed.`,
      ].join('\n\n'),
    });
  });
}

async function redeemResetCode(
  context: ServerContext,
  {email, code, password}: ResetPasswordInput,
): Promise<LoginResult> {
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(context.database, email);
  if (!user?.active) {
    throw createInvalidCodeError();
  }
  const scope = {database: context.database, businessId: user.businessId};
  await runTransaction(scope, async transaction => {
    const reset = await lockPasswordReset(transaction, user.id);
    if (
      reset?.codeHash !== hashOneTimeCode(email, code) ||
      reset.expiresAt <= context.getCurrentTime()
    ) {
      throw createInvalidCodeError();
    }
    await replacePassword(transaction, user.id, passwordHash);
  });
  return startSession(context, user);
}

/** Responds identically whether or not `email` has an account. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  ipAddress: string | undefined,
): Promise<void> {
  await context.attemptLimiter.consumeAttempt({
    subject: `forgot-password:${email}`,
    ipAddress,
  });
  await padResponseTime(sendResetCode(context, email));
}

/** Ends every session of the user and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  input: ResetPasswordInput,
  ipAddress: string | undefined,
): Promise<LoginResult> {
  await context.attemptLimiter.consumeAttempt({
    subject: `reset-password:${input.email}`,
    ipAddress,
  });
  return padResponseTime(redeemResetCode(context, input));
}

/** Ends every session of the user except the calling one. */
export async function changePassword(
  context: SessionContext,
  {currentPassword, newPassword}: ChangePasswordInput,
  ipAddress: string | undefined,
): Promise<void> {
  const {database, user, sessionId, attemptLimiter} = context;
  const attempt = {subject: `change-password:${user.id}`, ipAddress};
  await attemptLimiter.consumeAttempt(attempt);
  const currentHash = await getPasswordHash(database, user.id);
  const [isCurrentPassword, passwordHash] = await Promise.all([
    verifyPassword(currentHash, currentPassword),
    hashPassword(newPassword),
  ]);
  if (!isCurrentPassword) {
    throw createInputError(
      'currentPassword',
      'This is not your current password.',
    );
  }
  await attemptLimiter.resetAttempts(attempt);
  await runTransaction(context, transaction =>
    replacePassword(transaction, user.id, passwordHash, sessionId),
  );
}
