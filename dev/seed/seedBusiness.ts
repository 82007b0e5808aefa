import {createItemSchema, type Item} from '@dueback/domain/api/catalogue';
import type {Customer} from '@dueback/domain/api/customers';
import type {Location} from '@dueback/domain/api/locations';
import type {User} from '@dueback/domain/api/users';
import type {PriceTier} from '@dueback/domain/pricing/unitPrice';

import type {ServerContext, StaffContext} from '../../server/src/context';
import {createId} from '../../server/src/database/ids';
import {createApiKey} from '../../server/src/modules/apiKeys/apiKeyService';
import {hashPassword} from '../../server/src/modules/auth/passwordHashing';
import {createBusiness} from '../../server/src/modules/businesses/businessService';
import {createCategory} from '../../server/src/modules/categories/categoryService';
import {createCustomer} from '../../server/src/modules/customers/customerService';
import {createInvitation} from '../../server/src/modules/invitations/invitationService';
import {
  createItem,
  setPriceTiers,
} from '../../server/src/modules/items/itemService';
import {createLocation} from '../../server/src/modules/locations/locationService';
import {connectMerchantAccount} from '../../server/src/modules/merchantAccount/merchantAccountService';
import {setStock} from '../../server/src/modules/stock/stockService';
import {insertUser} from '../../server/src/modules/users/userRepository';
import {SETUP_CODE} from '../serverEnvironment';
import {
  listSampleStaff,
  type Login,
  type StaffAccess,
  TEST_LOGINS,
  TEST_PASSWORD,
} from './logins';
import {
  buildSamplePriceTiers,
  buildSampleStock,
  SAMPLE_BUSINESS_NAME,
  SAMPLE_CATEGORIES,
  SAMPLE_CUSTOMERS,
  SAMPLE_LOCATIONS,
  SAMPLE_MERCHANT_ACCOUNT_ID,
  type SampleCategory,
} from './sampleData';

const OVERRIDE_SURCHARGE = 500;

export interface SeededBusiness {
  admin: StaffContext;
  staff: StaffContext[];
  locations: Location[];
  items: Item[];
  customers: Customer[];
  apiKey: string;
}

export async function seedEmptyBusiness(
  server: ServerContext,
  name: string,
  {email, displayName}: Login,
): Promise<StaffContext> {
  const admin = {email, displayName, password: TEST_PASSWORD};
  const {user} = await createBusiness(
    server,
    {setupCode: SETUP_CODE, name, currency: 'USD', admin},
    undefined,
  );
  return {...server, user, businessId: user.businessId};
}

export async function seedStaffMember(
  admin: StaffContext,
  {email, displayName}: Login,
  access: StaffAccess,
): Promise<StaffContext> {
  const user: User = {
    ...admin.user,
    ...access,
    id: createId(),
    email,
    displayName,
    role: 'staff',
  };
  await insertUser(admin.database, user, await hashPassword(TEST_PASSWORD));
  return {...admin, user};
}

/** The last location charges more per day for one category. */
function buildPriceOverrides(
  category: SampleCategory,
  dayPrice: number,
  locations: Location[],
): PriceTier[] {
  const overriddenLocations =
    category.name === 'Winter' ? locations.slice(-1) : [];
  return overriddenLocations.map(({id}) => ({
    locationId: id,
    unit: 'day',
    amount: dayPrice + OVERRIDE_SURCHARGE,
  }));
}

async function seedCatalogue(
  admin: StaffContext,
  locations: Location[],
): Promise<Item[]> {
  const items: Item[] = [];
  for (const [sort, sample] of SAMPLE_CATEGORIES.entries()) {
    const category = await createCategory(admin, {
      name: sample.name,
      icon: sample.icon,
      sort,
    });
    for (const [name, sku, dayPrice, depositAmount, units] of sample.items) {
      const input = {
        categoryId: category.id,
        name,
        sku,
        depositAmount,
        bufferMinutes: sample.bufferMinutes,
      };
      const {id} = await createItem(admin, createItemSchema.parse(input));
      await setStock(admin, id, {stock: buildSampleStock(locations, units)});
      const priceTiers = [
        ...buildSamplePriceTiers(sample, dayPrice),
        ...buildPriceOverrides(sample, dayPrice, locations),
      ];
      items.push(await setPriceTiers(admin, id, priceTiers));
    }
  }
  return items;
}

export async function seedSampleBusiness(
  server: ServerContext,
): Promise<SeededBusiness> {
  const admin = await seedEmptyBusiness(
    server,
    SAMPLE_BUSINESS_NAME,
    TEST_LOGINS.admin,
  );
  await connectMerchantAccount(admin, {
    type: 'standalone',
    merchantAccountId: SAMPLE_MERCHANT_ACCOUNT_ID,
  });
  const locations: Location[] = [];
  for (const location of SAMPLE_LOCATIONS) {
    locations.push(await createLocation(admin, location));
  }
  const customers: Customer[] = [];
  for (const customer of SAMPLE_CUSTOMERS) {
    customers.push(await createCustomer(admin, customer));
  }
  const {key: apiKey} = await createApiKey(admin, {name: 'Web shop'});
  const staff: StaffContext[] = [];
  for (const {login, access} of listSampleStaff(locations)) {
    staff.push(await seedStaffMember(admin, login, access));
  }
  return {
    admin,
    locations,
    staff,
    items: await seedCatalogue(admin, locations),
    customers,
    apiKey,
  };
}

export async function seedInvitation({
  admin,
  locations,
}: SeededBusiness): Promise<void> {
  await createInvitation(admin, {
    email: 'lena@dueback.example',
    role: 'staff',
    locationIds: locations.slice(-1).map(location => location.id),
    canDiscount: false,
    canRefund: true,
  });
}
