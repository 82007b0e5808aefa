import {
  ApiError,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@dueback/domain/api/errors';
import {type AxiosError, isAxiosError} from 'axios';

import {DeviceError} from '../device/DeviceError';

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** After `offline` nothing was sent. After `timeout` or `unreachable` the outcome is unknown. */
type ConnectionErrorCode = 'offline' | 'timeout' | 'unreachable';

/** The error of every query and mutation. `message` is written for users. */
export interface RequestError {
  name: 'RequestError';
  code: ErrorCode | ConnectionErrorCode | 'device_error' | 'unexpected';
  message: string;
  /** Dotted path of the input that the server refused. */
  field?: string;
  details?: ErrorDetails;
}

function createRequestError(
  code: RequestError['code'],
  message: string,
  details?: ErrorDetails,
): RequestError {
  return {name: 'RequestError', code, message, field: details?.field, details};
}

export const OFFLINE_ERROR = createRequestError(
  'offline',
  'You are offline. Try again when the connection is back.',
);

function isRequestError(error: unknown): error is RequestError {
  return (error as Partial<RequestError> | null)?.name === 'RequestError';
}

/** A refused download carries its JSON error as UTF-8 bytes, and Hermes has no TextDecoder. */
function parseJsonBytes(buffer: ArrayBuffer): unknown {
  const escapedBytes = Array.from(
    new Uint8Array(buffer),
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  try {
    return JSON.parse(decodeURIComponent(escapedBytes.join('')));
  } catch {
    return null;
  }
}

function convertAxiosError({code, config, response}: AxiosError): RequestError {
  const body =
    response && config?.responseType === 'arraybuffer'
      ? parseJsonBytes(response.data as ArrayBuffer)
      : response?.data;
  const refusal = (body as Partial<ErrorBody> | null | undefined)?.error;
  if (refusal?.code && refusal.message) {
    return createRequestError(refusal.code, refusal.message, refusal.details);
  }
  // Any other response comes from a proxy or a captive portal.
  if (response?.status === PAYLOAD_TOO_LARGE_STATUS) {
    return createRequestError('payload_too_large', 'This file is too large.');
  }
  if (code === 'ETIMEDOUT') {
    return createRequestError(
      'timeout',
      'The server took too long to answer. Try again.',
    );
  }
  return createRequestError(
    'unreachable',
    'Cannot reach the server. Check the connection and try again.',
  );
}

/** Converts any thrown value. An unknown one gets the code `unexpected` and a generic message. */
export function convertToRequestError(error: unknown): RequestError {
  if (isRequestError(error)) {
    return error;
  }
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  if (error instanceof ApiError) {
    return createRequestError(error.code, error.message, error.details);
  }
  if (error instanceof DeviceError) {
    return createRequestError('device_error', error.message);
  }
  return createRequestError('unexpected', 'Something went wrong. Try again.');
}

export function getErrorMessage(error: unknown): string {
  return convertToRequestError(error).message;
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestError['code'][]
): boolean {
  return codes.includes(convertToRequestError(error).code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'unreachable');
}
