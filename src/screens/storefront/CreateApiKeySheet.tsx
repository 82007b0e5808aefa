import {createApiKeySchema} from '@dueback/domain/api/apiKeys';
import type {ReactElement} from 'react';

import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useCreateApiKeyMutation} from '../../services/storefrontApi';
import {CreatedApiKeySheet} from './CreatedApiKeySheet';

export function CreateApiKeySheet({onClose}: {onClose(): void}): ReactElement {
  const [createApiKey, {data: createdKey}] = useCreateApiKeyMutation();
  const form = useApiForm({
    schema: createApiKeySchema,
    defaultValues: {name: ''},
    async onSubmit(values) {
      await createApiKey(values).unwrap();
    },
  });
  if (createdKey) {
    return <CreatedApiKeySheet apiKey={createdKey} onClose={onClose} />;
  }
  return (
    <FormSheet
      title="New API key"
      submitLabel="Create key"
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        kind="name"
        hint="The website that will use this key"
        autoFocus
      />
    </FormSheet>
  );
}
