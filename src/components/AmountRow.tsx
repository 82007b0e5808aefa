import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useFormatters} from '../hooks/useFormatters';
import type {ColorName} from '../theme/theme';
import {Row} from './Stack';
import {Text} from './Text';

interface AmountRowProps {
  label: string;
  /** Minor units. */
  amount: number;
  /** `discount` shows a positive amount as a green deduction. `total` is the large closing figure. */
  variant?: 'regular' | 'discount' | 'total';
  color?: ColorName;
}

export function AmountRow({
  label,
  amount,
  variant = 'regular',
  color = variant === 'discount' ? 'success' : 'textPrimary',
}: AmountRowProps): ReactElement {
  const {formatMoney} = useFormatters();
  const isTotal = variant === 'total';
  const isNegative = variant === 'discount' ? amount !== 0 : amount < 0;
  const amountText = `${isNegative ? '−' : ''}${formatMoney(Math.abs(amount))}`;
  return (
    <Row accessible aria-label={`${label} ${amountText}`}>
      <Text
        variant={isTotal ? 'label' : 'body'}
        color="textSecondary"
        style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'headline' : 'strong'}
        color={color}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}>
        {amountText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({label: {flex: 1}, amount: {maxWidth: '80%'}});
