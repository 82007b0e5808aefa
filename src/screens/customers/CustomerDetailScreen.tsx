import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/routes';
import {CustomerDetail} from './components/CustomerDetail';

export function CustomerDetailScreen({
  route,
  navigation,
}: RootScreenProps<'CustomerDetail'>): ReactElement {
  return (
    <Screen maxWidth={900}>
      <CustomerDetail
        customerId={route.params.customerId}
        onErased={navigation.goBack}
      />
    </Screen>
  );
}
