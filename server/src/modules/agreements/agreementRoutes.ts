import {
  emailDocumentSchema,
  signAgreementSchema,
} from '@dueback/domain/api/documents';

import {defineRoute, type Route} from '../../http/route';
import {
  downloadAgreementPdf,
  emailAgreement,
  signAgreement,
} from './agreementService';

export const agreementRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/agreement',
    access: 'staff',
    bodySchema: signAgreementSchema,
    handle: ({context, id, body}) => signAgreement(context, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/agreement/pdf',
    access: 'staff',
    handle: ({context, id}) => downloadAgreementPdf(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/agreement/email',
    access: 'staff',
    bodySchema: emailDocumentSchema,
    handle: ({context, id, body}) => emailAgreement(context, id, body),
  }),
];
