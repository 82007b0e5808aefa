import {ApiError, requireFound} from '@dueback/domain/api/errors';
import {
  assertRequiredLocation,
  type UpdateUserInput,
  type User,
} from '@dueback/domain/api/users';

import type {StaffContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {deleteUserSessions} from '../auth/sessionRepository';
import {assertLocationsExist} from '../locations/locationService';
import {
  findUsers,
  hasActiveAdmin,
  lockBusinessUsers,
  updateUserRow,
} from './userRepository';

export function updateUser(
  context: StaffContext,
  id: string,
  input: UpdateUserInput,
): Promise<User> {
  return runTransaction(context, async transaction => {
    await lockBusinessUsers(transaction);
    const [candidate] = await findUsers(transaction, [id]);
    const previousUser = requireFound(candidate, 'User');
    const user = {...previousUser, ...input};
    await assertLocationsExist(transaction, user.locationIds);
    await updateUserRow(transaction, user);
    if (!(await hasActiveAdmin(transaction))) {
      throw new ApiError(
        'last_admin',
        'This is the only active Admin. Make someone else an Admin first.',
      );
    }
    if (input.role || input.locationIds) {
      assertRequiredLocation(user);
    }
    // Sessions outlive a deactivation only so that their devices are told why they are refused.
    if (user.active && !previousUser.active) {
      await deleteUserSessions(transaction, id);
    }
    return user;
  });
}
