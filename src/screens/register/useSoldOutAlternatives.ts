import type {Item} from '@dueback/domain/api/catalogue';
import {
  type ItemAlternatives,
  MAX_ALTERNATIVE_ITEM_COUNT,
} from '@dueback/domain/api/planning';
import {useCallback, useState} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useGetAlternativesQuery} from '../../services/planningApi';
import {getAvailableUnits} from './useAvailableUnits';
import type {RegisterData} from './useRegisterData';

interface ViewabilityChange {
  viewableItems: {index: number | null}[];
}

interface SoldOutAlternatives {
  getAlternatives(itemId: string): ItemAlternatives | undefined;
  onViewableItemsChanged(change: ViewabilityChange): void;
}

/** Looks up the sold-out tiles on screen in one request, once scrolling stops. */
export function useSoldOutAlternatives(
  {location, rentalPeriod, availability}: RegisterData,
  items: readonly Item[] | undefined,
): SoldOutAlternatives {
  // Indexes, because the list reports no change when a search puts other items at the same ones.
  const [viewableIndexes, setViewableIndexes] = useState<number[]>([]);
  const onViewableItemsChanged = useCallback(
    ({viewableItems}: ViewabilityChange) =>
      setViewableIndexes(viewableItems.flatMap(({index}) => index ?? [])),
    [],
  );
  const isSoldOut = (itemId: string): boolean =>
    getAvailableUnits(availability.unitsByItem, itemId) === 0;
  const itemIds = useDebouncedValue(viewableIndexes)
    .flatMap(index => items?.[index]?.id ?? [])
    .filter(isSoldOut)
    .slice(0, MAX_ALTERNATIVE_ITEM_COUNT);
  const {data, isError} = useGetAlternativesQuery(
    {
      locationId: location.id,
      from: rentalPeriod.startAt,
      to: rentalPeriod.endAt,
      itemIds,
    },
    {skip: itemIds.length === 0},
  );
  return {
    getAlternatives: itemId =>
      isSoldOut(itemId) && !isError ? data?.[itemId] : undefined,
    onViewableItemsChanged,
  };
}
