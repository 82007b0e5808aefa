import {convertToMinorUnits} from '@dueback/domain/money/currency';
import {calculateChange} from '@dueback/domain/orders/payments';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Panel} from '../../../components/Card';
import {ChipRow} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme/theme';
import {listQuickAmounts} from '../cashAmounts';
import type {CheckoutActions} from '../useCheckoutActions';
import {AmountCard} from './AmountCard';
import {Keypad} from './Keypad';

interface CashPaymentProps {
  amount: number;
  actions: CheckoutActions;
}

/** Starts at the exact amount, which therefore takes one tap. */
export function CashPayment({amount, actions}: CashPaymentProps): ReactElement {
  const {currency, formatMoney} = useFormatters();
  const [keypadText, setKeypadText] = useState('');
  const [tenderedAmount, setTenderedAmount] = useState(amount);
  const isShort = tenderedAmount < amount;

  function handleKeypadChange(text: string): void {
    setKeypadText(text);
    setTenderedAmount(
      text === '' ? amount : convertToMinorUnits(Number(text), currency),
    );
  }

  function handleQuickAmount(quickAmount: number): void {
    setKeypadText('');
    setTenderedAmount(quickAmount);
  }

  return (
    <>
      <Panel style={styles.panel}>
        <Row gap="sm" align="stretch">
          <AmountCard
            label="Received"
            amount={tenderedAmount}
            tone="accent"
            flex={1}
          />
          {isShort ? (
            <AmountCard
              label="Short by"
              amount={amount - tenderedAmount}
              tone="warning"
              flex={1}
            />
          ) : (
            <AmountCard
              label="Change"
              amount={calculateChange(amount, tenderedAmount)}
              tone="success"
              flex={1}
            />
          )}
        </Row>
        <ChipRow
          options={[
            {value: amount, label: 'Exact'},
            ...listQuickAmounts(amount, currency).map(value => ({
              value,
              label: formatMoney(value),
            })),
          ]}
          value={tenderedAmount}
          onChange={handleQuickAmount}
        />
        <Keypad text={keypadText} onChangeText={handleKeypadChange} />
      </Panel>
      <Button
        label={`Take ${formatMoney(amount)} in cash`}
        isDisabled={isShort || actions.isDisabled}
        isLoading={actions.isRunning}
        onPress={() =>
          actions.takePayment({method: 'cash', amount, tenderedAmount})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({panel: {flexGrow: 1, padding: spacing.lg}});
