import type {
  CreateInvitationInput,
  Invitation,
  UpdateUserInput,
  User,
} from '@dueback/domain/api/users';

import {api} from './api';
import {fetchAllPages} from './pagination';

const usersApi = api.injectEndpoints({
  endpoints: build => ({
    listUsers: build.query<User[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<User>({url: '/users'}, queryApi),
      providesTags: ['User'],
    }),
    updateUser: build.mutation<User, {id: string} & UpdateUserInput>({
      query: ({id, ...body}) => ({url: `/users/${id}`, method: 'PATCH', body}),
      invalidatesTags: ['User', 'Profile', 'Location'],
    }),
    listInvitations: build.query<Invitation[], void>({
      queryFn: (_argument, queryApi) =>
        fetchAllPages<Invitation>({url: '/invitations'}, queryApi),
      providesTags: ['Invitation'],
    }),
    createInvitation: build.mutation<Invitation, CreateInvitationInput>({
      query: body => ({url: '/invitations', method: 'POST', body}),
      invalidatesTags: ['Invitation', 'User'],
    }),
    resendInvitation: build.mutation<Invitation, string>({
      query: id => ({url: `/invitations/${id}/resend`, method: 'POST'}),
      invalidatesTags: ['Invitation', 'User'],
    }),
    revokeInvitation: build.mutation<void, string>({
      query: id => ({url: `/invitations/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Invitation', 'User'],
    }),
  }),
});

export const {
  useListUsersQuery,
  useUpdateUserMutation,
  useListInvitationsQuery,
  useCreateInvitationMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} = usersApi;
