import type {BaseQueryApi} from '@reduxjs/toolkit/query';

import {
  type ConnectivityState,
  selectIsOffline,
} from '../features/connectivitySlice';
import {reportUnexpectedError} from './reportUnexpectedError';
import {
  convertToRequestError,
  OFFLINE_ERROR,
  type RequestError,
} from './requestError';
import {type ApiRequest, sendRequest} from './sendRequest';
import type {StoreServices} from './storeServices';

export type QueryResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: RequestError};

/** Runs `operation` for a `queryFn`, and converts what it returns or throws. */
export async function runQuery<Data>(
  queryApi: BaseQueryApi,
  operation: (services: StoreServices) => Promise<Data>,
): Promise<QueryResult<Data>> {
  const services = queryApi.extra as StoreServices;
  try {
    return {data: await operation(services)};
  } catch (error) {
    reportUnexpectedError(services.deviceServices.crashReporter, error);
    return {error: convertToRequestError(error)};
  }
}

export async function baseQuery(
  request: ApiRequest,
  queryApi: BaseQueryApi,
): Promise<QueryResult<unknown>> {
  const state = queryApi.getState() as {connectivity: ConnectivityState};
  if (
    queryApi.type === 'mutation' &&
    !request.isPublic &&
    selectIsOffline(state)
  ) {
    return {error: OFFLINE_ERROR};
  }
  return runQuery(queryApi, async services => {
    const response = await sendRequest(services, request);
    return response.data ?? null;
  });
}
