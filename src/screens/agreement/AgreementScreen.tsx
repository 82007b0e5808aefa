import type {Order} from '@dueback/domain/api/orders';
import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Card, Panel} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Row} from '../../components/Stack';
import {useBusiness} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/theme';
import {OrderLoader} from '../checkout/components/OrderLoader';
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

/** The form's state is held above both layouts, so rotating the device keeps the signature. */
function AgreementPanes({order}: {order: Order}): ReactElement {
  const {isWide} = useResponsive();
  const agreementForm = useAgreementForm(order, useBusiness().rentalTerms);
  const agreementText = <AgreementText order={order} />;
  const signingForm = <SigningForm {...agreementForm} />;
  return isWide ? (
    <Screen>
      <Row gap="lg" align="stretch" flex={1}>
        <ScrollablePanel>{agreementText}</ScrollablePanel>
        <ScrollablePanel>{signingForm}</ScrollablePanel>
      </Row>
    </Screen>
  ) : (
    <Screen isScrollable>
      <Card>{agreementText}</Card>
      <Card>{signingForm}</Card>
    </Screen>
  );
}

export function AgreementScreen({
  route,
}: RootScreenProps<'Agreement'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <AgreementPanes order={order} />}
    </OrderLoader>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, padding: 0, overflow: 'hidden'},
  panelContent: {flexGrow: 1, gap: spacing.lg, padding: spacing.xl},
});
