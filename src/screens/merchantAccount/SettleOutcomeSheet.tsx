import type {Order} from '@dueback/domain/api/orders';
import {settleOutcomeSchema} from '@dueback/domain/api/readers';
import {getSaleReference} from '@dueback/domain/orders/readerOutcome';
import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {SegmentedField} from '../../components/form/ChoiceFields';
import {FormSheet} from '../../components/form/FormSheet';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {Text} from '../../components/Text';
import {useToast} from '../../context/ToastContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useSettleOutcomeMutation} from '../../services/readersApi';
import {getTenderPaymentId} from '../checkout/paymentTenders';

const PAYMENT_CHOICE = {
  options: [
    {value: 'succeeded', label: 'Charged'},
    {value: 'failed', label: 'Not charged'},
  ],
  hint: 'If the card was charged, the amount shows as owed to the customer.',
};

const REFUND_CHOICE = {
  options: [
    {value: 'succeeded', label: 'Refunded'},
    {value: 'failed', label: 'Not refunded'},
  ],
  hint: 'If it was not refunded, the amount shows as owed to the customer.',
};

/** A full refund has no reference of its own, so a refund is found through its payment. */
function describeLookup(order: Order, tender: Tender): string {
  const source = order.tenders.find(({id}) => id === tender.sourceTenderId);
  return source
    ? `In your payment provider’s records, open the payment ${source.providerRef} and look for this refund.`
    : `Search your payment provider’s records for the reference ${getSaleReference(order, tender)}.`;
}

interface SettleOutcomeSheetProps {
  order: Order;
  tender: Tender;
  onClose(): void;
}

export function SettleOutcomeSheet({
  order,
  tender,
  onClose,
}: SettleOutcomeSheetProps): ReactElement {
  const {formatMoney, formatDateTime} = useFormatters();
  const toast = useToast();
  const [settleOutcome] = useSettleOutcomeMutation();
  const form = useApiForm({
    schema: settleOutcomeSchema,
    defaultValues: {providerRef: ''},
    async onSubmit(values) {
      const paymentId = getTenderPaymentId(order, tender);
      await settleOutcome({paymentId, ...values}).unwrap();
      toast.showSuccess('Result recorded');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Record the result"
      subtitle={`${formatMoney(tender.amount)} · ${formatDateTime(tender.createdAt)}`}
      form={form}
      onClose={onClose}>
      <Text>{describeLookup(order, tender)}</Text>
      <SegmentedField
        form={form}
        name="outcome"
        label="Your provider shows"
        {...(tender.type === 'refund' ? REFUND_CHOICE : PAYMENT_CHOICE)}
      />
      <TextField
        form={form}
        name="providerRef"
        label="Provider’s transaction number"
        kind="verbatim"
        placeholder="Optional"
      />
    </FormSheet>
  );
}
