import {writeOffSchema} from '@dueback/domain/api/orderInputs';
import {calculateDeficit} from '@dueback/domain/orders/balance';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useWriteOffBalanceMutation} from '../../../services/orderActionsApi';
import type {OrderSheetProps} from './OrderSheetProps';

export function WriteOffSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const toast = useToast();
  const [writeOffBalance] = useWriteOffBalanceMutation();
  const form = useApiForm({
    schema: writeOffSchema,
    defaultValues: {reason: ''},
    async onSubmit(input) {
      onSaved(await writeOffBalance({orderId: order.id, ...input}).unwrap());
      toast.showSuccess('Balance written off');
    },
  });
  return (
    <FormSheet
      title="Write off balance"
      subtitle="The customer no longer owes it, and it comes off today’s sales."
      submitLabel="Write off"
      isDestructive
      form={form}
      onClose={onClose}>
      <AmountRow
        label="Balance"
        amount={calculateDeficit(order, 'rent')}
        variant="total"
      />
      <TextField form={form} name="reason" label="Reason" />
    </FormSheet>
  );
}
