import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import {isConnectionError} from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ConnectionListener {
  onServerReached(clockOffsetMs: number | null): void;
  onConnectionFailed(): void;
}

function calculateClockOffsetMs(response: AxiosResponse): number | null {
  const serverTimeMs = Date.parse(String(response.headers.date));
  return Number.isNaN(serverTimeMs) ? null : serverTimeMs - Date.now();
}

export function createHttpClient(
  apiUrl: string,
  listener: ConnectionListener,
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    // The bearer token must never be sent to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Strict parsing rejects the HTML page that a captive portal sends with status 200.
    transitional: {clarifyTimeoutError: true, silentJSONParsing: false},
  });
  httpClient.interceptors.response.use(
    response => {
      listener.onServerReached(calculateClockOffsetMs(response));
      return response;
    },
    (error: AxiosError) => {
      if (error.response && !isConnectionError(error)) {
        listener.onServerReached(calculateClockOffsetMs(error.response));
      } else if (isConnectionError(error) && error.code !== 'ERR_CANCELED') {
        listener.onConnectionFailed();
      }
      throw error;
    },
  );
  return httpClient;
}
