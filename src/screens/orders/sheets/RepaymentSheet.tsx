import {
  type RepaymentInput,
  repaymentSchema,
} from '@dueback/domain/api/orderInputs';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {SegmentedField} from '../../../components/form/ChoiceFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import type {Option} from '../../../components/options';
import {useRecordRepaymentMutation} from '../../../services/orderActionsApi';
import type {OrderSheetProps} from './OrderSheetProps';

const METHOD_OPTIONS: Option<RepaymentInput['method']>[] = [
  {value: 'external', label: 'Transfer or other'},
  {value: 'cash', label: 'Cash from drawer'},
];

export function RepaymentSheet({
  order,
  onSaved,
  onClose,
}: OrderSheetProps): ReactElement {
  const [recordRepayment] = useRecordRepaymentMutation();
  const form = useApiForm({
    schema: repaymentSchema,
    defaultValues: {method: 'external', reference: ''},
    onSubmit: async input =>
      onSaved(await recordRepayment({orderId: order.id, ...input}).unwrap()),
  });
  return (
    <FormSheet
      title="Repaid another way"
      submitLabel="Record repayment"
      form={form}
      onClose={onClose}>
      <AmountRow
        label="Owed to the customer"
        amount={order.refundDue}
        variant="total"
      />
      <SegmentedField
        form={form}
        name="method"
        label="Repaid by"
        options={METHOD_OPTIONS}
      />
      <TextField
        form={form}
        name="reference"
        label="Reference"
        hint="Optional"
        kind="verbatim"
      />
    </FormSheet>
  );
}
