import type {Order} from '@dueback/domain/api/orders';
import {LABEL_BY_HISTORY_TYPE} from '@dueback/domain/orders/labels';
import type {HistoryEntry} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme/theme';

function HistoryRow({entry}: {entry: HistoryEntry}): ReactElement {
  const {formatDateTime, formatMoney} = useFormatters();
  const isFailure =
    entry.type === 'payment_failed' || entry.type === 'refund_failed';
  const label = LABEL_BY_HISTORY_TYPE[entry.type];
  return (
    <Row accessible align="flex-start">
      <Column style={styles.marker}>
        <Icon
          name="ellipse"
          size={12}
          color={isFailure ? 'error' : 'accentText'}
        />
      </Column>
      <Column flex={1} gap="none">
        <Text>
          {entry.amount ? `${label} · ${formatMoney(entry.amount)}` : label}
        </Text>
        {entry.detail ? (
          <Text variant="caption" color="textPrimary">
            {entry.detail}
          </Text>
        ) : null}
        <Text variant="caption">
          {[formatDateTime(entry.createdAt), entry.userName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function OrderHistory({order}: {order: Order}): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label">
        History
      </Text>
      {[...order.history].reverse().map(entry => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({marker: {paddingTop: spacing.xs}});
