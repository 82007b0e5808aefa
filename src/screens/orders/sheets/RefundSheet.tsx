import {refundSchema} from '@dueback/domain/api/orderInputs';
import {calculateMaxRefund, refundOrder} from '@dueback/domain/orders/refunds';
import {isActionAllowed} from '@dueback/domain/orders/status';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

import {CatalogueItemImage} from '../../../components/CatalogueItemImage';
import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {ListRow} from '../../../components/ListRow';
import type {Option} from '../../../components/options';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRefundOrderMutation} from '../../../services/orderActionsApi';
import {RefundPreview} from '../components/RefundPreview';
import {useOrderPreview} from '../useOrderPreview';
import type {OrderSheetProps} from './OrderSheetProps';

interface RefundValues {
  mode: 'lines' | 'amount';
  amount: number;
  qtyByLineId: Record<string, number>;
  reason: string;
}

const MODE_OPTIONS: Option<RefundValues['mode']>[] = [
  {value: 'lines', label: 'By item'},
  {value: 'amount', label: 'By amount'},
];

function buildRefundInput({
  mode,
  amount,
  qtyByLineId,
  reason,
}: RefundValues): z.input<typeof refundSchema> {
  const lines = Object.entries(qtyByLineId)
    .map(([orderLineId, qty]) => ({orderLineId, qty}))
    .filter(line => line.qty > 0);
  return mode === 'amount' ? {amount, reason} : {lines, reason};
}

const refundFormSchema = z
  .custom<RefundValues>()
  .transform(buildRefundInput)
  .pipe(refundSchema);

export function RefundSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const {formatMoney} = useFormatters();
  const [sendRefund] = useRefundOrderMutation();
  const refundableLines = isActionAllowed(order, 'refundLines')
    ? order.lines.filter(line => line.refundedQty < line.qty)
    : [];
  const form = useApiForm({
    schema: refundFormSchema,
    defaultValues: {
      mode: refundableLines.length > 0 ? 'lines' : 'amount',
      amount: order.refundDue,
      qtyByLineId: {},
      reason: '',
    },
    onSubmit: async input =>
      onSaved(await sendRefund({orderId: order.id, ...input}).unwrap()),
  });
  const [mode, amount, qtyByLineId] = useWatch({
    control: form.control,
    name: ['mode', 'amount', 'qtyByLineId'],
  });
  // The amounts do not depend on the reason, so they are shown before it is typed.
  const validInput = refundFormSchema.safeParse({
    mode,
    amount,
    qtyByLineId,
    reason: 'Preview',
  }).data;
  const preview = useOrderPreview(
    context => validInput && refundOrder(order, validInput, context),
  );

  return (
    <FormSheet
      title="Refund"
      subtitle={`Up to ${formatMoney(calculateMaxRefund(order))} can be refunded.`}
      submitLabel="Refund"
      form={form}
      onClose={onClose}>
      {refundableLines.length > 0 && (
        <SegmentedControl
          label="Refund by"
          options={MODE_OPTIONS}
          value={mode}
          onChange={value => form.setValue('mode', value)}
        />
      )}
      {mode === 'amount' ? (
        <MoneyField form={form} name="amount" label="Amount" emptyValue={0} />
      ) : (
        refundableLines.map(line => (
          <ListRow
            key={line.id}
            variant="plain"
            title={line.name}
            subtitle={`Up to ${line.qty - line.refundedQty}`}
            leading={<CatalogueItemImage itemId={line.itemId} />}
            trailing={
              <QuantityStepper
                label={line.name}
                value={qtyByLineId[line.id] ?? 0}
                max={line.qty - line.refundedQty}
                onChange={qty =>
                  form.setValue(
                    'qtyByLineId',
                    {...qtyByLineId, [line.id]: qty},
                    {shouldDirty: true},
                  )
                }
              />
            }
          />
        ))
      )}
      <TextField form={form} name="reason" label="Reason" />
      <RefundPreview order={order} previewedOrder={preview.order} />
    </FormSheet>
  );
}
