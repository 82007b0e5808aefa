import {acceptInvitationSchema} from '@dueback/domain/api/auth';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import {Notice} from '../../components/Notice';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAcceptInvitationMutation} from '../../services/authApi';
import {AuthLayout} from '../auth/components/AuthLayout';
import {NewPasswordField} from '../auth/components/NewPasswordField';

export function AcceptInvitationScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const form = useApiForm({
    schema: acceptInvitationSchema,
    defaultValues: {email: '', code: '', displayName: '', password: ''},
    onSubmit: values => acceptInvitation(values).unwrap(),
  });
  useUnsavedChangesGuard(form.isDirty);

  return (
    <AuthLayout
      title="Join your team"
      subtitle="Use the code from your invitation e-mail."
      onBack={navigation.goBack}>
      <TextField
        form={form}
        name="email"
        label="Your e-mail"
        kind="email"
        autoComplete="username"
      />
      <TextField
        form={form}
        name="code"
        label="Invitation code"
        kind="code"
        autoComplete="one-time-code"
        placeholder="XXXX-XXXX-XXXX"
      />
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        kind="name"
        autoComplete="name"
      />
      <NewPasswordField form={form} name="password" onSubmit={form.submit} />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label="Create account"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
