import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function UsersScreen(): ReactElement {
  return <Screen />;
}
