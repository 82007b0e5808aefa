import {MINUTE_MS} from '@dueback/domain/time/constants';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {getEpochMs} from '@dueback/domain/time/zones';
import {useState} from 'react';

import type {QueryStatus} from '../../components/QueryState';
import type {PeriodSelection} from '../../features/cart';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useIsOffline} from '../../hooks/useIsOffline';
import {
  type AvailableUnitsByItem,
  useGetAvailabilityQuery,
} from '../../services/availabilityApi';
import {getPeriodError} from './periodSelection';

export interface Availability {
  /** Undefined unless the counts are current. */
  unitsByItem: AvailableUnitsByItem | undefined;
  isLoading: boolean;
  query: QueryStatus;
}

/** While "now" advances by a minute, the previous minute's counts stay until the next ones arrive. */
export function useAvailableUnits(
  selection: PeriodSelection,
  rentalPeriod: RentalPeriod,
): Availability {
  const {startAt, endAt} = rentalPeriod;
  const locationId = useActiveLocation().id;
  const isOffline = useIsOffline();
  const query = useGetAvailabilityQuery(
    {locationId, from: startAt, to: endAt},
    {skip: getPeriodError(rentalPeriod) !== null},
  );
  const [loadedPeriod, setLoadedPeriod] = useState<{
    selection: PeriodSelection;
    startAt: string;
  }>();
  if (
    query.currentData &&
    (loadedPeriod?.selection !== selection || loadedPeriod.startAt !== startAt)
  ) {
    setLoadedPeriod({selection, startAt});
  }

  if (isOffline || query.error || query.isUninitialized) {
    return {unitsByItem: undefined, isLoading: false, query};
  }
  const isNextMinute =
    loadedPeriod?.selection === selection &&
    getEpochMs(startAt) - getEpochMs(loadedPeriod.startAt) <= MINUTE_MS;
  const unitsByItem = isNextMinute ? query.data : query.currentData;
  return {unitsByItem, isLoading: !unitsByItem, query};
}

/** Returns undefined while the count is unknown. An item without stock at the location has 0. */
export function getAvailableUnits(
  unitsByItem: AvailableUnitsByItem | undefined,
  itemId: string,
): number | undefined {
  return unitsByItem && (unitsByItem[itemId] ?? 0);
}
