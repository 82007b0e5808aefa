import {MINUTE_MS} from '@dueback/domain/time/constants';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useFormatters} from '../../hooks/useFormatters';
import {useGetCashDrawerQuery} from '../../services/cashDrawerApi';
import {createStyleHook} from '../../theme/createStyleHook';
import {radii, spacing} from '../../theme/theme';

/** Another tablet's count or pay-out raises no order event. */
const POLLING_OPTIONS = {
  pollingInterval: MINUTE_MS,
  skipPollingIfUnfocused: true,
};

const MAX_RAIL_TEXT_LENGTH = 10;

/** Drops the fraction of a long amount, and lets a currency code wrap onto its own line. */
function shortenAmountText(amountText: string): string {
  return amountText.length > MAX_RAIL_TEXT_LENGTH
    ? amountText.replace(/\.\d+$/, '').replace(/\s/, ' ')
    : amountText;
}

interface CashOnHandProps {
  /** True in the rail's footer, false in the drawer's accent header. */
  isRail: boolean;
}

export function CashOnHand({isRail}: CashOnHandProps): ReactElement | null {
  const styles = useStyles();
  const location = useActiveLocation();
  const {formatMoney} = useFormatters();
  const {currentData: drawer} = useGetCashDrawerQuery(
    {locationId: location.id},
    POLLING_OPTIONS,
  );
  if (!drawer || (!location.cashAllowed && drawer.expectedAmount === 0)) {
    return null;
  }
  const amountText = formatMoney(drawer.expectedAmount);
  return (
    <View
      accessible
      aria-label={`Cash on hand ${amountText}`}
      style={isRail ? styles.rail : styles.badge}>
      <Text variant="label" color={isRail ? 'textSecondary' : 'onAccent'}>
        {isRail ? 'On hand' : 'Cash on hand'}
      </Text>
      <Text
        variant={isRail ? 'badge' : 'heading'}
        color={isRail ? 'textPrimary' : 'onAccent'}
        align="center">
        {isRail ? shortenAmountText(amountText) : amountText}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  rail: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.accentDark,
  },
}));
