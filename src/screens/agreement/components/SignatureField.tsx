import type {Signer} from '@dueback/domain/api/documents';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {FieldError} from '../../../components/form/Field';
import {
  type FieldOwner,
  useFormField,
} from '../../../components/form/useFormField';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {SignaturePad} from './SignaturePad';

export function SignatureField({
  form,
}: {
  form: FieldOwner<Signer>;
}): ReactElement {
  const {field, error} = useFormField(form, 'signature');
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">Signature</Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear signature"
          variant="text"
          icon="refresh"
          isDisabled={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
      </Row>
      <SignaturePad
        value={field.value}
        onChange={field.onChange}
        isInvalid={error !== undefined}
      />
      <FieldError error={error} />
    </Column>
  );
}
