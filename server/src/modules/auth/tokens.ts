import type {webcrypto} from 'node:crypto';

import type {TokenPair} from '@dueback/domain/api/auth';
import {ApiError} from '@dueback/domain/api/errors';
import {addMinutes} from 'date-fns/addMinutes';
import {jwtVerify, SignJWT} from 'jose';

import type {ServerContext} from '../../context';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

type TokenClaims = {
  sessionId: string;
  /** How many times the session's refresh token has been rotated. */
  tokenGeneration: number;
};

export function createSignInRequiredError(): ApiError {
  return new ApiError(
    'unauthenticated',
    'Your sign-in has expired. Sign in again.',
  );
}

export async function signTokens(
  context: ServerContext,
  claims: TokenClaims,
): Promise<TokenPair> {
  return {
    accessToken: await new SignJWT(claims)
      .setProtectedHeader({alg: ALGORITHM})
      .setExpirationTime(
        addMinutes(context.getCurrentTime(), ACCESS_TOKEN_LIFETIME_MINUTES),
      )
      .sign(context.keys.accessToken),
    refreshToken: await new SignJWT(claims)
      .setProtectedHeader({alg: ALGORITHM})
      .sign(context.keys.refreshToken),
  };
}

export async function verifyToken(
  token: string,
  key: webcrypto.CryptoKey,
  now: Date,
): Promise<TokenClaims> {
  try {
    const {payload} = await jwtVerify<TokenClaims>(token, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    return payload;
  } catch {
    throw createSignInRequiredError();
  }
}
