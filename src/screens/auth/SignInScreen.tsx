import {loginSchema} from '@dueback/domain/api/auth';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {PasswordField, TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Stack';
import {selectSignOutMessage} from '../../features/sessionSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useSignInMutation} from '../../services/authApi';
import {AuthLayout} from './components/AuthLayout';

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const signOutMessage = useAppSelector(selectSignOutMessage);
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: credentials => signIn(credentials).unwrap(),
  });

  return (
    <AuthLayout title="Welcome back" subtitle="Sign in to open the register.">
      <Notice tone="warning" message={signOutMessage} />
      <TextField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label="Sign in"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
      />
      <Divider />
      <Row gap="xs" justify="space-around" isWrapping>
        <Button
          label="Accept an invitation"
          variant="text"
          icon="mail-open-outline"
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
        <Button
          label="Set up a new business"
          variant="text"
          icon="storefront-outline"
          onPress={() => navigation.navigate('CreateBusiness')}
        />
      </Row>
    </AuthLayout>
  );
}
