import type {Invitation} from '@dueback/domain/api/users';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResendInvitationMutation} from '../../../services/usersApi';
import {useMemberRemoval} from '../useMemberRemoval';
import {MemberBadges} from './MemberBadges';

interface InvitationSheetProps {
  invitation: Invitation;
  onClose(): void;
}

export function InvitationSheet({
  invitation,
  onClose,
}: InvitationSheetProps): ReactElement {
  const toast = useToast();
  const {formatDateTime} = useFormatters();
  const removal = useMemberRemoval(onClose);
  const [resendInvitation] = useResendInvitationMutation();
  const resend = useAsyncAction(async () => {
    await resendInvitation(invitation.id).unwrap();
    toast.showSuccess(`New code sent to ${invitation.email}`);
    onClose();
  });
  return (
    <Sheet
      title="Invitation"
      subtitle={invitation.email}
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Revoke"
            variant="dangerOutline"
            flex={1}
            isLoading={removal.isRunning}
            onPress={() => removal.run(invitation)}
          />
          <Button
            label="Resend"
            icon="paper-plane-outline"
            flex={2}
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        </Row>
      }>
      <Row gap="sm" isWrapping>
        <MemberBadges member={invitation} />
      </Row>
      <Text color="textSecondary">
        Valid until {formatDateTime(invitation.expiresAt)}. Resending e-mails a
        new code and cancels the old one.
      </Text>
    </Sheet>
  );
}
