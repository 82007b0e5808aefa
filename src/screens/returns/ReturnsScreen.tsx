import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function ReturnsScreen(): ReactElement {
  return <Screen />;
}
