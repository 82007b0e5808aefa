import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function CashDrawerScreen(): ReactElement {
  return <Screen />;
}
