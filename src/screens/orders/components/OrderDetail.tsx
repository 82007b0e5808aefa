import type {Order} from '@dueback/domain/api/orders';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Divider} from '../../../components/Divider';
import {Notice} from '../../../components/Notice';
import {QueryState} from '../../../components/QueryState';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {TimezoneContext} from '../../../context/TimezoneContext';
import {selectCachedOrder} from '../../../features/orderCacheSlice';
import {useActiveLocation, useLocationById} from '../../../hooks/sessionHooks';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useGetOrderQuery} from '../../../services/ordersApi';
import {isConnectionError} from '../../../services/requestError';
import {spacing} from '../../../theme/theme';
import {OrderActionBar} from './OrderActionBar';
import {OrderBadges} from './OrderBadges';
import {OrderHeader} from './OrderHeader';
import {OrderHistory} from './OrderHistory';
import {OrderLines} from './OrderLines';
import {OrderNoteButton} from './OrderNoteButton';
import {OrderNotices} from './OrderNotices';
import {OrderPayments} from './OrderPayments';

function OrderOverview({order}: {order: Order}): ReactElement {
  const {formatDateTime} = useFormatters();
  const referenceText = [
    order.externalRef && `Online order ${order.externalRef}`,
    order.terms.affiliate && `Affiliate ${order.terms.affiliate.code}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Column gap="none" style={styles.shrinking}>
        <Text variant="captionStrong" color="textPrimary">
          {formatDateTime(order.startAt)} → {formatDateTime(order.endAt)}
        </Text>
        {referenceText ? <Text variant="caption">{referenceText}</Text> : null}
      </Column>
      <Row gap="sm" isWrapping style={styles.shrinking}>
        <OrderBadges order={order} />
      </Row>
    </Row>
  );
}

/** An order of another location is read-only, because its money belongs to that location's drawer and reader. */
function OrderContent({order}: {order: Order}): ReactElement {
  const location = useLocationById(order.locationId);
  const isEditable = useActiveLocation().id === order.locationId;
  return (
    <TimezoneContext value={location?.timezone}>
      {' '}
      <Column role="region" aria-label="Order details" flex={1}>
        <OrderHeader order={order}>
          {isEditable && <OrderNoteButton order={order} />}
        </OrderHeader>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <OrderOverview order={order} />
          {isEditable ? (
            <OrderNotices order={order} />
          ) : (
            <Notice icon="document-text-outline" message={order.notes} />
          )}
          <OrderLines order={order} />
          <Divider />
          <Row gap="xl" align="flex-start" isWrapping>
            <Column style={styles.column}>
              <OrderPayments order={order} />
            </Column>
            <Column style={styles.column}>
              <OrderHistory order={order} />
            </Column>
          </Row>
        </ScrollView>
        {isEditable ? (
          <OrderActionBar order={order} />
        ) : (
          <Notice
            icon="location"
            message={`This order is from ${location?.name ?? 'another location'}. Switch to it to make changes.`}
          />
        )}
      </Column>
    </TimezoneContext>
  );
}

/** The tablet's detail pane and the phone's detail screen. It fills its parent. */
export function OrderDetail({orderId}: {orderId: string}): ReactElement {
  const isOffline = useIsOffline();
  const query = useGetOrderQuery(orderId);
  const cachedOrder = useAppSelector(state =>
    selectCachedOrder(state, orderId),
  );
  const fallbackOrder =
    isOffline || isConnectionError(query.error) ? cachedOrder : undefined;
  return (
    <QueryState
      query={{...query, currentData: query.currentData ?? fallbackOrder}}>
      {order => <OrderContent order={order} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 300},
  shrinking: {flexShrink: 1},
});
