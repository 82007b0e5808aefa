import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

import type {TokenPair} from '@dueback/domain/api/auth';

import {ApiClient, type ApiResponse} from '../../apiClient';
import type {Random} from '../../random';
import {incrementCounter} from '../counters';
import type {System} from './system';

const MAX_ATTEMPT_COUNT = 30;
const RETRY_DELAY_MS = 20;
const DUPLICATE_REQUEST_PERCENT = 5;
const DROPPED_REPLY_PERCENT = 5;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PATCH';
  path: string;
  body?: object;
}

/** Sends each attempt to a random server, and retries until it has a status below 500. */
export class ClusterClient {
  private tokenRefresh: Promise<void> | undefined;

  /** A storefront passes its API key as `accessToken`, without a `refreshToken`. */
  constructor(
    private readonly system: System,
    private readonly random: Random,
    private tokens: {accessToken: string; refreshToken?: string},
  ) {}

  async read<Body>(path: string): Promise<Body> {
    const {status, body} = await this.send<Body>({method: 'GET', path});
    if (status !== 200) {
      throw new Error(
        `GET ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }

  /** Delivers `request` once or twice under one idempotency key. */
  async write(request: ApiRequest): Promise<ApiResponse<unknown>> {
    const headers = {'Idempotency-Key': randomUUID()};
    if (this.random.pickBoolean(DUPLICATE_REQUEST_PERCENT)) {
      incrementCounter(this.system.faultCounts, 'duplicate_request');
      const [first, second] = await Promise.all([
        this.send(request, headers),
        this.send(request, headers),
      ]);
      // A refusal stores no key, so the other copy may still succeed.
      return first.status < 300 ? first : second;
    }
    if (this.random.pickBoolean(DROPPED_REPLY_PERCENT)) {
      incrementCounter(this.system.faultCounts, 'dropped_reply');
      await this.send(request, headers);
    }
    return this.send(request, headers);
  }

  private async send<Body>(
    {method = 'POST', path, body}: ApiRequest,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    let lastFailure: unknown;
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      const apiUrl = this.random.pickElement(this.system.cluster.getApiUrls());
      const result = await new ApiClient(apiUrl, this.tokens.accessToken)
        .send<Body>(method, path, body, headers)
        .catch((error: unknown) => ({error}));
      lastFailure = 'error' in result ? result.error : result.body;
      if ('error' in result || result.status >= 500) {
        const cause = 'error' in result ? 'connection_loss' : result.status;
        incrementCounter(this.system.faultCounts, `retry_after_${cause}`);
        await sleep(RETRY_DELAY_MS * attempt);
      } else if (result.status === 401 && path !== '/auth/refresh') {
        await (this.tokenRefresh ??= this.refreshTokens());
      } else {
        return result;
      }
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`, {
      cause: lastFailure,
    });
  }

  private async refreshTokens(): Promise<void> {
    const {status, body} = await this.send<TokenPair>({
      path: '/auth/refresh',
      body: {refreshToken: this.tokens.refreshToken},
    });
    if (status !== 200) {
      throw new Error(`POST /auth/refresh returned ${status}`);
    }
    this.tokens = body;
    this.tokenRefresh = undefined;
  }
}
