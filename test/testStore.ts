import type {Business} from '@dueback/domain/api/businesses';
import type {Location} from '@dueback/domain/api/locations';
import type {User} from '@dueback/domain/api/users';

import {
  locationSelected,
  locationsLoaded,
  signedIn,
} from '../src/features/sessionSlice';
import {TOKEN_STORAGE_KEY} from '../src/services/tokenManager';
import {createStore} from '../src/store';
import {createApiStub, type RepliesByRoute} from './apiStub';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakeDeviceServices';
import {
  ADMIN_USER,
  BUSINESS,
  createPage,
  HARBOR_LOCATION,
  LAKESIDE_LOCATION,
  TOKENS,
} from './fixtures';

export interface TestOptions {
  user?: User;
  business?: Business;
  /** The first one is active in a signed-in store. */
  locations?: Location[];
  routes?: RepliesByRoute;
  /** Pass an earlier instance to simulate a restart. */
  deviceServices?: FakeDeviceServices;
}

/** Creates fake device services, and an API stub on which `user` can sign in. */
export function createTestEnvironment({
  user = ADMIN_USER,
  business = BUSINESS,
  locations = [HARBOR_LOCATION, LAKESIDE_LOCATION],
  routes,
  deviceServices = createFakeDeviceServices(),
}: TestOptions = {}) {
  const apiStub = createApiStub();
  const repliesByRoute = {
    'GET /health': {},
    'POST /auth/login': {...TOKENS, user, business},
    'POST /auth/logout': {},
    'GET /me': {user, business},
    'GET /locations': createPage(locations),
    ...routes,
  };
  for (const [route, reply] of Object.entries(repliesByRoute)) {
    apiStub.stubRoute(route, reply);
  }
  return {apiStub, deviceServices, user, business, locations};
}

export function createSignedInStore(options?: TestOptions) {
  const {apiStub, deviceServices, user, business, locations} =
    createTestEnvironment(options);
  deviceServices.secureStore.entries.set(
    TOKEN_STORAGE_KEY,
    JSON.stringify(TOKENS),
  );
  const store = createStore(deviceServices);
  store.dispatch(signedIn({user, business}));
  store.dispatch(locationsLoaded(locations));
  if (locations[0]) {
    store.dispatch(locationSelected(locations[0].id));
  }
  return {store, apiStub, deviceServices};
}
