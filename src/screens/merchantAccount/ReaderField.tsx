import type {ReactElement} from 'react';
import {type FieldValues, useWatch} from 'react-hook-form';

import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import type {FormFieldProps} from '../../components/form/useFormField';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {useBusiness} from '../../hooks/sessionHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useTestReaderMutation} from '../../services/readersApi';

function ConnectionTest({readerId}: {readerId: string}): ReactElement {
  const [testReader, {data: status}] = useTestReaderMutation();
  const connectionTest = useAsyncAction(() => testReader({readerId}).unwrap());
  return (
    <>
      <Button
        label="Test connection"
        icon="pulse-outline"
        variant="tinted"
        size="small"
        isDisabled={readerId === ''}
        isLoading={connectionTest.isRunning}
        onPress={connectionTest.run}
      />
      <Notice
        tone={status?.isReady ? 'success' : 'error'}
        message={status?.message}
      />
    </>
  );
}

/** A location's reader ID. A `nexo` reader can be tested before the form is saved. */
export function ReaderField<Values extends FieldValues>({
  form,
  name,
}: Pick<FormFieldProps<Values>, 'form' | 'name'>): ReactElement {
  const isNexo = useBusiness().merchantAccountType === 'nexo';
  const readerId = String(
    useWatch({control: form.fieldControl, name}) ?? '',
  ).trim();
  return (
    <Column gap="sm">
      <TextField
        form={form}
        name={name}
        label="Card reader ID"
        kind="verbatim"
        hint={
          isNexo
            ? 'The reader’s model and serial number, such as V400m-123456789.'
            : 'The card machine’s serial number, or any name for it.'
        }
      />
      {isNexo && <ConnectionTest key={readerId} readerId={readerId} />}
    </Column>
  );
}
