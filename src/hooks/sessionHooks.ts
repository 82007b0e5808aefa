import {isAdmin} from '@dueback/domain/access/permissions';
import type {Business} from '@dueback/domain/api/businesses';
import type {Location} from '@dueback/domain/api/locations';
import type {User} from '@dueback/domain/api/users';

import {
  selectActiveLocation,
  selectBusiness,
  selectLocations,
  selectSelectableLocations,
  selectUser,
} from '../features/sessionSlice';
import type {RootState} from '../store';
import {useAppSelector} from './storeHooks';

/** Keeps the last value once it becomes null, because a component can render again before a sign-out unmounts it. */
function useRequiredSelector<Value>(
  selector: (state: RootState) => Value | null,
  valueName: string,
): Value {
  const value = useAppSelector(
    selector,
    (previous, next) => next === null || next === previous,
  );
  if (value === null) {
    throw new Error(`${valueName} must be set before this component mounts`);
  }
  return value;
}

export function useCurrentUser(): User {
  return useRequiredSelector(selectUser, 'session.profile');
}

export function useIsAdmin(): boolean {
  return isAdmin(useCurrentUser());
}

export function useBusiness(): Business {
  return useRequiredSelector(selectBusiness, 'session.profile');
}

export function useActiveLocation(): Location {
  return useRequiredSelector(selectActiveLocation, 'session.activeLocationId');
}

/** For Setup, Manage and Settings, which an Admin reaches before the first location exists. */
export function useOptionalActiveLocation(): Location | null {
  return useAppSelector(selectActiveLocation);
}

/** Returns the active locations at which the user may work. */
export function useSelectableLocations(): Location[] {
  return useAppSelector(selectSelectableLocations);
}

/** Returns undefined for a location to which the user has no access. */
export function useLocationById(locationId: string): Location | undefined {
  return useAppSelector(selectLocations)?.find(({id}) => id === locationId);
}
