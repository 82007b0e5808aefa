import {z} from 'zod';

import {MAX_NAME_LENGTH} from '../limits';
import type {MerchantAccountType} from './businesses';
import {createNullableTextSchema, createTextSchema} from './fields';

const MAX_CREDENTIAL_LENGTH = 1000;
const ENDPOINT_URL_MESSAGE = 'Enter the full address, starting with https://';
/** A placeholder in the host would let a reader ID choose where the API key is sent. */
const URL_WITH_LITERAL_HOST = /^https?:\/\/[^/\\?#@{}\s]+([/?]\S*)?$/i;

const credentialSchema = createTextSchema(MAX_CREDENTIAL_LENGTH);
const merchantAccountIdSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'Enter the merchant account ID',
);

/** An omitted or blank credential keeps the value stored for `merchantAccountId`. */
const nexoAccountSchema = z.strictObject({
  type: z.literal('nexo'),
  merchantAccountId: merchantAccountIdSchema,
  endpointUrl: createNullableTextSchema(
    credentialSchema
      .regex(URL_WITH_LITERAL_HOST, ENDPOINT_URL_MESSAGE)
      .pipe(z.url(ENDPOINT_URL_MESSAGE)),
  ).optional(),
  apiKey: createNullableTextSchema(
    credentialSchema.regex(
      /^[ -~]+$/,
      'This key has a line break or an unusual character. Copy it again',
    ),
  ).optional(),
  notificationHmacKey: createNullableTextSchema(
    credentialSchema.regex(
      /^([\da-f]{2})+$/i,
      'Copy the whole key. It has only digits and the letters A to F',
    ),
  ).optional(),
});

export const merchantAccountSchema = z.discriminatedUnion('type', [
  nexoAccountSchema,
  // Not strict: the form keeps the hidden nexo fields, which parsing drops.
  z.object({
    type: z.literal('standalone'),
    merchantAccountId: merchantAccountIdSchema,
  }),
]);

export type NexoAccountInput = z.output<typeof nexoAccountSchema>;
export type MerchantAccountInput = z.output<typeof merchantAccountSchema>;

export interface MerchantAccountStatus {
  connected: boolean;
  type: MerchantAccountType | null;
  merchantAccountId: string | null;
}

/** Returns the API path to which the acquirer posts a business's notifications. */
export function getNotificationPath(businessId: string): string {
  return `/acquirer-notifications/${businessId}`;
}
