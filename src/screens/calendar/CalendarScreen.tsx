import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function CalendarScreen(): ReactElement {
  return <Screen />;
}
