import type {Item} from '@dueback/domain/api/catalogue';
import type {Location} from '@dueback/domain/api/locations';
import {
  calculateRentalDuration,
  type RentalDuration,
  type RentalPeriod,
} from '@dueback/domain/time/rentalPeriod';
import {useMemo} from 'react';

import type {PeriodSelection} from '../../features/cart';
import {selectCart} from '../../features/cartSlice';
import {useActiveLocation} from '../../hooks/sessionHooks';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  type Catalogue,
  CATALOGUE_REFRESH_OPTIONS,
  useCatalogue,
} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useNow';
import {useListCartDiscountsQuery} from '../../services/cartApi';
import {resolveRentalPeriod} from './periodSelection';
import {type Availability, useAvailableUnits} from './useAvailableUnits';

export interface RegisterData {
  location: Location;
  now: Date;
  catalogue: Catalogue;
  /** Undefined until the catalogue has loaded. */
  itemsById: ReadonlyMap<string, Item> | undefined;
  periodSelection: PeriodSelection;
  rentalPeriod: RentalPeriod;
  duration: RentalDuration;
  availability: Availability;
}

/** Returns what prices and counts depend on. It ignores the cart's lines, so adding one does not re-render the caller. */
export function useRegisterData(): RegisterData {
  const location = useActiveLocation();
  const now = useNow();
  const catalogue = useCatalogue();
  useListCartDiscountsQuery(undefined, CATALOGUE_REFRESH_OPTIONS);
  const periodSelection = useAppSelector(
    state => selectCart(state, location.id).periodSelection,
  );
  const rentalPeriod = resolveRentalPeriod(
    periodSelection,
    now,
    location.timezone,
  );
  const duration = calculateRentalDuration(
    rentalPeriod.startAt,
    rentalPeriod.endAt,
    location.timezone,
  );
  const availability = useAvailableUnits(periodSelection, rentalPeriod);
  const {items} = catalogue;
  const itemsById = useMemo(
    () => items && new Map(items.map(item => [item.id, item])),
    [items],
  );
  return {
    location,
    now,
    catalogue,
    itemsById,
    periodSelection,
    rentalPeriod,
    duration,
    availability,
  };
}
