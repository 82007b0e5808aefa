import type {Invitation, User} from '@dueback/domain/api/users';

import {useConfirm} from '../../context/ConfirmContext';
import {useToast} from '../../context/ToastContext';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useRevokeInvitationMutation,
  useUpdateUserMutation,
} from '../../services/usersApi';
import {isUser, type TeamMember} from './useTeamMembers';

/** Deactivates a user or revokes an invitation, after a confirmation. */
export function useMemberRemoval(
  onRemoved?: () => void,
): AsyncAction<[TeamMember]> {
  const confirm = useConfirm();
  const toast = useToast();
  const [updateUser] = useUpdateUserMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();

  async function removeUser({id, displayName}: User): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deactivate ${displayName}?`,
      message:
        'They are signed out everywhere and cannot sign in. Their past sales stay, and you can reactivate them later.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateUser({id, active: false}).unwrap();
      toast.showSuccess(`${displayName} deactivated`);
      onRemoved?.();
    }
  }

  async function removeInvitation({id, email}: Invitation): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this invitation?',
      message: `The code sent to ${email} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeInvitation(id).unwrap();
      toast.showSuccess('Invitation revoked');
      onRemoved?.();
    }
  }

  return useAsyncAction((member: TeamMember) =>
    isUser(member) ? removeUser(member) : removeInvitation(member),
  );
}
