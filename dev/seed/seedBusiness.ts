import {createItemSchema, type Item} from '@dueback/domain/api/catalogue';
import type {Customer} from '@dueback/domain/api/customers';
import type {Location} from '@dueback/domain/api/locations';
import type {User} from '@dueback/domain/api/users';
import {hash} from '@node-rs/argon2';

import type {ServerContext, StaffContext} from '../../server/src/context';
import {createId} from '../../server/src/database/ids';
import {createBusiness} from '../../server/src/modules/businesses/businessService';
import {createCategory} from '../../server/src/modules/categories/categoryService';
import {createCustomer} from '../../server/src/modules/customers/customerService';
import {
  createItem,
  setPriceTiers,
} from '../../server/src/modules/items/itemService';
import {createLocation} from '../../server/src/modules/locations/locationService';
import {connectMerchantAccount} from '../../server/src/modules/merchantAccount/merchantAccountService';
import {setStock} from '../../server/src/modules/stock/stockService';
import {insertUser} from '../../server/src/modules/users/userRepository';
import {SETUP_CODE} from '../serverEnvironment';
import {TEST_LOGINS, TEST_PASSWORD} from './logins';
import {
  buildSamplePriceTiers,
  SAMPLE_BUSINESS_NAME,
  SAMPLE_CATEGORIES,
  SAMPLE_CUSTOMERS,
  SAMPLE_LOCATIONS,
  SAMPLE_MERCHANT_ACCOUNT_ID,
} from './sampleData';

type Login = Pick<User, 'email' | 'displayName'>;

export interface SeededBusiness {
  admin: StaffContext;
  staff: StaffContext[];
  locations: Location[];
  items: Item[];
  customers: Customer[];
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
  access: Pick<User, 'locationIds' | 'canDiscount'>,
): Promise<StaffContext> {
  const user: User = {
    ...admin.user,
    ...access,
    id: createId(),
    email,
    displayName,
    role: 'staff',
  };
  await insertUser(admin.database, user, await hash(TEST_PASSWORD));
  return {...admin, user};
}

/** The first location has the listed units, and each later one has a quarter fewer. */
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
      const stock = locations.map((location, index) => ({
        locationId: location.id,
        units: Math.ceil(units * (1 - index / 4)),
      }));
      await setStock(admin, id, {stock});
      items.push(
        await setPriceTiers(admin, id, buildSamplePriceTiers(sample, dayPrice)),
      );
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
  const locations = await Promise.all(
    SAMPLE_LOCATIONS.map(location => createLocation(admin, location)),
  );
  const locationIds = locations.map(location => location.id);
  return {
    admin,
    locations,
    staff: [
      await seedStaffMember(admin, TEST_LOGINS.singleLocationStaff, {
        locationIds: locationIds.slice(0, 1),
        canDiscount: false,
      }),
      await seedStaffMember(admin, TEST_LOGINS.twoLocationStaff, {
        locationIds: locationIds.slice(0, 2),
        canDiscount: true,
      }),
    ],
    items: await seedCatalogue(admin, locations),
    customers: await Promise.all(
      SAMPLE_CUSTOMERS.map(customer => createCustomer(admin, customer)),
    ),
  };
}
