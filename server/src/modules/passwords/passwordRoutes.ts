import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
} from '@dueback/domain/api/auth';

import {defineRoute, type Route} from '../../http/route';
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
} from './passwordService';

export const passwordRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/forgot-password',
    access: 'public',
    bodySchema: forgotPasswordSchema,
    handle: ({context, body, request}) =>
      requestPasswordReset(context, body.email, request.ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    bodySchema: resetPasswordSchema,
    handle: ({context, body, request}) =>
      resetPassword(context, body, request.ip),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/change-password',
    access: 'staff',
    bodySchema: changePasswordSchema,
    handle: ({context, body, request}) =>
      changePassword(context, body, request.ip),
  }),
];
