import {OrderDetail} from './components/OrderDetail';
import {Panel} from '../../components/Card';
import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {Screen} from '../../components/Screen';
import {StyleSheet} from 'react-native';
import {useResponsive} from '../../hooks/useResponsive';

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
