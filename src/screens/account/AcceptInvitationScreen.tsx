import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';

export function AcceptInvitationScreen(): ReactElement {
  return <Screen />;
}
