import type {
  AcceptInvitationInput,
  ChangePasswordInput,
  CreateBusinessInput,
  ForgotPasswordInput,
  LoginInput,
  LoginResult,
  Profile,
  ResetPasswordInput,
} from '@dueback/domain/api/auth';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';

import {signedIn} from '../features/sessionSlice';
import type {AppThunk} from '../store';
import {api} from './api';
import {type QueryResult, runQuery} from './baseQuery';
import {reportUnexpectedError} from './reportUnexpectedError';
import {type ApiRequest, sendRequest} from './sendRequest';

/** The `queryFn` of a route that responds as login does. The tokens go to the keystore and never enter the store. */
function startSession(
  request: ApiRequest,
  queryApi: BaseQueryApi,
): Promise<QueryResult<Profile>> {
  return runQuery(queryApi, async services => {
    const response = await sendRequest(services, {
      method: 'POST',
      isPublic: true,
      ...request,
    });
    const {user, business, ...tokens}: LoginResult = response.data;
    await services.tokenManager.saveTokens(tokens);
    queryApi.dispatch(signedIn({user, business}));
    return {user, business};
  });
}

const authApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<Profile, LoginInput>({
      queryFn: (body, queryApi) =>
        startSession({url: '/auth/login', body}, queryApi),
    }),
    createBusiness: build.mutation<Profile, CreateBusinessInput>({
      queryFn: (body, queryApi) =>
        startSession({url: '/businesses', body}, queryApi),
    }),
    acceptInvitation: build.mutation<Profile, AcceptInvitationInput>({
      queryFn: (body, queryApi) =>
        startSession({url: '/invitations/accept', body}, queryApi),
    }),
    requestPasswordReset: build.mutation<void, ForgotPasswordInput>({
      query: body => ({
        url: '/auth/forgot-password',
        method: 'POST',
        body,
        isPublic: true,
      }),
    }),
    resetPassword: build.mutation<Profile, ResetPasswordInput>({
      queryFn: (body, queryApi) =>
        startSession({url: '/auth/reset-password', body}, queryApi),
    }),
    changePassword: build.mutation<void, ChangePasswordInput>({
      query: body => ({url: '/auth/change-password', method: 'POST', body}),
    }),
    getProfile: build.query<Profile, void>({
      query: () => ({url: '/me'}),
      providesTags: ['Profile'],
    }),
  }),
});

export const {
  useSignInMutation,
  useCreateBusinessMutation,
  useAcceptInvitationMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useGetProfileQuery,
} = authApi;

/** Signs out at once, offline too, and then revokes the refresh token if the server is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    {tokenManager, httpClient, deviceServices},
  ) => {
    try {
      const tokens = await tokenManager
        .loadTokens()
        .finally(() => tokenManager.endSession(null));
      if (tokens) {
        await httpClient.post('/auth/logout', {
          refreshToken: tokens.refreshToken,
        });
      }
    } catch (error) {
      reportUnexpectedError(deviceServices.crashReporter, error);
    }
  };
}
