import {ApiClient} from '../../dev/apiClient';
import {createEmailAddress, PASSWORD} from '../../test/api/storeFixture';
import {createId} from '../src/database/ids';
import {hashPassword} from '../src/modules/auth/passwordHashing';
import {insertUser} from '../src/modules/users/userRepository';

/** Adds a signed-in staff member who works at the store's location. */
export async function createStaff(server, store, fields = {}) {
  const user = {
    id: createId(),
    businessId: store.login.business.id,
    email: createEmailAddress(),
    displayName: 'Sam Staff',
    role: 'staff',
    locationIds: [store.location.id],
    canDiscount: false,
    canRefund: true,
    active: true,
    ...fields,
  };
  await insertUser(server.context.database, user, await hashPassword(PASSWORD));
  const login = await server.anonymousApi.post('/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  return {user, login, api: new ApiClient(server.apiUrl, login.accessToken)};
}
