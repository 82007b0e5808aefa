import {z} from 'zod';

import {MAX_REASON_LENGTH} from '../limits';
import {setStockSchema} from './catalogue';
import {
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  minuteInstantSchema,
  quantitySchema,
} from './fields';
import {pageQuerySchema} from './pagination';

const DOWNTIME_RESOLUTIONS = ['back_in_service', 'written_off'] as const;

export type DowntimeResolution = (typeof DOWNTIME_RESOLUTIONS)[number];
export type DowntimeCause = 'damaged' | 'missing' | 'maintenance';

const shortageConfirmationSchema = z.strictObject({
  /** Without it, a change that leaves an order short is refused with `shortage_unconfirmed`. */
  confirmShortage: z.boolean().optional(),
});

export const changeStockSchema = setStockSchema.extend(
  shortageConfirmationSchema.shape,
);

export const createTransferSchema = shortageConfirmationSchema
  .extend({
    itemId: idSchema,
    sourceLocationId: idSchema,
    destinationLocationId: idSchema,
    qty: quantitySchema,
  })
  .refine(
    transfer => transfer.sourceLocationId !== transfer.destinationLocationId,
    {
      path: ['destinationLocationId'],
      error: 'Choose a different location',
    },
  );

export const createDowntimeSchema = shortageConfirmationSchema.extend({
  locationId: idSchema,
  itemId: idSchema,
  qty: quantitySchema,
  /** Null starts the downtime now. */
  startAt: minuteInstantSchema.nullable().default(null),
  /** Null lasts until the downtime is resolved. */
  endAt: minuteInstantSchema.nullable().default(null),
  note: createNullableTextSchema(createTextSchema(MAX_REASON_LENGTH)).default(
    null,
  ),
});

export const resolveDowntimeSchema = shortageConfirmationSchema.extend({
  resolution: z.enum(DOWNTIME_RESOLUTIONS),
  qty: quantitySchema,
});

export const downtimeListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  /** `open` is current or scheduled. */
  status: z.enum(['open', 'ended']).default('open'),
});

export type ShortageConfirmation = z.output<typeof shortageConfirmationSchema>;
export type ChangeStockInput = z.output<typeof changeStockSchema>;
export type CreateTransferInput = z.output<typeof createTransferSchema>;
export type CreateDowntimeInput = z.output<typeof createDowntimeSchema>;
export type ResolveDowntimeInput = z.output<typeof resolveDowntimeSchema>;
export type DowntimeListQuery = z.output<typeof downtimeListQuerySchema>;

export interface Transfer extends Omit<CreateTransferInput, 'confirmShortage'> {
  id: string;
  itemName: string;
  sourceLocationName: string;
  destinationLocationName: string;
  createdByName: string;
  createdAt: string;
}

export interface Downtime {
  id: string;
  locationId: string;
  itemId: string;
  itemName: string;
  /** The order whose return caused the downtime. */
  orderId: string | null;
  orderNumber: string | null;
  qty: number;
  cause: DowntimeCause;
  note: string | null;
  startAt: string;
  /** The scheduled end, or the instant of the resolution. */
  endAt: string | null;
  resolution: DowntimeResolution | null;
  resolvedByName: string | null;
}

/** A row of `GET /items/{id}/stock`. */
export interface LocationStock {
  locationId: string;
  locationName: string;
  /** Neither with a customer nor out of service. */
  presentUnits: number;
  /** Present units that no booking needs. */
  transferableUnits: number;
}
