import type {Order} from '@dueback/domain/api/orders';
import {isEarlyHandover} from '@dueback/domain/orders/handover';
import {isActionAllowed} from '@dueback/domain/orders/status';
import type {Tender} from '@dueback/domain/orders/types';
import {usePreventRemove} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Panel} from '../../../components/Card';
import {useToast} from '../../../context/ToastContext';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useNow} from '../../../hooks/useNow';
import {useGetOrderQuery} from '../../../services/ordersApi';
import {useCancelTender} from '../useCancelTender';
import {StandaloneTenderForm} from './StandaloneTenderForm';
import {StatusPanel, type StatusPanelProps} from './StatusPanel';

const POLLING_INTERVAL_MS = 500;

const PRESENT_CARD_STATUS: StatusPanelProps = {
  icon: 'card-outline',
  title: 'Present card',
  message: 'Tap, insert or swipe on the reader',
};
const CANCELLING_STATUS: StatusPanelProps = {
  icon: 'hourglass-outline',
  title: 'Cancelling…',
  message:
    'If the card was already presented, the payment may still go through.',
};
const OFFLINE_STATUS: StatusPanelProps = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'Waiting for the result',
  message:
    'The payment continues on the reader. Its result appears here when the connection is back.',
};

interface ReaderPaymentProps {
  order: Order;
  tender: Tender;
}

function ReaderPayment({order, tender}: ReaderPaymentProps): ReactElement {
  const isOffline = useIsOffline();
  const cancellation = useCancelTender(order, tender);
  useGetOrderQuery(order.id, {
    pollingInterval: isOffline ? 0 : POLLING_INTERVAL_MS,
  });
  const onlineStatus = cancellation.isRequested
    ? CANCELLING_STATUS
    : PRESENT_CARD_STATUS;
  return (
    <>
      <StatusPanel {...(isOffline ? OFFLINE_STATUS : onlineStatus)}>
        {!isOffline && (
          <Badge tone="accent" icon="ellipse" label="Waiting for the reader" />
        )}
      </StatusPanel>
      <Button
        label="Cancel payment"
        variant="outline"
        isDisabled={isOffline}
        isLoading={cancellation.isRunning}
        onPress={cancellation.run}
      />
    </>
  );
}

interface PendingPaymentProps extends ReaderPaymentProps {
  onHandoverChoice(shouldHandOver: boolean): void;
}

/** Keeps staff on the screen until the payment ends. Offline they cannot end it, so they may leave; Orders lists it. */
export function PendingPayment({
  order,
  tender,
  onHandoverChoice,
}: PendingPaymentProps): ReactElement {
  const toast = useToast();
  const now = useNow();
  usePreventRemove(!useIsOffline(), () =>
    toast.showInfo('Finish or cancel the card payment first.'),
  );

  if (tender.processor === 'nexo') {
    return <ReaderPayment order={order} tender={tender} />;
  }
  const canHandOverNext =
    tender.amount === order.amountDue &&
    isActionAllowed(order, 'confirm') &&
    !isEarlyHandover(order, now);
  return (
    <Panel style={styles.panel}>
      <View style={styles.form}>
        <StandaloneTenderForm
          order={order}
          tender={tender}
          onHandoverChoice={canHandOverNext ? onHandoverChoice : undefined}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, justifyContent: 'center'},
  form: {width: '100%', maxWidth: 460, alignSelf: 'center'},
});
