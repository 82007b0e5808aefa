import type {UnknownAction} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';

import type {DeviceServices} from '../device/DeviceServices';
import {
  serverConnectionFailed,
  serverReached,
} from '../features/connectivitySlice';
import {signedOut} from '../features/sessionSlice';
import {api} from './api';
import {createHttpClient} from './httpClient';
import {
  createIdempotencyKeyStore,
  type IdempotencyKeyStore,
} from './idempotencyKeyStore';
import {createTokenManager, type TokenManager} from './tokenManager';

/** The extra argument of every thunk and query. */
export interface StoreServices {
  deviceServices: DeviceServices;
  httpClient: AxiosInstance;
  tokenManager: TokenManager;
  idempotencyKeyStore: IdempotencyKeyStore;
}

export function createStoreServices(
  deviceServices: DeviceServices,
  dispatch: (action: UnknownAction) => void,
): StoreServices {
  const httpClient = createHttpClient(deviceServices.apiUrl, {
    onServerReached: clockOffsetMs => dispatch(serverReached({clockOffsetMs})),
    onConnectionFailed: () => dispatch(serverConnectionFailed()),
  });
  const tokenManager = createTokenManager(
    deviceServices.secureStore,
    httpClient,
    message => {
      dispatch(signedOut({message}));
      dispatch(api.util.resetApiState());
    },
  );
  return {
    deviceServices,
    httpClient,
    tokenManager,
    idempotencyKeyStore: createIdempotencyKeyStore(deviceServices.storage),
  };
}
