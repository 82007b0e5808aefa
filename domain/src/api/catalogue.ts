import {z} from 'zod';

import {MAX_BUFFER_MINUTES, MAX_CODE_LENGTH} from '../limits';
import {PRICE_UNITS, type PriceTier} from '../pricing/unitPrice';
import {
  amountSchema,
  createCountSchema,
  createTextSchema,
  idSchema,
  minuteInstantSchema,
  nameSchema,
  searchSchema,
  unitCountSchema,
} from './fields';
import {pageQuerySchema} from './pagination';

const MAX_PHOTO_URL_LENGTH = 2000;
const MAX_STOCK_ENTRY_COUNT = 1000;
const MAX_CATEGORY_COUNT = 5000;

/** Ionicons names, each of which also has an `-outline` variant. */
export const CATEGORY_ICONS = [
  'cube',
  'bicycle',
  'boat',
  'bonfire',
  'camera',
  'snow',
  'shield-checkmark',
  'construct',
  'hammer',
  'car',
  'musical-notes',
  'videocam',
  'shirt',
  'restaurant',
  'balloon',
  'barbell',
  'fish',
  'golf',
  'game-controller',
  'laptop',
  'medkit',
  'leaf',
  'bed',
  'umbrella',
] as const;

export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

const categoryFields = {
  name: nameSchema,
  icon: z.enum(CATEGORY_ICONS, 'Choose an icon'),
  sort: unitCountSchema,
};

export const createCategorySchema = z.strictObject({
  ...categoryFields,
  icon: categoryFields.icon.default('cube'),
  sort: categoryFields.sort.default(0),
});

export const updateCategorySchema = z.strictObject(categoryFields).partial();

export const setCategoryOrderSchema = z.strictObject({
  categoryIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_CATEGORY_COUNT)
    .refine(hasNoDuplicates, 'List each category once'),
});

export type CreateCategoryInput = z.output<typeof createCategorySchema>;
export type UpdateCategoryInput = z.output<typeof updateCategorySchema>;

export interface Category extends CreateCategoryInput {
  id: string;
  businessId: string;
}

export const skuSchema = createTextSchema(MAX_CODE_LENGTH).min(
  1,
  'Enter a SKU',
);

/** Whether `photoUrl` is the API-relative path of an uploaded photo. */
export function isUploadedPhotoPath(photoUrl: string): boolean {
  return /^\/photos\/[\w-]{1,36}$/.test(photoUrl);
}

const httpsUrlSchema = z.url({protocol: /^https$/});

const itemFields = {
  categoryId: idSchema,
  name: nameSchema,
  sku: skuSchema,
  photoUrl: z
    .string()
    .trim()
    .max(MAX_PHOTO_URL_LENGTH)
    .refine(
      url => isUploadedPhotoPath(url) || httpsUrlSchema.safeParse(url).success,
      'Enter an address that starts with https://',
    )
    .nullable(),
  bufferMinutes: createCountSchema(MAX_BUFFER_MINUTES),
  depositAmount: amountSchema,
  active: z.boolean(),
};

export const createItemSchema = z.strictObject({
  ...itemFields,
  photoUrl: itemFields.photoUrl.default(null),
  bufferMinutes: itemFields.bufferMinutes.default(0),
  depositAmount: itemFields.depositAmount.default(0),
  active: itemFields.active.default(true),
});

export const updateItemSchema = z.strictObject(itemFields).partial();

function hasNoDuplicates(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

export const setStockSchema = z.strictObject({
  stock: z
    .array(z.strictObject({locationId: idSchema, units: unitCountSchema}))
    .max(MAX_STOCK_ENTRY_COUNT)
    .refine(
      stock => hasNoDuplicates(stock.map(entry => entry.locationId)),
      'List each location once',
    ),
});

export const setPriceTiersSchema = z.strictObject({
  priceTiers: z
    .array(
      z.strictObject({
        locationId: idSchema.nullable().default(null),
        unit: z.enum(PRICE_UNITS),
        amount: amountSchema,
      }),
    )
    .max(MAX_STOCK_ENTRY_COUNT * PRICE_UNITS.length)
    .refine(
      tiers =>
        hasNoDuplicates(tiers.map(tier => `${tier.locationId}:${tier.unit}`)),
      'List each rate once per location',
    ),
});

/** The body of `POST /items`, which stores the item, its stock and its tiers together. */
export const createStockedItemSchema = createItemSchema.extend({
  stock: setStockSchema.shape.stock.default([]),
  priceTiers: setPriceTiersSchema.shape.priceTiers.default([]),
});

export const itemListQuerySchema = pageQuerySchema.extend({
  locationId: idSchema.optional(),
  from: minuteInstantSchema.optional(),
  to: minuteInstantSchema.optional(),
  categoryId: idSchema.optional(),
  search: searchSchema.optional(),
  includeInactive: z.stringbool().default(false),
  /** Lists only the items with this `active` value, whatever `includeInactive` is. */
  active: z.stringbool().optional(),
});

export const availabilityQuerySchema = z.object({
  locationId: idSchema,
  from: minuteInstantSchema,
  to: minuteInstantSchema,
  itemId: idSchema.optional(),
});

export type CreateItemInput = z.output<typeof createItemSchema>;
export type CreateStockedItemInput = z.output<typeof createStockedItemSchema>;
export type UpdateItemInput = z.output<typeof updateItemSchema>;
export type ItemListQuery = z.output<typeof itemListQuerySchema>;
export type AvailabilityQuery = z.output<typeof availabilityQuerySchema>;

export interface Item extends CreateItemInput {
  id: string;
  businessId: string;
  /** The defaults and the overrides; with a `locationId` filter, only that location's overrides. */
  priceTiers: PriceTier[];
  /** With a `locationId` filter, only that location's entry. */
  stock: {locationId: string; units: number}[];
  /** Present when the list was requested with a location and a period. */
  availableUnits?: number;
  /** Present with `availableUnits`; null when the item has no price. */
  unitPrice?: number | null;
}

export interface ItemAvailability {
  itemId: string;
  availableUnits: number;
}

/** The catalogue state that the setup checklist depends on. */
export interface SetupProgress {
  hasCategory: boolean;
  /** Null while the business has no item. */
  firstItemId: string | null;
  hasPrice: boolean;
}
