import {resetPasswordSchema} from '@dueback/domain/api/auth';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import {Notice} from '../../components/Notice';
import {useToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from '../../services/authApi';
import {NewPasswordField} from '../auth/components/NewPasswordField';

export function ResetPasswordForm({email}: {email: string}): ReactElement {
  const toast = useToast();
  const [requestReset] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useApiForm({
    schema: resetPasswordSchema,
    defaultValues: {email, code: '', password: ''},
    onSubmit: values => resetPassword(values).unwrap(),
  });
  const resend = useAsyncAction(async () => {
    await requestReset({email}).unwrap();
    toast.showInfo('Use the code in the newest e-mail.');
  });
  useUnsavedChangesGuard(form.isDirty);

  return (
    <>
      <TextField
        form={form}
        name="code"
        label="Reset code"
        kind="code"
        autoComplete="one-time-code"
        placeholder="XXXX-XXXX-XXXX"
        autoFocus
      />
      <NewPasswordField form={form} name="password" onSubmit={form.submit} />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label="Save password"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}
