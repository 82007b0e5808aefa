import {ApiError} from '@dueback/domain/api/errors';

import {
  NETWORK_ERROR,
  RawResponse,
  type RecordedRequest,
  TIMEOUT_ERROR,
} from '../../test/apiStub';
import {createSignedInStore} from '../../test/testStore';
import {selectIsSignedIn, selectSignOutMessage} from '../features/sessionSlice';
import {api} from './api';
import {signOut} from './authApi';

const {getResource} = api.injectEndpoints({
  endpoints: build => ({
    getResource: build.query({
      query: page => ({url: '/resource', params: {page}}),
    }),
  }),
}).endpoints;

const UNAUTHENTICATED = new ApiError('unauthenticated', 'Sign in again.');
const NEW_TOKENS = {accessToken: 'access-2', refreshToken: 'refresh-2'};

function createStoreWithExpiredToken(refreshReply: object = NEW_TOKENS) {
  return createSignedInStore({
    routes: {
      'POST /auth/refresh': refreshReply,
      'GET /resource': ({headers}: RecordedRequest) =>
        headers.Authorization === 'Bearer access-2'
          ? {id: 'resource-1'}
          : UNAUTHENTICATED,
    },
  });
}

it('repeats a request with the refreshed token', async () => {
  const {store} = createStoreWithExpiredToken();

  const result = await store.dispatch(getResource.initiate(1));

  expect(result.data).toEqual({id: 'resource-1'});
});

it('refreshes once for concurrent 401 responses', async () => {
  const {store, apiStub} = createStoreWithExpiredToken();

  await Promise.all([
    store.dispatch(getResource.initiate(1)),
    store.dispatch(getResource.initiate(2)),
  ]);

  expect(apiStub.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores the rotated tokens in the keystore', async () => {
  const {store, deviceServices} = createStoreWithExpiredToken();

  await store.dispatch(getResource.initiate(1));

  expect(deviceServices.secureStore.entries.get('tokens')).toBe(
    '{"accessToken":"access-2","refreshToken":"refresh-2"}',
  );
});

it('signs out when the server refuses the refresh token', async () => {
  const {store} = createStoreWithExpiredToken(UNAUTHENTICATED);

  await store.dispatch(getResource.initiate(1));

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it.each([
  ['a network error', NETWORK_ERROR],
  ['a timeout', TIMEOUT_ERROR],
  ['a server error', new ApiError('internal_error', 'Try again.')],
  ['a rate limit', new ApiError('rate_limited', 'Try again later.')],
  ['a 401 from a proxy', new RawResponse(401, '<html></html>')],
])(
  'stays signed in when the refresh ends in %s',
  async (_description, reply) => {
    const {store} = createStoreWithExpiredToken(reply);

    await store.dispatch(getResource.initiate(1));

    expect(selectIsSignedIn(store.getState())).toBe(true);
  },
);

it('sends the same refresh token after a lost reply', async () => {
  const {store, apiStub} = createStoreWithExpiredToken(TIMEOUT_ERROR);
  await store.dispatch(getResource.initiate(1));

  await store.dispatch(getResource.initiate(2));

  expect(apiStub.getRequests('POST /auth/refresh')[1]?.body).toEqual({
    refreshToken: 'refresh-1',
  });
});

it('signs out a deactivated user with the message of the server', async () => {
  const {store} = createSignedInStore({
    routes: {
      'GET /resource': new ApiError(
        'user_deactivated',
        'Your account is deactivated.',
      ),
    },
  });

  await store.dispatch(getResource.initiate(1));

  expect(selectSignOutMessage(store.getState())).toBe(
    'Your account is deactivated.',
  );
});

it('does not refresh after a wrong password', async () => {
  const {store, apiStub} = createSignedInStore({
    routes: {
      'GET /resource': new ApiError('invalid_credentials', 'Wrong password.'),
    },
  });

  await store.dispatch(getResource.initiate(1));

  expect(apiStub.getRequests('POST /auth/refresh')).toEqual([]);
});

it('discards tokens that arrive after a sign-out', async () => {
  const {store, apiStub, deviceServices} = createStoreWithExpiredToken();
  apiStub.stubRoute('POST /auth/refresh', async () => {
    await store.dispatch(signOut());
    return NEW_TOKENS;
  });

  await store.dispatch(getResource.initiate(1));
  await jest.runOnlyPendingTimersAsync();

  expect(deviceServices.secureStore.entries.size).toBe(0);
});

it('clears cached responses on sign-out', async () => {
  const {store} = createStoreWithExpiredToken();
  await store.dispatch(getResource.initiate(1));

  await store.dispatch(signOut());

  expect(store.getState().api.queries).toEqual({});
});
