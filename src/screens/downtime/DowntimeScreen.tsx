import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function DowntimeScreen(): ReactElement {
  return <Screen />;
}
