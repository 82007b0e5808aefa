import {describeTenderMethod} from '@dueback/domain/orders/labels';
import type {Tender} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Column} from '../../../components/Stack';
import {useFormatters} from '../../../hooks/useFormatters';
import {getTenderChange} from '../paymentTenders';
import {AmountCard} from './AmountCard';
import {StatusPanel} from './StatusPanel';

interface PartPaymentResultProps {
  tender: Tender;
  amountDue: number;
  onContinue(): void;
  onDefer(): void;
}

/** Follows a part payment or a partial approval, so that nobody mistakes it for the whole amount. */
export function PartPaymentResult({
  tender,
  amountDue,
  onContinue,
  onDefer,
}: PartPaymentResultProps): ReactElement {
  const {formatMoney} = useFormatters();
  const change = getTenderChange(tender);
  return (
    <StatusPanel
      icon="pie-chart-outline"
      tone="warning"
      title={`${formatMoney(amountDue)} still due`}
      message={`${formatMoney(tender.amount)} paid · ${describeTenderMethod(tender)}`}>
      <Column style={styles.actions}>
        {change > 0 && (
          <AmountCard label="Change to give" amount={change} tone="success" />
        )}
        <Button label="Take the next payment" onPress={onContinue} />
        <Button
          label="Collect the rest later"
          variant="text"
          onPress={onDefer}
        />
      </Column>
    </StatusPanel>
  );
}

const styles = StyleSheet.create({actions: {width: '100%', maxWidth: 360}});
