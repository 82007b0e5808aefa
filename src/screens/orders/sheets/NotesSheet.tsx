import {orderNotesSchema} from '@dueback/domain/api/orderInputs';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useSetOrderNotesMutation} from '../../../services/orderActionsApi';
import type {OrderSheetProps} from './OrderSheetProps';

export function NotesSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const [setOrderNotes] = useSetOrderNotesMutation();
  const form = useApiForm({
    schema: orderNotesSchema,
    defaultValues: {notes: order.notes ?? ''},
    onSubmit: async input =>
      onSaved(await setOrderNotes({orderId: order.id, ...input}).unwrap()),
  });
  return (
    <FormSheet title="Order note" form={form} onClose={onClose}>
      <TextField form={form} name="notes" label="Note" multiline autoFocus />
    </FormSheet>
  );
}
