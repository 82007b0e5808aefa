import type {ReactElement} from 'react';

import {useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {RegisterScreen} from '../register/RegisterScreen';
import {SetupScreen} from './SetupScreen';

/** The content of the Register route. */
export function HomeScreen(): ReactElement {
  return useOptionalActiveLocation() ? <RegisterScreen /> : <SetupScreen />;
}
