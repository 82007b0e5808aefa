import {isAdmin} from '@dueback/domain/access/permissions';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {useSelectableLocations} from '../../../hooks/sessionHooks';
import {useNow} from '../../../hooks/useNow';
import {getMemberStatus, isUser, type TeamMember} from '../useTeamMembers';
import {RoleBadge} from './RoleBadge';

export function MemberBadges({member}: {member: TeamMember}): ReactElement {
  const now = useNow();
  const locations = useSelectableLocations().filter(({id}) =>
    member.locationIds.includes(id),
  );
  if (getMemberStatus(member) === 'deactivated') {
    return <Badge label="Deactivated" tone="error" />;
  }
  const soleLocation = locations.length === 1 ? locations[0] : undefined;
  const isExpired = !isUser(member) && new Date(member.expiresAt) <= now;
  return (
    <>
      {!isUser(member) && (
        <Badge
          label={isExpired ? 'Invitation expired' : 'Invited'}
          tone={isExpired ? 'error' : 'warning'}
        />
      )}
      <RoleBadge userRole={member.role} />
      {isAdmin(member) ? (
        <Badge icon="location" label="All locations" />
      ) : (
        <>
          <Badge
            icon="location"
            label={
              soleLocation?.name ?? formatCount(locations.length, 'location')
            }
          />
          {member.canDiscount && <Badge label="Gives discounts" />}
          {!member.canRefund && <Badge label="No refunds" />}
        </>
      )}
    </>
  );
}
