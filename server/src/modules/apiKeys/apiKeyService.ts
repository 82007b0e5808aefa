import {randomBytes} from 'node:crypto';

import type {
  CreateApiKeyInput,
  CreatedApiKey,
} from '@dueback/domain/api/apiKeys';
import {ApiError} from '@dueback/domain/api/errors';
import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {BusinessContext, ServerContext} from '../../context';
import {createId} from '../../database/ids';
import {hashText} from '../../secrets';
import {
  findActiveApiKey,
  insertApiKey,
  updateApiKeyRow,
} from './apiKeyRepository';

const KEY_PREFIX = 'dueback_';
const KEY_LENGTH_BYTES = 24;
const KEY_SUFFIX_LENGTH = 4;
const LAST_USE_RESOLUTION_MS = MINUTE_MS;

export interface StorefrontContext extends BusinessContext {
  apiKeyId: string;
}

export async function createApiKey(
  context: BusinessContext,
  {name}: CreateApiKeyInput,
): Promise<CreatedApiKey> {
  const key = KEY_PREFIX + randomBytes(KEY_LENGTH_BYTES).toString('hex');
  const fields = {
    id: createId(),
    name,
    keySuffix: key.slice(-KEY_SUFFIX_LENGTH),
  };
  const createdAt = context.getCurrentTime();
  await insertApiKey(context, {...fields, createdAt, keyHash: hashText(key)});
  return {...fields, key, createdAt: createdAt.toISOString(), lastUsedAt: null};
}

export async function revokeApiKey(
  context: BusinessContext,
  id: string,
): Promise<void> {
  const revokedAt = context.getCurrentTime();
  if (!(await updateApiKeyRow(context, id, {revokedAt}))) {
    throw new ApiError('not_found', 'API key not found.');
  }
}

/** Reads the key on every request, so a revocation applies at once. */
export async function authenticateApiKey(
  server: ServerContext,
  key: string | undefined,
): Promise<StorefrontContext> {
  const row = key && (await findActiveApiKey(server.database, hashText(key)));
  if (!row) {
    throw new ApiError(
      'unauthenticated',
      'Send an active API key in the header "Authorization: Bearer KEY".',
    );
  }
  const {id: apiKeyId, businessId, lastUsedAt} = row;
  const context = {...server, businessId, apiKeyId, user: null};
  const now = server.getCurrentTime();
  if (now.getTime() - (lastUsedAt?.getTime() ?? 0) > LAST_USE_RESOLUTION_MS) {
    await updateApiKeyRow(context, apiKeyId, {lastUsedAt: now});
  }
  return context;
}
