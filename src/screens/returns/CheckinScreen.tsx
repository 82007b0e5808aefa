import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function CheckinScreen(): ReactElement {
  return <Screen />;
}
