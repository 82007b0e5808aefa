import type {User} from '@dueback/domain/api/users';

export const TEST_PASSWORD = 'dueback-dev';

export const TEST_LOGINS = {
  admin: {
    email: 'owner@dueback.example',
    displayName: 'Olivia Marsh',
    description: 'Admin of Tidewater Rentals',
  },
  singleLocationStaff: {
    email: 'sam@dueback.example',
    displayName: 'Sam Okafor',
    description: 'Staff at one location',
  },
  twoLocationStaff: {
    email: 'priya@dueback.example',
    displayName: 'Priya Nair',
    description: 'Staff at two locations, may give discounts',
  },
  emptyBusinessAdmin: {
    email: 'new@dueback.example',
    displayName: 'Noah Berg',
    description: 'Admin of an empty business',
  },
};

export type Login = Pick<User, 'email' | 'displayName'>;
export type StaffAccess = Pick<User, 'locationIds' | 'canDiscount'>;

export function listSampleStaff(
  locations: {id: string}[],
): {login: Login; access: StaffAccess}[] {
  const locationIds = locations.map(({id}) => id);
  return [
    {
      login: TEST_LOGINS.singleLocationStaff,
      access: {locationIds: locationIds.slice(0, 1), canDiscount: false},
    },
    {
      login: TEST_LOGINS.twoLocationStaff,
      access: {locationIds: locationIds.slice(0, 2), canDiscount: true},
    },
  ];
}
