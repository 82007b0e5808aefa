import {
  cancelOrderSchema,
  checkinSchema,
  confirmOrderSchema,
  createOrderSchema,
  createPaymentSchema,
  editOrderSchema,
} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {parseInput} from '@dueback/domain/api/parseInput';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import {checkInOrder} from '@dueback/domain/orders/checkin';
import {confirmOrder} from '@dueback/domain/orders/confirmation';
import {handOverOrder} from '@dueback/domain/orders/handover';
import {takePayment} from '@dueback/domain/orders/payments';
import type {OrderRecord} from '@dueback/domain/orders/types';
import {z} from 'zod';

import {createKeyReusedError} from '../../server/src/database/idempotency';
import {readIdempotentRequest} from '../../server/src/http/idempotentRequest';
import {buildOrderResponse, requireOrder} from './orderQueries';
import {
  changeOrder,
  createOrder,
  getCheckinPreview,
  updateOrder,
} from './orderService';
import type {RequestContext, RouteHandlers} from './route';

interface Mutation<Body> {
  bodySchema: z.ZodType<Body>;
  requiresIdempotencyKey?: boolean;
  successStatus?: number;
  /** Returns the order that it stored. */
  execute(context: RequestContext, body: Body): OrderRecord;
}

/** A repeated idempotency key executes nothing and returns the order as it is now. */
function defineMutation<Body>(
  mutation: Mutation<Body>,
): (context: RequestContext) => Order {
  return context => {
    const {request, response, store} = context;
    const idempotentRequest = readIdempotentRequest(
      {...mutation, access: 'staff'},
      request,
    );
    const firstRequest =
      idempotentRequest &&
      store.requestsByIdempotencyKey.get(idempotentRequest.key);
    if (
      firstRequest &&
      firstRequest.requestHash !== idempotentRequest.requestHash
    ) {
      throw createKeyReusedError();
    }
    const order = firstRequest
      ? requireOrder(context, firstRequest.orderId)
      : mutation.execute(
          context,
          parseInput(mutation.bodySchema, request.body),
        );
    if (idempotentRequest) {
      const {key, requestHash} = idempotentRequest;
      store.requestsByIdempotencyKey.set(key, {requestHash, orderId: order.id});
    }
    response.status(mutation.successStatus ?? 200);
    return buildOrderResponse(context, order);
  };
}

export const orderMutations: RouteHandlers = {
  '/orders': defineMutation({
    bodySchema: createOrderSchema,
    requiresIdempotencyKey: true,
    successStatus: 201,
    execute: createOrder,
  }),
  '/payments': defineMutation({
    bodySchema: createPaymentSchema,
    requiresIdempotencyKey: true,
    execute: (context, body) =>
      changeOrder(context, body.orderId, (order, orderContext) =>
        takePayment(order, body, orderContext),
      ),
  }),
  '/orders/:id/confirm': defineMutation({
    bodySchema: confirmOrderSchema,
    execute: (context, body) =>
      changeOrder(context, context.id, (order, orderContext) =>
        confirmOrder(order, body, orderContext),
      ),
  }),
  '/orders/:id/handover': defineMutation({
    bodySchema: z.object({}),
    execute: context => changeOrder(context, context.id, handOverOrder),
  }),
  '/orders/:id/checkin-preview': getCheckinPreview,
  '/orders/:id/checkin': defineMutation({
    bodySchema: checkinSchema,
    requiresIdempotencyKey: true,
    execute: (context, body) =>
      changeOrder(context, context.id, (order, orderContext) =>
        checkInOrder(order, body, orderContext),
      ),
  }),
  '/orders/:id/cancel': defineMutation({
    bodySchema: cancelOrderSchema,
    requiresIdempotencyKey: true,
    execute: (context, body) =>
      changeOrder(context, context.id, (order, orderContext) =>
        cancelOrder(order, body, orderContext),
      ),
  }),
};

export const orderUpdates: RouteHandlers = {
  '/orders/:id': defineMutation({
    bodySchema: editOrderSchema,
    execute: updateOrder,
  }),
};
