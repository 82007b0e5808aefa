import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function TodayScreen(): ReactElement {
  return <Screen />;
}
