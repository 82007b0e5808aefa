import {completePaymentSchema} from '@dueback/domain/api/orderInputs';
import type {Order} from '@dueback/domain/api/orders';
import {isOutgoingTender} from '@dueback/domain/orders/tenders';
import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCompletePaymentMutation} from '../../../services/paymentsApi';
import {getTenderPaymentId} from '../paymentTenders';
import {useCancelTender} from '../useCancelTender';

interface StandaloneTenderFormProps {
  order: Order;
  /** A pending payment or refund on a standalone card machine. */
  tender: Tender;
  /** Adds a button that approves and then hands over. Called with the choice before each approval. */
  onHandoverChoice?(shouldHandOver: boolean): void;
}

export function StandaloneTenderForm({
  order,
  tender,
  onHandoverChoice,
}: StandaloneTenderFormProps): ReactElement {
  const {formatMoney} = useFormatters();
  const [completePayment] = useCompletePaymentMutation();
  const cancellation = useCancelTender(order, tender);
  const form = useApiForm({
    schema: completePaymentSchema,
    defaultValues: {approvalCode: ''},
    onSubmit: values =>
      completePayment({
        paymentId: getTenderPaymentId(order, tender),
        ...values,
      }).unwrap(),
  });
  const isRefund = isOutgoingTender(tender);
  const isBusy = form.isSubmitting || cancellation.isRunning;
  const amountText = formatMoney(tender.amount);

  function submitApproval(shouldHandOver: boolean): Promise<void> {
    onHandoverChoice?.(shouldHandOver);
    return form.submit();
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="title" align="center">
          {isRefund
            ? `Refund ${amountText} on the card machine`
            : `Key ${amountText} into the card machine`}
        </Text>
        <Text color="textSecondary" align="center">
          Then record its answer here.
        </Text>
      </Column>
      <TextField
        form={form}
        name="approvalCode"
        label="Approval code"
        hint="Optional. It is on the machine's slip."
        kind="code"
      />
      <Notice tone="error" message={form.errorMessage} />
      <Row align="stretch">
        <Button
          label={isRefund ? 'Cancel refund' : 'Cancel payment'}
          variant="outline"
          flex={1}
          isDisabled={isBusy}
          isLoading={cancellation.isRunning}
          onPress={cancellation.run}
        />
        <Button
          label="Approved"
          variant={onHandoverChoice ? 'tinted' : 'primary'}
          flex={1}
          isDisabled={isBusy}
          isLoading={form.isSubmitting}
          onPress={() => submitApproval(false)}
        />
      </Row>
      {onHandoverChoice && (
        <Button
          label="Approved, check out"
          isDisabled={isBusy}
          onPress={() => submitApproval(true)}
        />
      )}
    </Column>
  );
}
