import type {OrderSummary} from '@dueback/domain/api/orders';
import {isSameBusinessDate} from '@dueback/domain/time/zones';
import type {ReactElement} from 'react';

import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {useContactActions} from '../../hooks/useContactActions';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {OrderBadges} from '../orders/components/OrderBadges';
import {formatOrderTitle} from '../orders/formatOrderTitle';

interface TodayOrderRowProps {
  order: OrderSummary;
  hasCallButton: boolean;
  onPress(): void;
}

export function TodayOrderRow({
  order,
  hasCallButton,
  onPress,
}: TodayOrderRowProps): ReactElement {
  const {formatDateTime, formatTime, timezone} = useFormatters();
  const {callPhone} = useContactActions();
  const now = useNow();
  const {name, phone} = order.customer ?? {};
  const dueAt = order.status === 'out' ? order.endAt : order.startAt;
  const dueText = isSameBusinessDate(dueAt, now, timezone)
    ? formatTime(dueAt)
    : formatDateTime(dueAt);
  return (
    <Row gap="xs">
      <Column flex={1}>
        <ListRow
          variant="plain"
          title={formatOrderTitle(order.number, name)}
          subtitle={`${dueText} · ${order.lineSummary}`}
          hasChevron={!hasCallButton || !phone}
          onPress={onPress}>
          <OrderBadges order={order} />
        </ListRow>
      </Column>
      {hasCallButton && phone ? (
        <IconButton
          icon="call"
          label={`Call ${name}`}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}
