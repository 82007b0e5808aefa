import {z} from 'zod';

import {
  MAX_CODE_LENGTH,
  MAX_LATE_GRACE_MINUTES,
  MAX_REASON_LENGTH,
} from '../limits';
import {isTimezone} from '../time/zones';
import {
  createCountSchema,
  createNullableTextSchema,
  createTextSchema,
  nameSchema,
  percentSchema,
} from './fields';

export const DEFAULT_LATE_GRACE_MINUTES = 15;

const locationFields = {
  name: nameSchema,
  /** Address and contact details, printed on receipts. */
  address: createNullableTextSchema(createTextSchema(MAX_REASON_LENGTH)),
  timezone: z.string().refine(isTimezone, 'Choose a time zone'),
  taxRatePct: percentSchema,
  pricesIncludeTax: z.boolean(),
  cashAllowed: z.boolean(),
  lateGraceMinutes: createCountSchema(MAX_LATE_GRACE_MINUTES),
  readerId: createNullableTextSchema(createTextSchema(MAX_CODE_LENGTH)),
  active: z.boolean(),
};

export const createLocationSchema = z.strictObject({
  ...locationFields,
  address: locationFields.address.default(null),
  taxRatePct: locationFields.taxRatePct.default(0),
  pricesIncludeTax: locationFields.pricesIncludeTax.default(false),
  cashAllowed: locationFields.cashAllowed.default(true),
  lateGraceMinutes: locationFields.lateGraceMinutes.default(
    DEFAULT_LATE_GRACE_MINUTES,
  ),
  readerId: locationFields.readerId.default(null),
  active: locationFields.active.default(true),
});

export const updateLocationSchema = z.strictObject(locationFields).partial();

export type CreateLocationInput = z.output<typeof createLocationSchema>;
export type UpdateLocationInput = z.output<typeof updateLocationSchema>;

export interface Location extends CreateLocationInput {
  id: string;
  businessId: string;
}

export interface ListedLocation extends Location {
  /** Present on an inactive location: whether an order there is upcoming, out or unsettled. */
  hasOpenOrders?: boolean;
}

/** Deactivation stops only new sales, so staff keep access until the last order is closed. */
export function isLocationSelectable(location: ListedLocation): boolean {
  return location.active || location.hasOpenOrders === true;
}
