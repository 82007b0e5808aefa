import type {Today} from '@dueback/domain/api/planning';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {
  COLOR_BY_TONE,
  radii,
  sizes,
  spacing,
  type Tone,
} from '../../theme/theme';

interface Alert {
  isRaised: boolean;
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

interface AlertStripProps {
  today: Today;
  onShowShortages(): void;
}

export function AlertStrip({
  today: {shortOrders, overdue, unsettled, downtimeUnits},
  onShowShortages,
}: AlertStripProps): ReactElement {
  const navigation = useAppNavigation();
  const {tints} = useTheme();
  const {formatMoney} = useFormatters();
  const alerts: Alert[] = [
    {
      isRaised: shortOrders.count > 0,
      label: `${formatCount(shortOrders.count, 'order')} short`,
      icon: 'warning',
      tone: 'error',
      onPress: onShowShortages,
    },
    {
      isRaised: overdue.count > 0,
      label: `${overdue.count} overdue`,
      icon: 'alarm',
      tone: 'error',
      onPress: () =>
        navigation.showDrawerScreen('Orders', {statusFilter: 'overdue'}),
    },
    {
      isRaised: unsettled.amountToRefund > 0,
      label: `${formatMoney(unsettled.amountToRefund)} to refund`,
      icon: 'cash',
      tone: 'warning',
      onPress: () =>
        navigation.showDrawerScreen('Orders', {statusFilter: 'unsettled'}),
    },
    {
      isRaised: downtimeUnits > 0,
      label: `${downtimeUnits} out of service`,
      icon: 'build',
      tone: 'warning',
      onPress: () => navigation.navigate('Downtime'),
    },
  ];
  const raisedAlerts = alerts.filter(({isRaised}) => isRaised);
  if (raisedAlerts.length === 0) {
    return (
      <Notice
        tone="success"
        message="All clear: nothing is short or overdue."
      />
    );
  }
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {raisedAlerts.map(({label, icon, tone, onPress}) => (
        <Touchable
          key={icon}
          aria-label={label}
          onPress={onPress}
          style={[styles.alert, {backgroundColor: tints[tone]}]}>
          <Icon name={icon} size={18} color={COLOR_BY_TONE[tone]} />
          <Text
            variant="captionStrong"
            color={COLOR_BY_TONE[tone]}
            style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={14} color={COLOR_BY_TONE[tone]} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  label: {flex: 1},
});
