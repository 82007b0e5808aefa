import type {AxiosRequestConfig, AxiosResponse} from 'axios';

import type {PickedFile} from '../device/DeviceServices';
import {reportUnexpectedError} from './reportUnexpectedError';
import {getErrorMessage, hasErrorCode, isConnectionError} from './requestError';
import type {StoreServices} from './storeServices';

export interface Upload {
  /** Sent as the multipart field `file`. */
  file: PickedFile;
  fields?: Record<string, string | undefined>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Null and undefined values are omitted. */
  params?: object;
  body?: unknown;
  upload?: Upload;
  responseType?: 'json' | 'arraybuffer';
  /** Replaces the client's default timeout. */
  timeoutMs?: number;
  /** Sends no access token. */
  isPublic?: boolean;
  /** Sends an `Idempotency-Key`, which an equal request reuses until the server gives a definite answer. */
  isIdempotent?: boolean;
  /** Equal requests share a key only within one scope. It is not sent. */
  idempotencyScope?: number;
}

type Headers = Record<string, string>;

function createUploadConfig({
  file,
  fields = {},
  onProgress,
}: Upload): AxiosRequestConfig {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  formData.append('file', file.formDataPart as Blob);
  return {
    data: formData,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  };
}

function sendOnce(
  services: StoreServices,
  request: ApiRequest,
  headers: Headers,
): Promise<AxiosResponse> {
  const {url, method, params, body, upload, responseType} = request;
  return services.httpClient.request({
    url,
    method,
    params,
    headers,
    responseType,
    timeout: request.timeoutMs,
    ...(upload ? createUploadConfig(upload) : {data: body}),
  });
}

async function sendAuthenticated(
  services: StoreServices,
  request: ApiRequest,
  headers: Headers,
): Promise<AxiosResponse> {
  const {tokenManager} = services;

  async function sendWithToken(token: string): Promise<AxiosResponse> {
    try {
      return await sendOnce(services, request, {
        ...headers,
        Authorization: `Bearer ${token}`,
      });
    } catch (error) {
      if (hasErrorCode(error, 'user_deactivated')) {
        await tokenManager.endSession(getErrorMessage(error));
      }
      throw error;
    }
  }

  const accessToken = await tokenManager.getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    return sendWithToken(await tokenManager.renewAccessToken(accessToken));
  }
}

/** False for a failure, and for a refusal that precedes the server's lookup of the key: an earlier attempt may have taken effect. */
function isDefiniteRefusal(error: unknown): boolean {
  return (
    !isConnectionError(error) &&
    !hasErrorCode(
      error,
      'unexpected',
      'device_error',
      'internal_error',
      'service_unavailable',
      'rate_limited',
      'unauthenticated',
      'user_deactivated',
      'forbidden',
      'location_forbidden',
    )
  );
}

async function sendIdempotent(
  services: StoreServices,
  request: ApiRequest,
): Promise<AxiosResponse> {
  const {idempotencyKeyStore, deviceServices} = services;
  const {method, url, params, body, idempotencyScope} = request;
  const key = await idempotencyKeyStore.acquireKey([
    method,
    url,
    params,
    body,
    idempotencyScope,
  ]);

  // A storage failure must not hide the server's answer.
  const releaseKey = (): Promise<void> =>
    idempotencyKeyStore
      .releaseKey(key)
      .catch(error =>
        reportUnexpectedError(deviceServices.crashReporter, error),
      );

  try {
    const response = await sendAuthenticated(services, request, {
      'Idempotency-Key': key,
    });
    await releaseKey();
    return response;
  } catch (error) {
    if (isDefiniteRefusal(error)) {
      await releaseKey();
    }
    throw error;
  }
}

export function sendRequest(
  services: StoreServices,
  request: ApiRequest,
): Promise<AxiosResponse> {
  if (request.isPublic) {
    return sendOnce(services, request, {});
  }
  return request.isIdempotent
    ? sendIdempotent(services, request)
    : sendAuthenticated(services, request, {});
}
