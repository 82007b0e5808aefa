import {damageFeeSchema} from '@dueback/domain/api/orderInputs';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useAddDamageFeeMutation} from '../../../services/orderActionsApi';
import type {OrderSheetProps} from './OrderSheetProps';

export function DamageFeeSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const toast = useToast();
  const [addDamageFee] = useAddDamageFeeMutation();
  const form = useApiForm({
    schema: damageFeeSchema,
    defaultValues: {reason: ''},
    async onSubmit(input) {
      onSaved(await addDamageFee({orderId: order.id, ...input}).unwrap());
      toast.showSuccess('Damage fee added');
    },
  });
  return (
    <FormSheet
      title="Add damage fee"
      subtitle="It is added to what the customer owes, without tax."
      submitLabel="Add fee"
      form={form}
      onClose={onClose}>
      <MoneyField form={form} name="amount" label="Amount" autoFocus />
      <TextField form={form} name="reason" label="Reason" />
    </FormSheet>
  );
}
