import {randomUUID} from 'node:crypto';

import {
  type LoginResult,
  loginSchema,
  refreshTokenSchema,
} from '@dueback/domain/api/auth';
import {ApiError} from '@dueback/domain/api/errors';
import {parseInput} from '@dueback/domain/api/parseInput';
import type {User} from '@dueback/domain/api/users';
import {Router} from 'express';

import {TEST_PASSWORD} from '../seed/logins';
import type {MemoryStore} from './store';

export function authenticateToken(store: MemoryStore, token = ''): User {
  const user = store.usersByToken.get(token);
  if (!user) {
    throw new ApiError('unauthenticated', 'Sign in again.');
  }
  return user;
}

/** One token serves as both access and refresh token, and lasts until sign-out. */
function buildLoginResult(store: MemoryStore, token: string): LoginResult {
  const user = authenticateToken(store, token);
  return {
    accessToken: token,
    refreshToken: token,
    user,
    business: store.business,
  };
}

export function createAuthRouter(store: MemoryStore): Router {
  return Router()
    .post('/auth/login', (request, response) => {
      const {email, password} = parseInput(loginSchema, request.body);
      const user = store.users.find(candidate => candidate.email === email);
      if (!user || password !== TEST_PASSWORD) {
        throw new ApiError(
          'invalid_credentials',
          'Wrong e-mail address or password.',
        );
      }
      const token = randomUUID();
      store.usersByToken.set(token, user);
      response.json(buildLoginResult(store, token));
    })
    .post('/auth/refresh', (request, response) => {
      const {refreshToken} = parseInput(refreshTokenSchema, request.body);
      response.json(buildLoginResult(store, refreshToken));
    })
    .post('/auth/logout', (request, response) => {
      const {refreshToken} = parseInput(refreshTokenSchema, request.body);
      store.usersByToken.delete(refreshToken);
      response.status(204).end();
    });
}
