import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function PricingScreen(): ReactElement {
  return <Screen />;
}
