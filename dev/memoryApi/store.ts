import type {Business} from '@dueback/domain/api/businesses';
import type {Category, Item} from '@dueback/domain/api/catalogue';
import type {Customer} from '@dueback/domain/api/customers';
import type {Location} from '@dueback/domain/api/locations';
import type {OrderEvent} from '@dueback/domain/api/orders';
import type {Role, User} from '@dueback/domain/api/users';
import type {OrderRecord} from '@dueback/domain/orders/types';
import type {TotalsChange} from '@dueback/domain/reports/measures';

import type {OrderStream} from '../../server/src/modules/orderEvents/OrderStream';
import {
  listSampleStaff,
  type Login,
  type StaffAccess,
  TEST_LOGINS,
} from '../seed/logins';
import {
  buildSamplePriceTiers,
  buildSampleStock,
  SAMPLE_BUSINESS_NAME,
  SAMPLE_CATEGORIES,
  SAMPLE_CUSTOMERS,
  SAMPLE_LOCATIONS,
  SAMPLE_MERCHANT_ACCOUNT_ID,
} from '../seed/sampleData';

const businessId = 'business-0';

export interface MemoryStore {
  business: Business;
  users: User[];
  locations: Location[];
  categories: Category[];
  items: Item[];
  customers: Customer[];
  usersByToken: Map<string, User>;
  ordersById: Map<string, OrderRecord>;
  requestsByIdempotencyKey: Map<string, {requestHash: string; orderId: string}>;
  eventsByLocationId: Map<string, OrderEvent[]>;
  streams: Set<OrderStream>;
  totalsChanges: (TotalsChange & {locationId: string})[];
}

function buildUser(
  {email, displayName}: Login,
  role: Role,
  access: StaffAccess,
): User {
  return {
    ...access,
    id: `user-${email.split('@')[0]}`,
    businessId,
    email,
    displayName,
    role,
    canRefund: true,
    active: true,
  };
}

function buildItems(locations: Location[]): Item[] {
  return SAMPLE_CATEGORIES.flatMap((category, index) =>
    category.items.map(([name, sku, dayPrice, depositAmount, units]) => ({
      id: `item-${sku}`,
      businessId,
      categoryId: `category-${index}`,
      name,
      sku,
      depositAmount,
      bufferMinutes: category.bufferMinutes,
      photoUrl: null,
      active: true,
      priceTiers: buildSamplePriceTiers(category, dayPrice),
      stock: buildSampleStock(locations, units),
    })),
  );
}

/**
 * Returns the sample business without orders. Its ids are constant, so a
 * persisted cart stays valid after a restart. No reader is paired, so
 * Checkout offers cash.
 */
export function createMemoryStore(): MemoryStore {
  const locations = SAMPLE_LOCATIONS.map((location, index) => ({
    ...location,
    id: `location-${index}`,
    businessId,
    readerId: null,
  }));
  return {
    business: {
      id: businessId,
      name: SAMPLE_BUSINESS_NAME,
      currency: 'USD',
      merchantAccountId: SAMPLE_MERCHANT_ACCOUNT_ID,
      merchantAccountType: 'standalone',
      rentalTerms: null,
      createdAt: new Date().toISOString(),
    },
    locations,
    users: [
      buildUser(TEST_LOGINS.admin, 'admin', {
        locationIds: [],
        canDiscount: true,
      }),
      ...listSampleStaff(locations).map(({login, access}) =>
        buildUser(login, 'staff', access),
      ),
    ],
    items: buildItems(locations),
    categories: SAMPLE_CATEGORIES.map(({name, icon}, index) => ({
      id: `category-${index}`,
      businessId,
      name,
      icon,
      sort: index,
    })),
    customers: SAMPLE_CUSTOMERS.map((customer, index) => ({
      ...customer,
      id: `customer-${index}`,
      businessId,
    })),
    usersByToken: new Map(),
    ordersById: new Map(),
    requestsByIdempotencyKey: new Map(),
    eventsByLocationId: new Map(),
    streams: new Set(),
    totalsChanges: [],
  };
}
