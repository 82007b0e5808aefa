import type {Order} from '@dueback/domain/api/orders';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Card, Panel} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import {useResponsive} from '../../../hooks/useResponsive';
import {spacing} from '../../../theme/theme';
import {OrderHeader} from '../../orders/components/OrderHeader';

interface OrderChangeLayoutProps extends PropsWithChildren {
  order: Order;
  /** The change's effect on money: beside `children` on a wide screen, otherwise below them. */
  summary: ReactNode;
  /** Always visible. */
  footer: ReactNode;
}

export function OrderChangeLayout({
  order,
  summary,
  footer,
  children,
}: OrderChangeLayoutProps): ReactElement {
  const {isWide} = useResponsive();
  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <OrderHeader order={order} />
          {children}
          {!isWide && <Card>{summary}</Card>}
        </ScrollView>
        {!isWide && footer}
      </Column>
      {isWide && (
        <Panel style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {summary}
          </ScrollView>
          {footer}
        </Panel>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  panel: {width: 400},
});
