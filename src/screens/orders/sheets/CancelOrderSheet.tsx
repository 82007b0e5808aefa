import {cancelOrderSchema} from '@dueback/domain/api/orderInputs';
import {calculateRentPaid} from '@dueback/domain/orders/balance';
import {cancelOrder} from '@dueback/domain/orders/cancellation';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCancelOrderMutation} from '../../../services/orderActionsApi';
import {RefundPreview} from '../components/RefundPreview';
import {useOrderPreview} from '../useOrderPreview';
import type {OrderSheetProps} from './OrderSheetProps';

export function CancelOrderSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const toast = useToast();
  const {formatMoney} = useFormatters();
  const [sendCancellation] = useCancelOrderMutation();
  const form = useApiForm({
    schema: cancelOrderSchema,
    defaultValues: {reason: '', cancellationFee: 0},
    async onSubmit(input) {
      onSaved(await sendCancellation({orderId: order.id, ...input}).unwrap());
      toast.showSuccess(`Order #${order.number} cancelled`);
    },
  });
  const validInput = cancelOrderSchema.safeParse(
    useWatch({control: form.control}),
  ).data;
  const preview = useOrderPreview(
    context => validInput && cancelOrder(order, validInput, context),
  );
  const rentPaid = calculateRentPaid(order);

  return (
    <FormSheet
      title={`Cancel order #${order.number}?`}
      subtitle="This cannot be undone."
      submitLabel="Cancel order"
      cancelLabel="Keep"
      isDestructive
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Optional"
      />
      {rentPaid > 0 && (
        <MoneyField
          form={form}
          name="cancellationFee"
          label="Cancellation fee"
          hint={`You can keep up to ${formatMoney(rentPaid)}.`}
          emptyValue={0}
        />
      )}
      <RefundPreview order={order} previewedOrder={preview.order} />
    </FormSheet>
  );
}
