import type {LoginInput, LoginResult, Profile} from '@dueback/domain/api/auth';
import {ApiError} from '@dueback/domain/api/errors';
import type {User} from '@dueback/domain/api/users';
import {addDays} from 'date-fns/addDays';

import type {ServerContext, StaffContext} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {getBusiness} from '../businesses/businessRepository';
import {findUserByEmail, getPasswordHash} from '../users/userRepository';
import {hashPassword, verifyPassword} from './passwordHashing';
import {
  deleteSession,
  findSessionUser,
  insertSession,
  lockSession,
  updateSession,
} from './sessionRepository';
import {createSignInRequiredError, signTokens, verifyToken} from './tokens';

const SESSION_IDLE_TIMEOUT_DAYS = 60;

export interface SessionContext extends StaffContext {
  sessionId: string;
}

function assertUserActive(user: User): void {
  if (!user.active) {
    throw new ApiError(
      'user_deactivated',
      'This account has been deactivated. Ask an Admin.',
    );
  }
}

function calculateSessionExpiry(context: ServerContext): Date {
  return addDays(context.getCurrentTime(), SESSION_IDLE_TIMEOUT_DAYS);
}

async function requireSessionUser(
  context: ServerContext,
  sessionId: string,
): Promise<User> {
  const user = await findSessionUser(context.database, sessionId);
  if (!user) {
    throw createSignInRequiredError();
  }
  assertUserActive(user);
  return user;
}

export async function getProfile(
  {database}: ServerContext,
  user: User,
): Promise<Profile> {
  return {
    user,
    business: await getBusiness({database, businessId: user.businessId}),
  };
}

export async function startSession(
  context: ServerContext,
  user: User,
): Promise<LoginResult> {
  const sessionId = createId();
  await insertSession(context.database, {
    id: sessionId,
    businessId: user.businessId,
    userId: user.id,
    tokenGeneration: 0,
    expiresAt: calculateSessionExpiry(context),
  });
  const tokens = await signTokens(context, {sessionId, tokenGeneration: 0});
  return {...tokens, ...(await getProfile(context, user))};
}

function createCredentialsError(): ApiError {
  return new ApiError(
    'invalid_credentials',
    'Wrong e-mail address or password.',
  );
}

async function verifyCredentials(
  {database}: ServerContext,
  {email, password}: LoginInput,
): Promise<{user: User; passwordHash: string}> {
  const user = await findUserByEmail(database, email);
  if (!user) {
    // Hashing takes as long as verifying, so the response time does not reveal which addresses exist.
    await hashPassword(password);
    throw createCredentialsError();
  }
  const passwordHash = await getPasswordHash(database, user.id);
  if (!(await verifyPassword(passwordHash, password))) {
    throw createCredentialsError();
  }
  return {user, passwordHash};
}

export async function logIn(
  context: ServerContext,
  input: LoginInput,
  ipAddress: string | undefined,
): Promise<LoginResult> {
  const attempt = {subject: `login:${input.email}`, ipAddress};
  await context.attemptLimiter.consumeAttempt(attempt);
  const {user, passwordHash} = await verifyCredentials(context, input);
  assertUserActive(user);
  await context.attemptLimiter.resetAttempts(attempt);
  const login = await startSession(context, user);
  // A password change during the verification could not end this session, so its tokens are withheld.
  if ((await getPasswordHash(context.database, user.id)) !== passwordHash) {
    throw createCredentialsError();
  }
  return login;
}

/**
 * Returns the generation that succeeds `presentedGeneration`, or undefined.
 * The previous token stays valid until its successor is used, so a lost reply
 * signs nobody out. An older token can only be a copy, and ends the session.
 */
async function rotateSession(
  transaction: ServerContext,
  sessionId: string,
  presentedGeneration: number,
): Promise<number | undefined> {
  const session = await lockSession(transaction.database, sessionId);
  const tokenGeneration = presentedGeneration + 1;
  if (
    !session ||
    session.expiresAt <= transaction.getCurrentTime() ||
    tokenGeneration < session.tokenGeneration
  ) {
    await deleteSession(transaction.database, sessionId);
    return undefined;
  }
  await updateSession(transaction.database, sessionId, {
    tokenGeneration,
    expiresAt: calculateSessionExpiry(transaction),
  });
  return tokenGeneration;
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<LoginResult> {
  const claims = await verifyToken(
    refreshToken,
    context.keys.refreshToken,
    context.getCurrentTime(),
  );
  const {sessionId} = claims;
  const user = await requireSessionUser(context, sessionId);
  const tokenGeneration = await runTransaction(context, transaction =>
    rotateSession(transaction, sessionId, claims.tokenGeneration),
  );
  if (tokenGeneration === undefined) {
    throw createSignInRequiredError();
  }
  const tokens = await signTokens(context, {sessionId, tokenGeneration});
  return {...tokens, ...(await getProfile(context, user))};
}

export async function logOut(
  context: ServerContext,
  refreshToken: string,
): Promise<void> {
  const {sessionId} = await verifyToken(
    refreshToken,
    context.keys.refreshToken,
    context.getCurrentTime(),
  );
  await deleteSession(context.database, sessionId);
}

/** Reads the user on every request, so a deactivation or a changed role applies at once. */
export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<SessionContext> {
  const {sessionId} = await verifyToken(
    accessToken,
    context.keys.accessToken,
    context.getCurrentTime(),
  );
  const user = await requireSessionUser(context, sessionId);
  return {...context, sessionId, user, businessId: user.businessId};
}
