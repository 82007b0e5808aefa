import type {Category, Item} from '@dueback/domain/api/catalogue';
import type {Discount} from '@dueback/domain/api/promotions';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';

import {cartApi} from '../services/cartApi';

/** Keeps the persisted value below the 2 MB that Android reads from one storage row. */
const MAX_CACHED_ITEM_COUNT = 2500;

interface LocationCatalogue {
  locationId: string;
  items: Item[];
  categories: Category[];
}

interface CatalogueState {
  /** Most recently loaded first. */
  catalogues: LocationCatalogue[];
  discounts: Discount[];
}

const initialState: CatalogueState = {catalogues: [], discounts: []};

/** Truncates `latest` to the limit, and keeps as many of `others` as fit beside it. */
function limitCatalogues(
  latest: LocationCatalogue,
  others: LocationCatalogue[],
): LocationCatalogue[] {
  if (latest.items.length > MAX_CACHED_ITEM_COUNT) {
    return [{...latest, items: latest.items.slice(0, MAX_CACHED_ITEM_COUNT)}];
  }
  let itemCount = 0;
  return [latest, ...others].filter(({items}) => {
    itemCount += items.length;
    return itemCount <= MAX_CACHED_ITEM_COUNT;
  });
}

/** The copy of the catalogue that the app shows until the server answers. */
export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoaded(state, {payload}: PayloadAction<LocationCatalogue>) {
      const {catalogues} = original(state) ?? initialState;
      const [latest] = catalogues;
      if (
        latest?.items !== payload.items ||
        latest.categories !== payload.categories
      ) {
        state.catalogues = limitCatalogues(
          payload,
          catalogues.filter(
            ({locationId}) => locationId !== payload.locationId,
          ),
        );
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      cartApi.endpoints.listCartDiscounts.matchFulfilled,
      (state, {payload}) => {
        // Discounts reload after every sale, and any change rewrites the whole persisted catalogue.
        if (JSON.stringify(payload.data) !== JSON.stringify(state.discounts)) {
          state.discounts = payload.data;
        }
      },
    ),
  selectors: {
    selectCachedDiscounts: state => state.discounts,
    selectCachedCatalogue: (state, locationId: string | undefined) =>
      state.catalogues.find(catalogue => catalogue.locationId === locationId),
  },
});

export const {catalogueLoaded} = catalogueSlice.actions;
export const {selectCachedCatalogue, selectCachedDiscounts} =
  catalogueSlice.selectors;
