import {createHmac} from 'node:crypto';

import {MAX_REASON_LENGTH} from '@dueback/domain/limits';
import {z} from 'zod';

import {isSameSecret} from '../secrets';
import {readField, readText} from './jsonFields';
import {MAX_PROVIDER_REF_LENGTH} from './nexoResponses';

const MAX_NOTIFICATION_COUNT = 100;
const SIGNED_FIELD_PATHS = [
  'pspReference',
  'originalReference',
  'merchantAccountCode',
  'merchantReference',
  'amount.value',
  'amount.currency',
  'eventCode',
  'success',
];

export const notificationBatchSchema = z.object({
  // The length is checked first, because anyone can post a long array of invalid items.
  notificationItems: z
    .array(z.unknown())
    .min(1)
    .max(MAX_NOTIFICATION_COUNT)
    .pipe(z.array(z.object({NotificationRequestItem: z.looseObject({})}))),
});

export type NotificationBatch = z.output<typeof notificationBatchSchema>;

export interface RefundFailure {
  acquirerRef: string;
  failureReason: string;
}

/** Returns the `pspReference` by which notifications name the transaction `providerRef`. */
export function getAcquirerRef(providerRef: string): string {
  return providerRef.slice(providerRef.indexOf('.') + 1);
}

function readSignedField(notification: unknown, path: string): string {
  const field = readField(notification, path);
  return field === undefined || typeof field === 'object' ? '' : String(field);
}

export function hasValidSignature(
  notification: unknown,
  hmacKey: string,
): boolean {
  const signedText = SIGNED_FIELD_PATHS.map(path =>
    readSignedField(notification, path),
  ).join(':');
  return isSameSecret(
    readText(notification, 'additionalData.hmacSignature') ?? '',
    createHmac('sha256', Buffer.from(hmacKey, 'hex'))
      .update(signedText)
      .digest('base64'),
  );
}

/** Returns null for any other event. */
export function parseRefundFailure(
  notification: unknown,
): RefundFailure | null {
  const eventCode = readSignedField(notification, 'eventCode');
  const isFailure =
    eventCode === 'REFUND_FAILED' ||
    eventCode === 'REFUNDED_REVERSED' ||
    (eventCode === 'CANCEL_OR_REFUND' &&
      readSignedField(notification, 'success') === 'false');
  const acquirerRef = readText(
    notification,
    'pspReference',
    MAX_PROVIDER_REF_LENGTH,
  );
  if (!isFailure || !acquirerRef) {
    return null;
  }
  return {
    acquirerRef,
    failureReason:
      readText(notification, 'reason', MAX_REASON_LENGTH) ??
      'The bank rejected the refund.',
  };
}
