import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
import {Skeleton} from '../../../components/Skeleton';
import {radii, type Tone} from '../../../theme/theme';

const LOW_STOCK_UNITS = 2;

interface AvailabilityBadgeProps {
  /** Undefined while the count is unknown. */
  units: number | undefined;
  isLoading: boolean;
}

export function describeAvailability(units: number | undefined): string {
  return units === undefined ? 'Stock unknown' : `${units} available`;
}

function getTone(units: number | undefined): Tone {
  if (units === undefined) {
    return 'neutral';
  }
  if (units === 0) {
    return 'error';
  }
  return units <= LOW_STOCK_UNITS ? 'warning' : 'success';
}

export function AvailabilityBadge({
  units,
  isLoading,
}: AvailabilityBadgeProps): ReactElement {
  if (isLoading) {
    return <Skeleton height={24} width={84} radius={radii.badge} />;
  }
  return <Badge label={describeAvailability(units)} tone={getTone(units)} />;
}
