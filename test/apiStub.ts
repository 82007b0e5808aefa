import {types} from 'node:util';

import {ApiError, HTTP_STATUS_BY_ERROR_CODE} from '@dueback/domain/api/errors';
import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';

export interface RecordedRequest {
  /** Method and path, such as "GET /items". */
  route: string;
  params: any;
  body: any;
  headers: Record<string, unknown>;
  timeoutMs: number | undefined;
}

/** A response that does not follow the API's conventions, such as a proxy's error page. */
export class RawResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export const NETWORK_ERROR = new AxiosError('Network Error', 'ERR_NETWORK');
export const TIMEOUT_ERROR = new AxiosError('Timeout exceeded', 'ETIMEDOUT');

/** A JSON body, an `ArrayBuffer`, an `ApiError`, a `RawResponse`, one of the errors above, or a function that returns one. */
type Reply = ((request: RecordedRequest) => unknown) | object | null;

function convertToResponse(reply: unknown) {
  if (reply instanceof RawResponse) {
    return reply;
  }
  if (reply instanceof ApiError) {
    const {code, message, details} = reply;
    return new RawResponse(
      HTTP_STATUS_BY_ERROR_CODE[code],
      JSON.stringify({error: {code, message, details}}),
    );
  }
  if (reply instanceof Error) {
    throw reply;
  }
  return new RawResponse(
    200,
    types.isArrayBuffer(reply) ? reply : JSON.stringify(reply),
  );
}

/** Replaces the transport of every axios instance that is created afterwards. */
export function createApiStub() {
  const repliesByRoute = new Map<string, Reply[]>();
  const requests: RecordedRequest[] = [];

  function dequeueReply(route: string) {
    const replies = repliesByRoute.get(route) ?? [
      new ApiError('not_found', `No stub for ${route}`),
    ];
    return replies.length > 1 ? replies.shift() : replies[0];
  }

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
      timeoutMs: config.timeout,
    };
    requests.push(request);
    const reply = dequeueReply(request.route);
    const {status, data, headers} = convertToResponse(
      typeof reply === 'function' ? await reply(request) : reply,
    );
    const isEncodingNeeded =
      config.responseType === 'arraybuffer' && typeof data === 'string';
    const response = {
      status,
      statusText: '',
      headers,
      config,
      data: isEncodingNeeded ? new TextEncoder().encode(data).buffer : data,
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        'ERR_BAD_RESPONSE',
        config,
        null,
        response,
      );
    }
    return response;
  };

  return {
    /** Answers successive requests with `replies` in order, and repeats the last. */
    stubRoute(route: string, ...replies: Reply[]) {
      repliesByRoute.set(route, replies);
    },
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}

export type RepliesByRoute = Record<string, Reply>;
