import type {ReactElement} from 'react';

import {IconAvatar, InitialsAvatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {SwipeableRow} from '../../../components/SwipeableRow';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {
  getMemberName,
  getMemberStatus,
  isUser,
  type TeamMember,
} from '../useTeamMembers';
import {MemberBadges} from './MemberBadges';

interface MemberRowProps {
  member: TeamMember;
  onOpen(): void;
  onRemove(): void;
}

export function MemberRow({
  member,
  onOpen,
  onRemove,
}: MemberRowProps): ReactElement {
  const name = getMemberName(member);
  const isCurrentUser = useCurrentUser().id === member.id;
  const isDeactivated = getMemberStatus(member) === 'deactivated';
  return (
    <SwipeableRow
      label={name}
      onEdit={isUser(member) ? onOpen : undefined}
      onDelete={isDeactivated ? undefined : onRemove}
      deleteLabel={isUser(member) ? 'Deactivate' : 'Revoke'}>
      <ListRow
        title={isCurrentUser ? `${name} (you)` : name}
        subtitle={isUser(member) ? member.email : null}
        leading={
          isUser(member) ? (
            <InitialsAvatar
              name={name}
              tone={isDeactivated ? 'neutral' : 'accent'}
            />
          ) : (
            <IconAvatar icon="mail-outline" tone="warning" />
          )
        }
        hasChevron
        onPress={onOpen}>
        <MemberBadges member={member} />
      </ListRow>
    </SwipeableRow>
  );
}
