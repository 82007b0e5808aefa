import {assertAdmin} from '@dueback/domain/access/permissions';
import {ApiError} from '@dueback/domain/api/errors';
import type {Request} from 'express';

import type {ServerContext} from '../context';
import {authenticateApiKey} from '../modules/apiKeys/apiKeyService';
import {authenticateAccessToken} from '../modules/auth/authService';
import {consumeRateLimit, type RequestLimiters} from './rateLimit';
import type {Access, ContextByAccess, Route} from './route';

function readBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Identifies the caller, counts the request against its rate limit and checks its role. */
export async function authorizeRequest(
  server: ServerContext,
  {addressLimiter, callerLimiter}: RequestLimiters,
  {access, path}: Route,
  request: Request,
): Promise<ContextByAccess[Access]> {
  if (access === 'public') {
    // Counted per route, so that loading photos cannot block a token refresh.
    await consumeRateLimit(addressLimiter, `${request.ip} ${path}`);
    return server;
  }
  const token = readBearerToken(request);
  if (access === 'storefront') {
    const storefrontContext = await authenticateApiKey(server, token);
    await consumeRateLimit(callerLimiter, storefrontContext.apiKeyId);
    return storefrontContext;
  }
  if (!token) {
    throw new ApiError('unauthenticated', 'Sign in to continue.');
  }
  const context = await authenticateAccessToken(server, token);
  await consumeRateLimit(callerLimiter, context.user.id);
  if (access === 'admin') {
    assertAdmin(context.user);
  }
  return context;
}
