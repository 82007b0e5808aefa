import type {Invitation, User} from '@dueback/domain/api/users';
import {foldText} from '@dueback/domain/text';
import {useIsFocused} from '@react-navigation/native';

import type {QueryStatus} from '../../components/QueryState';
import {
  useListInvitationsQuery,
  useListUsersQuery,
} from '../../services/usersApi';

/** An invitation is accepted on another device, which raises no event. */
const POLLING_INTERVAL_MS = 15_000;

export type TeamMember = User | Invitation;
export type MemberStatus = 'invited' | 'active' | 'deactivated';

export function isUser(member: TeamMember): member is User {
  return 'displayName' in member;
}

export function getMemberName(member: TeamMember): string {
  return isUser(member) ? member.displayName : member.email;
}

export function getMemberStatus(member: TeamMember): MemberStatus {
  if (!isUser(member)) {
    return 'invited';
  }
  return member.active ? 'active' : 'deactivated';
}

/** Lists invitations, then active users, then deactivated ones. `members` is undefined while loading. */
export function useTeamMembers(
  search: string,
  status: MemberStatus | 'all',
): {members: TeamMember[] | undefined; query: QueryStatus} {
  const options = {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
  const users = useListUsersQuery(undefined, options);
  const invitations = useListInvitationsQuery(undefined, options);
  const query = {
    error: users.error ?? invitations.error,
    isFetching: users.isFetching || invitations.isFetching,
    refetch: () => Promise.all([users.refetch(), invitations.refetch()]),
  };
  if (!users.data || !invitations.data) {
    return {members: undefined, query};
  }
  const foldedSearch = foldText(search.trim());
  const members = [
    ...invitations.data,
    ...users.data.filter(user => user.active),
    ...users.data.filter(user => !user.active),
  ]
    .filter(member => status === 'all' || getMemberStatus(member) === status)
    .filter(member =>
      foldText(`${getMemberName(member)} ${member.email}`).includes(
        foldedSearch,
      ),
    );
  return {members, query};
}
