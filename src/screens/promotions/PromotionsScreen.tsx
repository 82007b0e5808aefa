import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function PromotionsScreen(): ReactElement {
  return <Screen />;
}
