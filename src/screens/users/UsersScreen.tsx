import {type ReactElement, useState} from 'react';

import {ChipRow} from '../../components/Chip';
import {List} from '../../components/List';
import type {Option} from '../../components/options';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {InvitationSheet} from './components/InvitationSheet';
import {InviteSheet} from './components/InviteSheet';
import {MemberRow} from './components/MemberRow';
import {UserSheet} from './components/UserSheet';
import {useMemberRemoval} from './useMemberRemoval';
import {
  isUser,
  type MemberStatus,
  type TeamMember,
  useTeamMembers,
} from './useTeamMembers';

const STATUS_OPTIONS: Option<MemberStatus | 'all'>[] = [
  {value: 'all', label: 'All'},
  {value: 'active', label: 'Active'},
  {value: 'invited', label: 'Invited'},
  {value: 'deactivated', label: 'Deactivated'},
];

export function UsersScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<MemberStatus | 'all'>('all');
  const [openMember, setOpenMember] = useState<TeamMember | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const {members, query} = useTeamMembers(search, status);
  const removal = useMemberRemoval();
  const closeMember = (): void => setOpenMember(null);

  return (
    <Screen>
      <SearchField
        placeholder="Name or e-mail"
        value={search}
        onChangeText={setSearch}
      />
      <ChipRow options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <List
        items={members}
        query={query}
        getKey={member => member.id}
        addButton={{label: 'Invite a user', onPress: () => setIsInviting(true)}}
        emptyState={{
          icon: 'people-outline',
          title: 'No users found',
          message: 'Change the search or filter, or invite someone.',
        }}
        renderItem={member => (
          <MemberRow
            member={member}
            onOpen={() => setOpenMember(member)}
            onRemove={() => removal.run(member)}
          />
        )}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {openMember && isUser(openMember) && (
        <UserSheet user={openMember} onClose={closeMember} />
      )}
      {openMember && !isUser(openMember) && (
        <InvitationSheet invitation={openMember} onClose={closeMember} />
      )}
    </Screen>
  );
}
