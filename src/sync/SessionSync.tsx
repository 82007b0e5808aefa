import {MINUTE_MS} from '@dueback/domain/time/constants';
import {type ReactElement, useEffect} from 'react';

import {
  locationsLoaded,
  profileLoaded,
  selectActiveLocationId,
} from '../features/sessionSlice';
import {useAppDispatch, useAppSelector} from '../hooks/storeHooks';
import {useGetProfileQuery} from '../services/authApi';
import {useListLocationsQuery} from '../services/locationsApi';
import {OrderSync} from './OrderSync';

/** A counter tablet stays in the foreground all day, while an Admin changes roles and locations elsewhere. */
const POLLING_OPTIONS = {
  pollingInterval: MINUTE_MS,
  skipPollingIfUnfocused: true,
};

/** Copies the server's profile and locations into the persisted session. Mounted while signed in; renders nothing. */
export function SessionSync(): ReactElement | null {
  const dispatch = useAppDispatch();
  const locationId = useAppSelector(selectActiveLocationId);
  const {data: profile} = useGetProfileQuery(undefined, POLLING_OPTIONS);
  const {data: locations} = useListLocationsQuery(undefined, POLLING_OPTIONS);

  useEffect(() => {
    if (profile) {
      dispatch(profileLoaded(profile));
    }
  }, [dispatch, profile]);

  useEffect(() => {
    if (locations) {
      dispatch(locationsLoaded(locations));
    }
  }, [dispatch, locations]);

  return locationId ? <OrderSync locationId={locationId} /> : null;
}
