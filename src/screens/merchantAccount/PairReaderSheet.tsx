import type {Location} from '@dueback/domain/api/locations';
import {pairReaderSchema} from '@dueback/domain/api/readers';
import type {ReactElement} from 'react';

import {FormSheet} from '../../components/form/FormSheet';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {usePairReaderMutation} from '../../services/readersApi';
import {ReaderField} from './ReaderField';

interface PairReaderSheetProps {
  location: Location;
  onClose(): void;
}

export function PairReaderSheet({
  location,
  onClose,
}: PairReaderSheetProps): ReactElement {
  const toast = useToast();
  const [pairReader] = usePairReaderMutation();
  const form = useApiForm({
    schema: pairReaderSchema,
    defaultValues: {readerId: location.readerId ?? ''},
    async onSubmit({readerId}) {
      await pairReader({locationId: location.id, readerId}).unwrap();
      toast.showSuccess(
        readerId ? 'Card reader paired' : 'Card reader unpaired',
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title="Card reader"
      subtitle={`Needed to take cards at ${location.name}.`}
      form={form}
      onClose={onClose}>
      <ReaderField form={form} name="readerId" />
    </FormSheet>
  );
}
