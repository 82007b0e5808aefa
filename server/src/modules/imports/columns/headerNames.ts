/** Header names as comma-separated lists, compared without case, accents, spaces or punctuation. */
import type {ImportResource} from '@dueback/domain/api/imports';
import type {CustomerField, ItemField} from '@dueback/domain/imports/fields';

type NamesByField<Field extends string> = Partial<Record<Field, string>>;

interface HeaderNames<Field extends string> {
  /** A field's label always matches too. */
  common: NamesByField<Field>;
  /** In order of preference, for a field that no other column provides. */
  fallback: NamesByField<Field>;
  /** Meanings that apply only in a file with one of the `signature` headers. */
  layouts: {signature: string; names: NamesByField<Field | 'ignored'>}[];
}

function listPriceNames(adjective: string, noun: string): string {
  return `${adjective}, ${adjective} rate, ${adjective} rent, ${adjective} rental, ${adjective} rental rate, ${noun}, 1 ${noun}, per ${noun}, ${noun} price, ${noun} rate, price ${noun}, price ${adjective}, price per ${noun}, rate ${noun}, rate per ${noun}, rent per ${noun}`;
}

const ITEM_HEADER_NAMES: HeaderNames<ItemField> = {
  common: {
    name: 'title, item name, product name, product title, equipment name',
    sku: 'variant sku, item sku, product sku, item code, product code, stock code, item number, item no, article number, part number',
    category: 'categories, category name, item category',
    units:
      'qty, quantity, stock, count, inventory, on hand, quantity on hand, qty on hand, stock quantity, stock qty, total units, units in stock, inventory quantity, variant inventory qty, current quantity, new quantity',
    hourlyPrice: `${listPriceNames('hourly', 'hour')}, price hr, per hr`,
    dailyPrice: `${listPriceNames('daily', 'day')}, price, rate, unit price, rental price, rental rate, variant price, regular price`,
    weeklyPrice: `${listPriceNames('weekly', 'week')}, price wk, per wk`,
    depositAmount: 'deposit amount, security deposit, damage deposit, bond',
    bufferMinutes: 'buffer min, buffer mins, turnaround minutes',
    active: 'is active, enabled',
    option:
      'variant, variation, variant name, variation name, option, size, color, colour, option1 value, option2 value, option3 value',
  },
  fallback: {
    name: 'item, product, equipment, article, model, item description, description',
    sku: 'code',
    category:
      'type, product type, product category, reporting category, group, department',
    units: 'in stock',
    location: 'location, store, branch',
  },
  layouts: [
    // Shopify
    {
      signature: 'handle, url handle',
      names: {productId: 'handle, url handle', active: 'status'},
    },
    // WooCommerce
    {
      signature: 'regular price',
      names: {
        productId: 'id',
        parentId: 'parent',
        active: 'published',
        option: 'attribute 1 values, attribute 2 values, attribute 3 values',
        ignored: 'type, in stock',
      },
    },
  ],
};

const CUSTOMER_HEADER_NAMES: HeaderNames<CustomerField> = {
  common: {
    name: 'full name, customer name, client name, contact name',
    firstName: 'first, given name, forename',
    lastName: 'last, surname, family name',
    email: 'email address, mail, customer email, contact email',
    phone:
      'phone number, phone no, telephone, telephone number, tel, mobile, mobile phone, mobile number, cell, cell phone, customer phone, contact phone, contact number',
    notes: 'note, memo',
  },
  fallback: {
    name: 'customer, client, display name',
    firstName: 'billing first name',
    lastName: 'billing last name',
    company:
      'company name, organization, organisation, default address company, billing company',
    email: 'billing email',
    phone: 'default address phone, billing phone',
    notes: 'comment, comments, remarks',
  },
  layouts: [],
};

export const HEADER_NAMES: Record<ImportResource, HeaderNames<string>> = {
  items: ITEM_HEADER_NAMES,
  customers: CUSTOMER_HEADER_NAMES,
};
