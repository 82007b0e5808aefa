import {HARBOR_LOCATION, LAKESIDE_LOCATION} from '../../test/fixtures';
import {createSignedInStore} from '../../test/testStore';
import {
  locationSelected,
  locationsLoaded,
  selectActiveLocationId,
} from './sessionSlice';

it('activates the first location once it exists', () => {
  const {store} = createSignedInStore({locations: []});

  store.dispatch(locationsLoaded([HARBOR_LOCATION]));

  expect(selectActiveLocationId(store.getState())).toBe('location-1');
});

it('leaves a location that is deactivated', () => {
  const {store} = createSignedInStore();

  store.dispatch(
    locationsLoaded([{...HARBOR_LOCATION, active: false}, LAKESIDE_LOCATION]),
  );

  expect(selectActiveLocationId(store.getState())).toBe('location-2');
});

it('ignores a location at which the user may not work', () => {
  const {store} = createSignedInStore();

  store.dispatch(locationSelected('location-3'));

  expect(selectActiveLocationId(store.getState())).toBe('location-1');
});

it('stays at a deactivated location that has open orders', () => {
  const {store} = createSignedInStore();

  store.dispatch(
    locationsLoaded([
      {...HARBOR_LOCATION, active: false, hasOpenOrders: true},
      LAKESIDE_LOCATION,
    ]),
  );

  expect(selectActiveLocationId(store.getState())).toBe('location-1');
});
