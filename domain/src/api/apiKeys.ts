import {z} from 'zod';

import {nameSchema} from './fields';

export const createApiKeySchema = z.strictObject({name: nameSchema});

export type CreateApiKeyInput = z.output<typeof createApiKeySchema>;

export interface ApiKey extends CreateApiKeyInput {
  id: string;
  /** The key's last characters, which distinguish two keys. */
  keySuffix: string;
  createdAt: string;
  lastUsedAt: string | null;
}

/** The response of `POST /api-keys`, the only one that contains the key. */
export interface CreatedApiKey extends ApiKey {
  key: string;
}
