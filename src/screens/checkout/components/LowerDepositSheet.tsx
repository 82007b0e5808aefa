import {lowerDepositSchema} from '@dueback/domain/api/orderInputs';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLowerDepositMutation} from '../../../services/orderActionsApi';
import type {OrderSheetProps} from '../../orders/sheets/OrderSheetProps';

export function LowerDepositSheet({
  order,
  onClose,
}: Omit<OrderSheetProps, 'onSaved'>): ReactElement {
  const {formatMoney} = useFormatters();
  const [lowerDeposit] = useLowerDepositMutation();
  const form = useApiForm({
    schema: lowerDepositSchema,
    defaultValues: {reason: ''},
    async onSubmit(values) {
      await lowerDeposit({orderId: order.id, ...values}).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet
      title="Lower deposit"
      subtitle={`The deposit is ${formatMoney(order.deposit)}`}
      form={form}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="deposit"
        label="New deposit"
        hint="Enter 0 to take no deposit."
        autoFocus
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="Kept in the order's history."
      />
    </FormSheet>
  );
}
