import {OrderDetail} from './components/OrderDetail';
import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {Screen} from '../../components/Screen';

export function OrderDetailScreen({
  route,
}: RootScreenProps<'OrderDetail'>): ReactElement {
  const {orderId} = route.params;
  return (
    <Screen maxWidth={900}>
      <OrderDetail key={orderId} orderId={orderId} />
    </Screen>
  );
}
