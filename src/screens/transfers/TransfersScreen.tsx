import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function TransfersScreen(): ReactElement {
  return <Screen />;
}
