import type {TokenPair} from '@dueback/domain/api/auth';
import {ApiError} from '@dueback/domain/api/errors';
import type {AxiosInstance} from 'axios';

import type {SecureStore} from '../device/DeviceServices';
import {getErrorMessage, hasErrorCode} from './requestError';

export const TOKEN_STORAGE_KEY = 'tokens';

const SESSION_ENDED_MESSAGE = 'You were signed out. Sign in again.';

export interface TokenManager {
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Resolves to null when nobody is signed in. */
  loadTokens(): Promise<TokenPair | null>;
  getAccessToken(): Promise<string>;
  /** Resolves to a token newer than `rejectedToken`. Concurrent callers share one refresh. */
  renewAccessToken(rejectedToken: string): Promise<string>;
  /** Deletes the tokens. `message` is shown on the sign-in screen. */
  endSession(message: string | null): Promise<void>;
}

export function createTokenManager(
  secureStore: SecureStore,
  httpClient: AxiosInstance,
  onSessionEnded: (message: string | null) => void,
): TokenManager {
  /** Undefined until the keystore has been read. */
  let cachedTokens: TokenPair | null | undefined;
  let hasSessionEnded = false;
  const pendingRefreshes = new Map<TokenPair, Promise<string>>();

  async function loadTokens(): Promise<TokenPair | null> {
    if (cachedTokens === undefined) {
      const json = await secureStore.getItem(TOKEN_STORAGE_KEY);
      // A sign-in or sign-out during the read takes precedence.
      if (cachedTokens === undefined) {
        cachedTokens = json ? (JSON.parse(json) as TokenPair) : null;
      }
    }
    return cachedTokens;
  }

  async function saveTokens({
    accessToken,
    refreshToken,
  }: TokenPair): Promise<void> {
    cachedTokens = {accessToken, refreshToken};
    hasSessionEnded = false;
    await secureStore.setItem(TOKEN_STORAGE_KEY, JSON.stringify(cachedTokens));
  }

  async function endSession(message: string | null): Promise<void> {
    if (hasSessionEnded) {
      return;
    }
    hasSessionEnded = true;
    cachedTokens = null;
    onSessionEnded(message);
    await secureStore.removeItem(TOKEN_STORAGE_KEY);
  }

  async function requireTokens(): Promise<TokenPair> {
    const tokens = await loadTokens();
    if (!tokens) {
      await endSession(SESSION_ENDED_MESSAGE);
      throw new ApiError('unauthenticated', SESSION_ENDED_MESSAGE);
    }
    return tokens;
  }

  /** Only the server's own refusal ends the session. After any other failure the refresh token is tried again later. */
  async function endSessionIfRefused(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'user_deactivated')) {
      await endSession(getErrorMessage(error));
    } else if (hasErrorCode(error, 'unauthenticated', 'invalid_credentials')) {
      await endSession(SESSION_ENDED_MESSAGE);
    }
  }

  /** The response is ignored when a sign-out or sign-in has replaced `tokens` in the meantime. */
  async function refreshTokens(tokens: TokenPair): Promise<string> {
    try {
      const {data} = await httpClient.post<TokenPair>('/auth/refresh', {
        refreshToken: tokens.refreshToken,
      });
      if (cachedTokens !== tokens) {
        throw new ApiError('unauthenticated', SESSION_ENDED_MESSAGE);
      }
      await saveTokens(data);
      return data.accessToken;
    } catch (error) {
      if (cachedTokens === tokens) {
        await endSessionIfRefused(error);
      }
      throw error;
    } finally {
      pendingRefreshes.delete(tokens);
    }
  }

  async function renewAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await requireTokens();
    if (tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    const refresh = pendingRefreshes.get(tokens) ?? refreshTokens(tokens);
    pendingRefreshes.set(tokens, refresh);
    return refresh;
  }

  return {
    saveTokens,
    loadTokens,
    getAccessToken: async () => (await requireTokens()).accessToken,
    renewAccessToken,
    endSession,
  };
}
