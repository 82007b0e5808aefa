import type {ImportResource} from '../api/imports';
import type {PriceUnit} from '../pricing/unitPrice';

/** These labels are also the headers of an exported file. */
export const LABEL_BY_ITEM_FIELD = {
  name: 'Name',
  sku: 'SKU',
  category: 'Category',
  units: 'Units',
  hourlyPrice: 'Hourly price',
  dailyPrice: 'Daily price',
  weeklyPrice: 'Weekly price',
  depositAmount: 'Deposit',
  bufferMinutes: 'Buffer minutes',
  active: 'Active',
  archived: 'Archived',
  location: 'Location of the units',
  option: 'Variant option',
  productId: 'Product ID',
  parentId: 'Parent product',
};

export const LABEL_BY_CUSTOMER_FIELD = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  email: 'E-mail',
  phone: 'Phone',
  notes: 'Notes',
};

export type ItemField = keyof typeof LABEL_BY_ITEM_FIELD;
export type CustomerField = keyof typeof LABEL_BY_CUSTOMER_FIELD;

export const FIELD_LABELS: Record<ImportResource, Record<string, string>> = {
  items: LABEL_BY_ITEM_FIELD,
  customers: LABEL_BY_CUSTOMER_FIELD,
};

export const PRICE_FIELD_BY_UNIT: Record<PriceUnit, ItemField> = {
  hour: 'hourlyPrice',
  day: 'dailyPrice',
  week: 'weeklyPrice',
};

/** The fields that can have a column for each location. */
const LOCATION_FIELDS: readonly string[] = [
  'units',
  ...Object.values(PRICE_FIELD_BY_UNIT),
];

export interface NamedLocation {
  id: string;
  name: string;
}

export interface ImportTarget {
  /** The value in a `ColumnMapping`. */
  value: string;
  label: string;
  field: string;
  location?: NamedLocation;
}

export function formatFieldLabel(
  label: string,
  location: NamedLocation | undefined,
): string {
  return location ? `${label} at ${location.name}` : label;
}

/** Lists everything that a column can be imported as. */
export function listImportTargets(
  resource: ImportResource,
  locations: readonly NamedLocation[],
): ImportTarget[] {
  const targets = Object.entries(FIELD_LABELS[resource]).map(
    ([field, label]) => ({value: field, label, field}),
  );
  const locationTargets = locations.flatMap(location =>
    targets
      .filter(({field}) => LOCATION_FIELDS.includes(field))
      .map(({field, label}) => ({
        value: `${field}:${location.id}`,
        label: formatFieldLabel(label, location),
        field,
        location,
      })),
  );
  return [...targets, ...locationTargets];
}
