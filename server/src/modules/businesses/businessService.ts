import type {CreateBusinessInput, LoginResult} from '@dueback/domain/api/auth';
import type {
  Business,
  UpdateBusinessInput,
} from '@dueback/domain/api/businesses';
import {ApiError} from '@dueback/domain/api/errors';
import type {User} from '@dueback/domain/api/users';

import type {ServerContext, StaffContext} from '../../context';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {isSameSecret} from '../../secrets';
import {startSession} from '../auth/authService';
import {hashPassword} from '../auth/passwordHashing';
import {insertUser} from '../users/userRepository';
import {
  getBusiness,
  hasStoredAmounts,
  insertBusiness,
  updateBusinessRow,
} from './businessRepository';

async function verifySetupCode(
  context: ServerContext,
  setupCode: string,
  ipAddress: string | undefined,
): Promise<void> {
  const attempt = {subject: 'setup', ipAddress};
  await context.attemptLimiter.consumeAttempt(attempt);
  if (
    !context.config.setupCode ||
    !isSameSecret(setupCode, context.config.setupCode)
  ) {
    throw new ApiError('setup_code_invalid', 'This setup code is not valid.', {
      field: 'setupCode',
    });
  }
  await context.attemptLimiter.resetAttempts(attempt);
}

export async function createBusiness(
  context: ServerContext,
  {setupCode, name, currency, admin}: CreateBusinessInput,
  ipAddress: string | undefined,
): Promise<LoginResult> {
  await verifySetupCode(context, setupCode, ipAddress);
  const user: User = {
    id: createId(),
    businessId: createId(),
    email: admin.email,
    displayName: admin.displayName,
    role: 'admin',
    locationIds: [],
    canDiscount: true,
    canRefund: true,
    active: true,
  };
  const passwordHash = await hashPassword(admin.password);
  await runTransaction(
    {...context, businessId: user.businessId},
    async transaction => {
      await insertBusiness(transaction, {
        name,
        currency,
        createdAt: context.getCurrentTime(),
      });
      await insertUser(transaction.database, user, passwordHash);
    },
  );
  return startSession(context, user);
}

export async function updateBusiness(
  context: StaffContext,
  input: UpdateBusinessInput,
): Promise<Business> {
  const business = await getBusiness(context);
  const isCurrencyChange =
    input.currency !== undefined && input.currency !== business.currency;
  if (isCurrencyChange && (await hasStoredAmounts(context))) {
    throw new ApiError(
      'conflict',
      'The currency cannot change once there are prices.',
      {field: 'currency'},
    );
  }
  await updateBusinessRow(context, input);
  return {...business, ...input};
}
