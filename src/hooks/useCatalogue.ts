import type {Category, Item} from '@dueback/domain/api/catalogue';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';

import {combineQueryStatuses} from '../components/combineQueryStatuses';
import type {QueryStatus} from '../components/QueryState';
import {
  catalogueLoaded,
  selectCachedCatalogue,
} from '../features/catalogueSlice';
import {useListCategoriesQuery} from '../services/categoriesApi';
import {useListLocationItemsQuery} from '../services/itemsApi';
import {useOptionalActiveLocation} from './sessionHooks';
import {useAppDispatch, useAppSelector} from './storeHooks';

const REFRESH_INTERVAL_SECONDS = 300;

/** The Register stays mounted all day, while an Admin changes prices on another device. */
export const CATALOGUE_REFRESH_OPTIONS = {
  pollingInterval: REFRESH_INTERVAL_SECONDS * 1000,
  skipPollingIfUnfocused: true,
  refetchOnMountOrArgChange: REFRESH_INTERVAL_SECONDS,
};

const NO_CATEGORIES: Category[] = [];

export interface Catalogue {
  /** The active items. Undefined until they have been loaded on this device. */
  items: Item[] | undefined;
  categories: Category[];
  query: QueryStatus;
}

/** Returns the active location's catalogue, from the persisted copy until the server answers. */
export function useCatalogue(): Catalogue {
  const dispatch = useAppDispatch();
  const locationId = useOptionalActiveLocation()?.id;
  const itemsQuery = useListLocationItemsQuery(
    locationId ? {locationId} : skipToken,
    CATALOGUE_REFRESH_OPTIONS,
  );
  const categoriesQuery = useListCategoriesQuery(
    undefined,
    CATALOGUE_REFRESH_OPTIONS,
  );
  const cachedCatalogue = useAppSelector(state =>
    selectCachedCatalogue(state, locationId),
  );
  const items = itemsQuery.currentData;
  const categories = categoriesQuery.currentData;

  useEffect(() => {
    if (locationId && items && categories) {
      dispatch(catalogueLoaded({locationId, items, categories}));
    }
  }, [dispatch, locationId, items, categories]);

  return {
    items: items ?? cachedCatalogue?.items,
    categories: categories ?? cachedCatalogue?.categories ?? NO_CATEGORIES,
    query: combineQueryStatuses([itemsQuery, categoriesQuery]),
  };
}
