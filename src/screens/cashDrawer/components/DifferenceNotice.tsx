import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import {useBusiness} from '../../../hooks/sessionHooks';
import {describeDifference} from '../describeDifference';

export function DifferenceNotice({
  difference,
}: {
  difference: number;
}): ReactElement {
  const {label, tone} = describeDifference(difference, useBusiness().currency);
  return <Notice tone={tone} message={label} />;
}
