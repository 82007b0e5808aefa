import {INVITATION_LIFETIME_DAYS} from '@dueback/domain/access/oneTimeCode';
import {createInvitationSchema} from '@dueback/domain/api/users';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useOptionalActiveLocation} from '../../../hooks/sessionHooks';
import {useCreateInvitationMutation} from '../../../services/usersApi';
import {AccessFields} from './AccessFields';

export function InviteSheet({onClose}: {onClose(): void}): ReactElement {
  const toast = useToast();
  const location = useOptionalActiveLocation();
  const [createInvitation] = useCreateInvitationMutation();
  const form = useApiForm({
    schema: createInvitationSchema,
    defaultValues: {
      email: '',
      role: 'staff',
      locationIds: location ? [location.id] : [],
      canDiscount: false,
      canRefund: true,
    },
    async onSubmit(invitation) {
      await createInvitation(invitation).unwrap();
      toast.showSuccess(`Invitation sent to ${invitation.email}`);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Invite a user"
      subtitle={`They get a code by e-mail that works for ${INVITATION_LIFETIME_DAYS} days.`}
      submitLabel="Send invitation"
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        autoFocus
      />
      <AccessFields form={form} />
    </FormSheet>
  );
}
