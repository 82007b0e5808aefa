import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Stack';
import {useActiveLocation, useBusiness} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {CheckoutActions} from '../useCheckoutActions';
import {ReaderStatusBadge} from './ReaderStatusBadge';
import {StatusPanel, type StatusPanelProps} from './StatusPanel';

interface CardPaymentProps {
  amount: number;
  /** The previous attempt, if it failed. */
  failedTender: Tender | undefined;
  actions: CheckoutActions;
}

export function CardPayment({
  amount,
  failedTender,
  actions,
}: CardPaymentProps): ReactElement {
  const {readerId, cashAllowed} = useActiveLocation();
  const isIntegrated = useBusiness().merchantAccountType === 'nexo';
  const amountText = useFormatters().formatMoney(amount);
  const instruction = isIntegrated
    ? 'Press Charge to send the amount to the reader'
    : 'Press Charge, then use the card machine';
  const status: StatusPanelProps = failedTender
    ? {
        icon: 'close',
        tone: 'error',
        title: 'Payment failed',
        message: failedTender.failureReason,
      }
    : {icon: 'card-outline', title: 'Pay by card', message: instruction};

  return (
    <>
      <StatusPanel {...status}>
        {isIntegrated && readerId !== null && <ReaderStatusBadge />}
      </StatusPanel>
      <Row align="stretch">
        {cashAllowed && (
          <Button
            label="Exact cash"
            variant="outline"
            flex={2}
            isDisabled={actions.isDisabled}
            onPress={() =>
              actions.takePayment({
                method: 'cash',
                amount,
                tenderedAmount: amount,
              })
            }
          />
        )}
        <Button
          label={`${failedTender ? 'Retry' : 'Charge'} ${amountText}`}
          flex={3}
          isDisabled={actions.isDisabled || readerId === null}
          isLoading={actions.isRunning}
          onPress={() => actions.takePayment({method: 'card', amount})}
        />
      </Row>
    </>
  );
}
