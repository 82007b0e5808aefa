import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Panel} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useResponsive} from '../../hooks/useResponsive';
import type {RootScreenProps} from '../../navigation/routes';
import {OrderDetail} from './components/OrderDetail';

export function OrderDetailScreen({
  route,
}: RootScreenProps<'OrderDetail'>): ReactElement {
  const {isPhone} = useResponsive();
  const {orderId} = route.params;
  const detail = <OrderDetail key={orderId} orderId={orderId} />;
  return (
    <Screen maxWidth={900}>
      {isPhone ? detail : <Panel style={styles.panel}>{detail}</Panel>}
    </Screen>
  );
}

const styles = StyleSheet.create({panel: {flex: 1}});
