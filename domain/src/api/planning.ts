import {z} from 'zod';

import type {ReservationState} from '../availability/availability';
import type {ItemShortage} from '../availability/shortage';
import {availabilityQuerySchema} from './catalogue';
import {
  businessDateSchema,
  idSchema,
  quantitySchema,
  searchSchema,
} from './fields';
import type {OrderSummary} from './orders';
import {pageQuerySchema} from './pagination';

export const MAX_ALTERNATIVE_ITEM_COUNT = 100;

export const shortageListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  /** Keeps this order's shortages, and those that it causes by being overdue. */
  orderId: idSchema.optional(),
});

export const shortageFixQuerySchema = z.object({itemId: idSchema});

export const substitutionSchema = z
  .strictObject({
    itemId: idSchema,
    replacementItemId: idSchema,
    qty: quantitySchema,
  })
  .refine(input => input.itemId !== input.replacementItemId, {
    path: ['replacementItemId'],
    error: 'Choose a different item',
  });

export const alternativesQuerySchema = availabilityQuerySchema
  .omit({itemId: true})
  .extend({
    /** Comma-separated. */
    itemIds: z
      .string()
      .transform(text => text.split(','))
      .pipe(z.array(idSchema).max(MAX_ALTERNATIVE_ITEM_COUNT)),
  });

export const calendarQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  /** The first day of the `days` view, or the day of the `hours` view. */
  date: businessDateSchema,
  view: z.enum(['days', 'hours']),
  categoryId: idSchema.optional(),
  search: searchSchema.optional(),
});

export const calendarCellQuerySchema = availabilityQuerySchema.required();

export type ShortageListQuery = z.output<typeof shortageListQuerySchema>;
export type SubstitutionInput = z.output<typeof substitutionSchema>;
export type AlternativesQuery = z.output<typeof alternativesQuerySchema>;
export type CalendarQuery = z.output<typeof calendarQuerySchema>;
export type CalendarCellQuery = z.output<typeof calendarCellQuerySchema>;
export type CalendarView = CalendarQuery['view'];

export interface OrderReference extends Pick<
  OrderSummary,
  'id' | 'number' | 'channel' | 'startAt'
> {
  customerName: string | null;
  confirmedAt: string | null;
}

export type ShortageCause =
  'overdue' | 'out_of_service' | 'buffer' | 'oversold_online' | 'stock_reduced';

export interface ExplainedShortage extends ItemShortage {
  itemName: string;
  causes: ShortageCause[];
  /** The orders behind the cause `overdue`. */
  overdueOrders: OrderReference[];
}

/** A row of `GET /shortages`. */
export interface ShortOrder extends OrderReference {
  shortages: ExplainedShortage[];
}

/** Each `qty` is what the fix moves, which may cover only part of the shortage. */
export interface ShortageFixes {
  shortQty: number;
  substitutes: {
    itemId: string;
    itemName: string;
    availableUnits: number;
    qty: number;
  }[];
  transfers: {
    locationId: string;
    locationName: string;
    transferableUnits: number;
    qty: number;
  }[];
}

export interface ItemAlternatives {
  itemId: string;
  /** The earliest later start with a free unit for the same duration, if any. */
  nextFreeAt: string | null;
  /** The user's other locations with a free unit for the period, most units first. */
  otherLocations: {
    locationId: string;
    locationName: string;
    availableUnits: number;
  }[];
}

export interface CalendarRow {
  /** The item's id. */
  id: string;
  name: string;
  units: number;
  /** One count for each of `listCalendarSlots`; null for a slot that has ended. */
  availableUnits: (number | null)[];
}

export interface CalendarEntry {
  state: ReservationState;
  qty: number;
  startAt: string;
  /** Null for downtime that lasts until it is resolved. */
  endAt: string | null;
  order: OrderReference | null;
}

export interface CalendarCell {
  availableUnits: number;
  entries: CalendarEntry[];
}

/** The first rows of a list that has `count` rows. */
export interface ListPreview<Row> {
  count: number;
  data: Row[];
}

/** The amounts are sums over all `count` orders. */
export interface OrderListPreview<Row = OrderSummary> extends ListPreview<Row> {
  amountToCollect: number;
  amountToRefund: number;
}

export interface Today {
  businessDate: string;
  pickups: OrderListPreview;
  returns: OrderListPreview;
  overdue: OrderListPreview;
  unsettled: OrderListPreview;
  shortOrders: ListPreview<ShortOrder>;
  downtimeUnits: number;
  sales: {orderCount: number; netSales: number; tax: number};
}
