import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function AgreementScreen(): ReactElement {
  return <Screen />;
}
