import {changePasswordSchema} from '@dueback/domain/api/auth';
import type {ReactElement} from 'react';

import {FormSheet} from '../../components/form/FormSheet';
import {PasswordField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {useChangePasswordMutation} from '../../services/authApi';
import {NewPasswordField} from '../auth/components/NewPasswordField';

export function ChangePasswordSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    schema: changePasswordSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    async onSubmit(passwords) {
      await changePassword(passwords).unwrap();
      toast.showSuccess('Password changed');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Change password"
      subtitle="You will be signed out on every other device."
      form={form}
      onClose={onClose}>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField form={form} name="newPassword" onSubmit={form.submit} />
    </FormSheet>
  );
}
