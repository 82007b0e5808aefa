import type {LoginResult} from '@dueback/domain/api/auth';
import type {Business} from '@dueback/domain/api/businesses';
import type {Location} from '@dueback/domain/api/locations';
import type {Page} from '@dueback/domain/api/pagination';
import type {User} from '@dueback/domain/api/users';

/** Saturday, 10:00 AM at both locations. */
export const NOW = '2027-06-12T14:00:00.000Z';

export const BUSINESS: Business = {
  id: 'business-1',
  name: 'Coastline Rentals',
  currency: 'USD',
  merchantAccountId: 'merchant-1',
  merchantAccountType: 'standalone',
  rentalTerms: null,
  createdAt: '2027-01-04T15:00:00.000Z',
};

export const HARBOR_LOCATION: Location = {
  id: 'location-1',
  businessId: BUSINESS.id,
  name: 'Harbor Street',
  address: null,
  timezone: 'America/New_York',
  taxRatePct: 0,
  pricesIncludeTax: false,
  cashAllowed: true,
  lateGraceMinutes: 15,
  readerId: 'reader-1',
  active: true,
};

export const LAKESIDE_LOCATION: Location = {
  ...HARBOR_LOCATION,
  id: 'location-2',
  name: 'Lakeside',
};

export const ADMIN_USER: User = {
  id: 'user-1',
  businessId: BUSINESS.id,
  email: 'admin@example.com',
  displayName: 'Alex Rivera',
  role: 'admin',
  locationIds: [],
  canDiscount: true,
  canRefund: true,
  active: true,
};

export const STAFF_USER: User = {
  ...ADMIN_USER,
  id: 'user-2',
  email: 'staff@example.com',
  displayName: 'Sam Okafor',
  role: 'staff',
  locationIds: [HARBOR_LOCATION.id, LAKESIDE_LOCATION.id],
  canDiscount: false,
};

export const TOKENS = {accessToken: 'access-1', refreshToken: 'refresh-1'};

export const LOGIN_RESULT: LoginResult = {
  ...TOKENS,
  user: ADMIN_USER,
  business: BUSINESS,
};

export function createPage<Resource>(
  data: Resource[],
  nextCursor: string | null = null,
): Page<Resource> {
  return {data, nextCursor};
}
