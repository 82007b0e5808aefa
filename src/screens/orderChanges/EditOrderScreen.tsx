import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function EditOrderScreen(): ReactElement {
  return <Screen />;
}
