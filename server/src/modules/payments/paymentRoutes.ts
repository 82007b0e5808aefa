import {
  completePaymentSchema,
  createPaymentSchema,
} from '@dueback/domain/api/orderInputs';
import {settleOutcomeSchema} from '@dueback/domain/api/readers';

import {defineRoute, type Route} from '../../http/route';
import {
  cancelPayment,
  completePayment,
  createPayment,
  settlePayment,
  voidRecordedPayment,
} from './paymentService';

export const paymentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/payments',
    access: 'staff',
    bodySchema: createPaymentSchema,
    requiresIdempotencyKey: true,
    handle: ({context, body}) => createPayment(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/complete',
    access: 'staff',
    bodySchema: completePaymentSchema,
    handle: ({context, id, body}) => completePayment(context, id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/cancel',
    access: 'staff',
    handle: ({context, id}) => cancelPayment(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/void',
    access: 'staff',
    requiresIdempotencyKey: true,
    handle: ({context, id}) => voidRecordedPayment(context, id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/settle',
    access: 'admin',
    bodySchema: settleOutcomeSchema,
    requiresIdempotencyKey: true,
    handle: ({context, id, body}) => settlePayment(context, id, body),
  }),
];
