import {lowerDepositSchema} from '@dueback/domain/api/orderInputs';
import {lowerDeposit} from '@dueback/domain/orders/deposit';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLowerDepositMutation} from '../../../services/orderActionsApi';
import {calculateCashRefund} from '../../orders/addedRefunds';
import {CashRefundCard} from '../../orders/components/CashRefundCard';
import type {OrderSheetProps} from '../../orders/sheets/OrderSheetProps';
import {useOrderPreview} from '../../orders/useOrderPreview';

export function LowerDepositSheet({
  order,
  onClose,
}: Omit<OrderSheetProps, 'onSaved'>): ReactElement {
  const {formatMoney} = useFormatters();
  const [sendLowerDeposit] = useLowerDepositMutation();
  const form = useApiForm({
    schema: lowerDepositSchema,
    defaultValues: {reason: ''},
    async onSubmit(values) {
      await sendLowerDeposit({orderId: order.id, ...values}).unwrap();
      onClose();
    },
  });
  const user = useCurrentUser();
  const deposit = useWatch({control: form.control, name: 'deposit'});
  const preview = useOrderPreview(context =>
    Number.isInteger(deposit)
      ? lowerDeposit(order, {deposit, reason: ''}, context)
      : undefined,
  );
  const cashAmount = calculateCashRefund(
    order,
    preview.order ?? order,
    user.id,
  );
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
      {cashAmount > 0 && <CashRefundCard amount={cashAmount} />}
    </FormSheet>
  );
}
