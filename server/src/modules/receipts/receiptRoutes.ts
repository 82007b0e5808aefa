import {
  emailDocumentSchema,
  printReceiptQuerySchema,
} from '@dueback/domain/api/documents';

import {defineRoute, type Route} from '../../http/route';
import {
  downloadReceiptEscPos,
  downloadReceiptPdf,
  emailReceipt,
} from './receiptService';

export const receiptRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/orders/:id/receipt/pdf',
    access: 'staff',
    handle: ({context, id}) => downloadReceiptPdf(context, id),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/receipt/escpos',
    access: 'staff',
    querySchema: printReceiptQuerySchema,
    handle: ({context, id, query}) => downloadReceiptEscPos(context, id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/receipt/email',
    access: 'staff',
    bodySchema: emailDocumentSchema,
    handle: ({context, id, body}) => emailReceipt(context, id, body),
  }),
];
