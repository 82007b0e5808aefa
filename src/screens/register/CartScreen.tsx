import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {CartView} from './components/CartView';
import {CompactPeriodBar} from './components/PeriodBar';
import {useRegisterData} from './useRegisterData';

const MAX_WIDTH = 640;

export function CartScreen(): ReactElement {
  const data = useRegisterData();
  return (
    <Screen maxWidth={MAX_WIDTH}>
      <CompactPeriodBar data={data} />
      <CartView data={data} title="This rental" />
    </Screen>
  );
}
