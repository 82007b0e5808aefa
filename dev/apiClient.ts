import {randomUUID} from 'node:crypto';

import type {ErrorBody} from '@dueback/domain/api/errors';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of any other content. */
  body: Body;
}

type Query = Record<string, string | number | boolean>;

/** An HTTP client for tests and tools. Every request has a new `Idempotency-Key` unless `headers` sets one. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for any status. The other methods reject unless the status is 2xx. */
  async send<Body = ErrorBody>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {'Idempotency-Key': randomUUID()},
  ): Promise<ApiResponse<Body>> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...(!isForm && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers
      .get('Content-Type')
      ?.startsWith('application/json');
    const content = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      body: content as Body,
    };
  }

  private async requestBody<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const response = await this.send<Body>(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }

  get<Body>(path: string, query: Query = {}): Promise<Body> {
    return this.requestBody('GET', appendQuery(path, query));
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return this.requestBody('POST', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<Body> {
    return this.requestBody('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.requestBody('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<Body> {
    return this.requestBody('DELETE', path);
  }
}

export function appendQuery(path: string, query: Query): string {
  const entries = Object.entries(query).map(
    ([name, value]): [string, string] => [name, String(value)],
  );
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}
