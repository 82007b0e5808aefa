import {ApiError} from '@dueback/domain/api/errors';

import type {BusinessContext} from '../context';
import {isDatabaseError} from './errors';

export function createKeyReusedError(): ApiError {
  return new ApiError(
    'idempotency_key_reused',
    'Idempotency-Key was already used for a different request.',
    {field: 'Idempotency-Key'},
  );
}

/**
 * Stores the request's idempotency key, if it has one, so that the key commits
 * with its effect on `resourceId`. Call it first in the transaction: a
 * concurrent repeat then waits here for the first request's outcome.
 *
 * @returns The first request's `resourceId` when this one is a repeat, else null.
 */
export async function claimIdempotencyKey(
  transaction: BusinessContext,
  resourceId: string,
): Promise<string | null> {
  const {database, businessId, idempotentRequest} = transaction;
  if (!idempotentRequest) {
    return null;
  }
  const {key: idempotencyKey, requestHash} = idempotentRequest;
  try {
    await database
      .insertInto('idempotencyKeys')
      .values({
        businessId,
        idempotencyKey,
        requestHash,
        resourceId,
        createdAt: transaction.getCurrentTime(),
      })
      .execute();
    return null;
  } catch (error) {
    if (!isDatabaseError(error, 'duplicateKey')) {
      throw error;
    }
  }
  const firstRequest = await database
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resourceId'])
    .where('businessId', '=', businessId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirstOrThrow();
  if (firstRequest.requestHash !== requestHash) {
    throw createKeyReusedError();
  }
  return firstRequest.resourceId;
}
