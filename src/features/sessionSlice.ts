import {isAdmin} from '@dueback/domain/access/permissions';
import type {Profile} from '@dueback/domain/api/auth';
import {
  isLocationSelectable,
  type ListedLocation,
} from '@dueback/domain/api/locations';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export interface SessionState {
  profile: Profile | null;
  /** Null until loaded. An Admin's list includes inactive locations. */
  locations: ListedLocation[] | null;
  activeLocationId: string | null;
  /** Why the server ended the previous session, for the sign-in screen. */
  signOutMessage: string | null;
}

const initialState: SessionState = {
  profile: null,
  locations: null,
  activeLocationId: null,
  signOutMessage: null,
};

function filterSelectableLocations(
  locations: ListedLocation[] | null,
): ListedLocation[] {
  return locations?.filter(isLocationSelectable) ?? [];
}

/** Keeps `preferredId` while it is selectable, and otherwise falls back to a sole location. */
function resolveActiveLocationId(
  locations: ListedLocation[] | null,
  preferredId: string | null,
): string | null {
  const selectableIds = filterSelectableLocations(locations).map(({id}) => id);
  if (preferredId !== null && selectableIds.includes(preferredId)) {
    return preferredId;
  }
  return selectableIds.length === 1 ? (selectableIds[0] ?? null) : null;
}

/** True for an Admin who has no location to pick, and so proceeds to Setup. */
function isAwaitingFirstLocation({profile, locations}: SessionState): boolean {
  return (
    profile !== null &&
    isAdmin(profile.user) &&
    locations !== null &&
    filterSelectableLocations(locations).length === 0
  );
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Profile>) {
      state.profile = payload;
      state.signOutMessage = null;
    },
    signedOut: (
      _state,
      {payload}: PayloadAction<{message: string | null}>,
    ) => ({
      ...initialState,
      signOutMessage: payload.message,
    }),
    profileLoaded(state, {payload}: PayloadAction<Profile>) {
      if (state.profile?.user.id === payload.user.id) {
        state.profile = payload;
      }
    },
    locationsLoaded(state, {payload}: PayloadAction<ListedLocation[]>) {
      if (state.profile) {
        state.locations = payload;
        state.activeLocationId = resolveActiveLocationId(
          payload,
          state.activeLocationId,
        );
      }
    },
    locationSelected(state, {payload}: PayloadAction<string>) {
      state.activeLocationId =
        resolveActiveLocationId(state.locations, payload) ??
        state.activeLocationId;
    },
  },
  selectors: {
    selectIsSignedIn: state => state.profile !== null,
    selectUser: state => state.profile?.user ?? null,
    selectBusiness: state => state.profile?.business ?? null,
    selectLocations: state => state.locations,
    selectSelectableLocations: createSelector(
      [(state: SessionState) => state.locations],
      filterSelectableLocations,
    ),
    selectActiveLocation: state =>
      state.locations?.find(({id}) => id === state.activeLocationId) ?? null,
    selectActiveLocationId: state => state.activeLocationId,
    selectIsLocationPickerRequired: state =>
      state.activeLocationId === null && !isAwaitingFirstLocation(state),
    selectSignOutMessage: state => state.signOutMessage,
  },
});

export const {
  signedIn,
  signedOut,
  profileLoaded,
  locationsLoaded,
  locationSelected,
} = sessionSlice.actions;

export const {
  selectIsSignedIn,
  selectUser,
  selectBusiness,
  selectLocations,
  selectSelectableLocations,
  selectActiveLocation,
  selectActiveLocationId,
  selectIsLocationPickerRequired,
  selectSignOutMessage,
} = sessionSlice.selectors;
