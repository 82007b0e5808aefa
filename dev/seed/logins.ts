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
