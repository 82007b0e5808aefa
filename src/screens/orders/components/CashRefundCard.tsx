import type {ReactElement} from 'react';

import {DisplayAmount} from '../../../components/DisplayAmount';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';

export function CashRefundCard({amount}: {amount: number}): ReactElement {
  const styles = useStyles();
  const amountText = useFormatters().formatMoney(amount);
  return (
    <Column
      accessible
      aria-label={`Hand over ${amountText} in cash`}
      gap="xs"
      align="center"
      style={styles.card}>
      <Text variant="label" color="accentText">
        Hand over in cash
      </Text>
      <DisplayAmount amount={amount} />
    </Column>
  );
}

const useStyles = createStyleHook(({tints}) => ({
  card: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: tints.accent,
  },
}));
