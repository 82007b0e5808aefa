import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function CustomerDetailScreen(): ReactElement {
  return <Screen />;
}
