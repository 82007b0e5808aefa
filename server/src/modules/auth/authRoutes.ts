import {loginSchema, refreshTokenSchema} from '@dueback/domain/api/auth';

import {defineRoute, type Route} from '../../http/route';
import {getProfile, logIn, logOut, refreshSession} from './authService';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    access: 'public',
    bodySchema: loginSchema,
    handle: ({context, body, request}) => logIn(context, body, request.ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    bodySchema: refreshTokenSchema,
    handle: ({context, body}) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    access: 'public',
    bodySchema: refreshTokenSchema,
    handle: ({context, body}) => logOut(context, body.refreshToken),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    access: 'staff',
    handle: ({context}) => getProfile(context, context.user),
  }),
];
