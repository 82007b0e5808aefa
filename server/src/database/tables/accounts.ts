import type {Business} from '@dueback/domain/api/businesses';
import type {Location} from '@dueback/domain/api/locations';
import type {User} from '@dueback/domain/api/users';

import type {BooleanColumn, Table} from '../columns';

export interface AccountTables {
  businesses: Table<
    Business,
    {merchantCredentialsCiphertext: string | null; createdAt: Date}
  >;
  locations: Table<
    Location,
    {
      pricesIncludeTax: BooleanColumn;
      cashAllowed: BooleanColumn;
      active: BooleanColumn;
    }
  >;
  users: Table<
    Omit<User, 'locationIds'>,
    {
      passwordHash: string;
      canDiscount: BooleanColumn;
      canRefund: BooleanColumn;
      active: BooleanColumn;
    }
  >;
  userLocations: {businessId: string; userId: string; locationId: string};
  sessions: {
    id: string;
    businessId: string;
    userId: string;
    tokenGeneration: number;
    expiresAt: Date;
  };
}
