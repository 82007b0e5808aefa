import {createBusinessSchema} from '@dueback/domain/api/auth';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {CURRENCY_OPTIONS} from '../../components/form/currencyOptions';
import {FieldRow} from '../../components/form/FieldRow';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import {Notice} from '../../components/Notice';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCreateBusinessMutation} from '../../services/authApi';
import {AuthLayout} from './components/AuthLayout';
import {NewPasswordField} from './components/NewPasswordField';

export function CreateBusinessScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [createBusiness] = useCreateBusinessMutation();
  const form = useApiForm({
    schema: createBusinessSchema,
    defaultValues: {
      setupCode: '',
      name: '',
      currency: '',
      admin: {displayName: '', email: '', password: ''},
    },
    onSubmit: business => createBusiness(business).unwrap(),
  });
  useUnsavedChangesGuard(form.isDirty);

  return (
    <AuthLayout
      title="Set up a new business"
      subtitle="You will be its first Admin. Locations, items and staff come next."
      onBack={navigation.goBack}>
      <TextField
        form={form}
        name="setupCode"
        label="Setup code"
        kind="verbatim"
        hint="Ask whoever runs your Dueback server."
      />
      <FieldRow>
        <TextField form={form} name="name" label="Business name" kind="name" />
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          hint="Fixed once you have prices."
          options={CURRENCY_OPTIONS}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="admin.displayName"
          label="Your name"
          kind="name"
          autoComplete="name"
        />
        <TextField
          form={form}
          name="admin.email"
          label="Your e-mail"
          kind="email"
          autoComplete="email"
        />
      </FieldRow>
      <NewPasswordField
        form={form}
        name="admin.password"
        onSubmit={form.submit}
      />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label="Create business"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
