import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function OrderDetailScreen(): ReactElement {
  return <Screen />;
}
