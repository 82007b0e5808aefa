import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';

import type {DeviceServices, KeyValueStorage} from './device/DeviceServices';
import {cartSlice} from './features/cartSlice';
import {catalogueSlice} from './features/catalogueSlice';
import {connectivitySlice} from './features/connectivitySlice';
import {drawerBadgesSlice} from './features/drawerBadgesSlice';
import {orderCacheSlice} from './features/orderCacheSlice';
import {preferencesSlice} from './features/preferencesSlice';
import {sessionSlice, signedOut} from './features/sessionSlice';
import {api} from './services/api';
import {
  createStoreServices,
  type StoreServices,
} from './services/storeServices';
import {orderSyncSlice} from './sync/orderSyncSlice';

const PERSISTED_STATE_VERSION = 1;

function resetOnSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);
}

const reducers = {
  api: api.reducer,
  cart: resetOnSignOut(cartSlice.reducer),
  catalogue: resetOnSignOut(catalogueSlice.reducer),
  connectivity: connectivitySlice.reducer,
  drawerBadges: resetOnSignOut(drawerBadgesSlice.reducer),
  orderCache: resetOnSignOut(orderCacheSlice.reducer),
  orderSync: resetOnSignOut(orderSyncSlice.reducer),
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

type Reducers = typeof reducers;

/** Each must be an object of bounded size. */
const PERSISTED_SLICE_NAMES: (keyof Reducers)[] = [
  'cart',
  'catalogue',
  'orderCache',
  'orderSync',
  'preferences',
  'session',
];

export type RootState = {[Name in keyof Reducers]: ReturnType<Reducers[Name]>};
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppStore = {dispatch: AppDispatch} & Store<RootState>;

/** Gives each slice its own storage key, so that a change to one does not rewrite the others. */
function addPersistence(storage: KeyValueStorage): Reducers {
  const persistedReducers = PERSISTED_SLICE_NAMES.map(key => [
    key,
    persistReducer(
      // With the default timeout, a slow read would be replaced by the initial state.
      {key, storage, version: PERSISTED_STATE_VERSION, timeout: 0},
      reducers[key] as Reducer,
    ),
  ]);
  return {...reducers, ...Object.fromEntries(persistedReducers)};
}

export function createStore(deviceServices: DeviceServices): AppStore {
  const services = createStoreServices(deviceServices, action =>
    store.dispatch(action),
  );
  const store: AppStore = configureStore({
    reducer: addPersistence(deviceServices.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks traverse the whole cached catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
