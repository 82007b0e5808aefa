import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function LocationsScreen(): ReactElement {
  return <Screen />;
}
