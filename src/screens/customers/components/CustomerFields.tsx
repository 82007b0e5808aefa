import type {
  CreateCustomerInput,
  createCustomerSchema,
} from '@dueback/domain/api/customers';
import type {ReactElement} from 'react';
import type {z} from 'zod';

import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';
import type {ApiForm} from '../../../components/form/useApiForm';

interface CustomerFieldsProps {
  form: ApiForm<z.input<typeof createCustomerSchema>, CreateCustomerInput>;
  autoFocus?: boolean;
}

export function CustomerFields({
  form,
  autoFocus,
}: CustomerFieldsProps): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        kind="name"
        autoFocus={autoFocus}
      />
      <FieldRow>
        <TextField
          form={form}
          name="phone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
        <TextField
          form={form}
          name="email"
          label="E-mail"
          kind="email"
          placeholder="Optional"
        />
      </FieldRow>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Sizes, preferences, anything staff should know"
        multiline
      />
    </>
  );
}
