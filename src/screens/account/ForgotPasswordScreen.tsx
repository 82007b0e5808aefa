import {PASSWORD_RESET_LIFETIME_MINUTES} from '@dueback/domain/access/oneTimeCode';
import {forgotPasswordSchema} from '@dueback/domain/api/auth';
import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {Notice} from '../../components/Notice';
import type {RootScreenProps} from '../../navigation/routes';
import {useRequestPasswordResetMutation} from '../../services/authApi';
import {AuthLayout} from '../auth/components/AuthLayout';
import {ResetPasswordForm} from './ResetPasswordForm';

export function ForgotPasswordScreen({
  route,
  navigation,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const [requestReset] = useRequestPasswordResetMutation();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: {email: route.params?.email ?? ''},
    async onSubmit({email}) {
      await requestReset({email}).unwrap();
      setSubmittedEmail(email);
    },
  });

  if (submittedEmail) {
    return (
      <AuthLayout
        title="Check your e-mail"
        subtitle={`If ${submittedEmail} has an account, a code is on its way. It works for ${PASSWORD_RESET_LIFETIME_MINUTES} minutes.`}
        onBack={navigation.goBack}>
        <ResetPasswordForm email={submittedEmail} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Forgot your password?"
      subtitle="We will e-mail you a code to choose a new one."
      onBack={navigation.goBack}>
      <TextField
        form={form}
        name="email"
        label="Your e-mail"
        kind="email"
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label="Send code"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
