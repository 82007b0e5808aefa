import {z} from 'zod';

import {locationQuerySchema, type OrderEvent} from './orders';

export const HEARTBEAT_INTERVAL_MS = 4000;

export const sequenceSchema = z.coerce.number().int().min(0);

export const orderEventQuerySchema = locationQuerySchema.extend({
  /** The last sequence that the client has. Without it, no past event is sent. */
  afterSequence: sequenceSchema.optional(),
});

export const orderStreamQuerySchema = orderEventQuerySchema.extend({
  /** Adds `ControlEventName` events, for a client that can observe neither comments nor the end of a response. */
  controlEvents: z.stringbool().default(false),
});

export type OrderEventQuery = z.output<typeof orderEventQuerySchema>;
export type OrderStreamQuery = z.output<typeof orderStreamQuerySchema>;

/** The data of both is `{sequence}`: the last sequence that the stream has covered. */
export type ControlEventName = 'heartbeat' | 'end';

/** The response of `GET /orders/events`. */
export interface OrderEventBatch {
  data: OrderEvent[];
  /** The `afterSequence` of the next request. */
  sequence: number;
}
