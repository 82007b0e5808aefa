import {acceptInvitationSchema} from '@dueback/domain/api/auth';
import {pageQuerySchema} from '@dueback/domain/api/pagination';
import {createInvitationSchema} from '@dueback/domain/api/users';

import {defineRoute, type Route} from '../../http/route';
import {selectInvitationPage} from './invitationRepository';
import {
  acceptInvitation,
  createInvitation,
  resendInvitation,
  revokeInvitation,
} from './invitationService';

export const invitationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/invitations',
    access: 'admin',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => selectInvitationPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations',
    access: 'admin',
    bodySchema: createInvitationSchema,
    successStatus: 201,
    handle: ({context, body}) => createInvitation(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    access: 'public',
    bodySchema: acceptInvitationSchema,
    handle: ({context, body, request}) =>
      acceptInvitation(context, body, request.ip),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/resend',
    access: 'admin',
    handle: ({context, id}) => resendInvitation(context, id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    access: 'admin',
    handle: ({context, id}) => revokeInvitation(context, id),
  }),
];
