import type {Order} from '@dueback/domain/api/orders';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {IconAvatar} from '../../../components/Avatar';
import {Card, Panel} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Screen} from '../../../components/Screen';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResponsive} from '../../../hooks/useResponsive';
import {spacing} from '../../../theme/theme';
import {DoubleTapGuard} from './DoubleTapGuard';
import {OrderBreakdown} from './OrderBreakdown';

function DueBack({order}: {order: Order}): ReactElement | null {
  const {formatDateTime} = useFormatters();
  if (order.closedAt) {
    return null;
  }
  return (
    <Row>
      <IconAvatar icon="time-outline" />
      <Column gap="none" flex={1}>
        <Text variant="label">Due back</Text>
        <Text variant="strong">{formatDateTime(order.endAt)}</Text>
      </Column>
    </Row>
  );
}

interface CheckoutLayoutProps extends PropsWithChildren {
  order: Order;
  /** Heads the order's pane on a wide screen, and the whole screen on a narrow one. */
  heading: ReactNode;
  /** Changes when `children` replaces its controls without a change to `order`. */
  stepKey?: string;
}

/** The layout of Checkout and Receipt: the order beside the controls, or below them. */
export function CheckoutLayout({
  order,
  heading,
  stepKey,
  children,
}: CheckoutLayoutProps): ReactElement {
  const {isWide} = useResponsive();
  const tenderStatuses = order.tenders.map(({status}) => status);
  // One tree for both widths, so that rotating the device keeps the state of `children`.
  return (
    <Screen>
      <Row flex={1} gap="lg" align="stretch">
        {isWide && (
          <Panel style={styles.orderPane}>
            {heading}
            <Divider />
            <ScrollView style={styles.fill}>
              <OrderBreakdown order={order} />
            </ScrollView>
            <DueBack order={order} />
          </Panel>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.controls}>
          {!isWide && <Card>{heading}</Card>}
          <DoubleTapGuard
            contentKey={[stepKey, order.status, ...tenderStatuses].join()}>
            {children}
          </DoubleTapGuard>
          {!isWide && (
            <Card>
              <DueBack order={order} />
              <OrderBreakdown order={order} />
            </Card>
          )}
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  orderPane: {width: '35%', minWidth: 360, padding: spacing.xl},
  fill: {flex: 1},
  controls: {flexGrow: 1, gap: spacing.md},
});
