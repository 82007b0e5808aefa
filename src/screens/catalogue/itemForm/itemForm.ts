import {
  createItemSchema,
  type Item,
  setStockSchema,
} from '@dueback/domain/api/catalogue';
import type {Location} from '@dueback/domain/api/locations';
import {z} from 'zod';

import type {ApiForm} from '../../../components/form/useApiForm';
import type {PickedFile} from '../../../device/DeviceServices';
import {EMPTY_RATES, ratesSchema} from '../../pricing/rates';

export const itemFormSchema = createItemSchema.extend({
  stock: setStockSchema.shape.stock,
  /** Used only for a new item. */
  rates: ratesSchema,
  /** A picked photo that is not uploaded yet. */
  photoFile: z.custom<PickedFile | null>(),
});

export type ItemFormValues = z.output<typeof itemFormSchema>;
export type ItemForm = ApiForm<z.input<typeof itemFormSchema>, ItemFormValues>;

/** Returns one stock entry for each of `locations`, in their order. */
export function getItemFormValues(
  item: Item | undefined,
  locations: readonly Location[],
  defaultCategoryId = '',
): ItemFormValues {
  return {
    name: item?.name ?? '',
    sku: item?.sku ?? '',
    categoryId: item?.categoryId ?? defaultCategoryId,
    depositAmount: item?.depositAmount ?? 0,
    bufferMinutes: item?.bufferMinutes ?? 0,
    active: item?.active ?? true,
    photoUrl: item?.photoUrl ?? null,
    photoFile: null,
    rates: EMPTY_RATES,
    stock: locations.map(({id}) => ({
      locationId: id,
      units: item?.stock.find(entry => entry.locationId === id)?.units ?? 0,
    })),
  };
}
