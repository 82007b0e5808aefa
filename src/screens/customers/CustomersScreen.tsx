import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function CustomersScreen(): ReactElement {
  return <Screen />;
}
