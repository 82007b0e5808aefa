import type {OrderSummary} from '@dueback/domain/api/orders';
import {isActionAllowed} from '@dueback/domain/orders/status';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {useResponsive} from '../../hooks/useResponsive';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {OrderRow} from '../orders/components/OrderRow';
import {OrderSearchField} from '../orders/components/OrderSearchField';
import {
  EMPTY_STATE_BY_FILTER,
  NO_MATCHING_ORDERS,
} from '../orders/orderEmptyStates';
import {useOrderList} from '../orders/useOrderList';
import {useOrderSearch} from '../orders/useOrderSearch';

export function ReturnsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {isPhone} = useResponsive();

  function openOrder(order: OrderSummary): void {
    const params = {orderId: order.id};
    if (isActionAllowed(order, 'checkin')) {
      navigation.navigate('Checkin', params);
    } else {
      navigation.navigate('OrderDetail', params);
    }
  }

  const search = useOrderSearch(openOrder);
  const list = useOrderList({statusFilter: 'returnable', ...search.filter});

  return (
    <Screen>
      <Row align="flex-start" justify="flex-end" isWrapping>
        <Column style={styles.search}>
          <OrderSearchField search={search} />
        </Column>
        <Button
          label="Out of service"
          icon="construct-outline"
          variant="tinted"
          size="small"
          flex={isPhone ? 1 : undefined}
          style={styles.button}
          onPress={() => navigation.navigate('Downtime')}
        />
      </Row>
      <PagedList
        {...list}
        columnCount={isPhone ? 1 : 2}
        skeletonRowHeight={112}
        emptyState={
          search.filter ? NO_MATCHING_ORDERS : EMPTY_STATE_BY_FILTER.returnable
        }
        renderItem={order => (
          <OrderRow order={order} onPress={() => openOrder(order)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {flexGrow: 1, flexShrink: 1, flexBasis: 480},
  button: {minHeight: 48, minWidth: 170},
});
