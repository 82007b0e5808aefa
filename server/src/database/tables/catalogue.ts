import type {Category, CreateItemInput} from '@dueback/domain/api/catalogue';
import type {PriceTier} from '@dueback/domain/pricing/unitPrice';

import type {BooleanColumn, Table} from '../columns';

export interface CatalogueTables {
  categories: Category;
  items: Table<
    CreateItemInput,
    {id: string; businessId: string; active: BooleanColumn}
  >;
  itemPhotos: {id: string; businessId: string; itemId: string; content: Buffer};
  stock: {
    businessId: string;
    locationId: string;
    itemId: string;
    units: number;
    /** The last time that `units` was lowered. */
    reducedAt: Date | null;
  };
  priceTiers: Table<
    PriceTier,
    {id: string; businessId: string; itemId: string}
  >;
}
