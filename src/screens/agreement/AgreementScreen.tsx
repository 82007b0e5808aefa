import type {Order} from '@dueback/domain/api/orders';
import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Card, Panel} from '../../components/Card';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Row} from '../../components/Stack';
import {useBusiness} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import type {RootScreenProps} from '../../navigation/routes';
import {useGetOrderQuery} from '../../services/ordersApi';
import {spacing} from '../../theme/theme';
import {AgreementText} from './components/AgreementText';
import {SigningForm} from './components/SigningForm';
import {useAgreementForm} from './useAgreementForm';

function ScrollablePanel({children}: PropsWithChildren): ReactElement {
  return (
    <Panel style={styles.panel}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panelContent}>
        {children}
      </ScrollView>
    </Panel>
  );
}

function AgreementPanes({order}: {order: Order}): ReactElement {
  const {isWide} = useResponsive();
  const agreementForm = useAgreementForm(order, useBusiness().rentalTerms);
  const agreementText = <AgreementText order={order} />;
  const signingForm = <SigningForm {...agreementForm} />;
  return isWide ? (
    <Row gap="lg" align="stretch" flex={1}>
      <ScrollablePanel>{agreementText}</ScrollablePanel>
      <ScrollablePanel>{signingForm}</ScrollablePanel>
    </Row>
  ) : (
    <>
      <Card>{agreementText}</Card>
      <Card>{signingForm}</Card>
    </>
  );
}

export function AgreementScreen({
  route,
}: RootScreenProps<'Agreement'>): ReactElement {
  const {isWide} = useResponsive();
  const query = useGetOrderQuery(route.params.orderId);
  return (
    <Screen isScrollable={!isWide}>
      <QueryState query={query}>
        {order => <AgreementPanes order={order} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, padding: 0, overflow: 'hidden'},
  panelContent: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl},
});
