import type {ReactElement} from 'react';

import {IconAvatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryState} from '../../components/QueryState';
import {SkeletonList} from '../../components/Skeleton';
import {Column} from '../../components/Stack';
import {locationSelected, selectLocations} from '../../features/sessionSlice';
import {
  useBusiness,
  useCurrentUser,
  useSelectableLocations,
} from '../../hooks/sessionHooks';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useSignOut} from '../../hooks/useSignOut';
import {useListLocationsQuery} from '../../services/locationsApi';
import {AuthLayout} from './components/AuthLayout';

export function LocationPickerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const user = useCurrentUser();
  const business = useBusiness();
  const query = useListLocationsQuery();
  const selectableLocations = useSelectableLocations();
  const hasLoaded = useAppSelector(selectLocations) !== null;

  return (
    <AuthLayout
      title={
        selectableLocations.length > 0 ? 'Choose a location' : business.name
      }
      subtitle={`Signed in as ${user.displayName}`}>
      <QueryState
        query={{
          ...query,
          currentData: hasLoaded ? selectableLocations : undefined,
        }}
        skeleton={<SkeletonList rowCount={2} />}>
        {locations =>
          locations.length === 0 ? (
            <EmptyState
              icon="storefront-outline"
              title="You have no location yet"
              message="Ask an Admin to add you to a location, then check again."
              action={{
                label: 'Check again',
                isLoading: query.isFetching,
                onPress: query.refetch,
              }}
            />
          ) : (
            <Column>
              {locations.map(location => (
                <ListRow
                  key={location.id}
                  title={location.name}
                  subtitle={location.address}
                  leading={<IconAvatar icon="storefront-outline" />}
                  hasChevron
                  onPress={() => dispatch(locationSelected(location.id))}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
      <Button
        label="Sign out"
        variant="text"
        icon="log-out-outline"
        onPress={signOut}
      />
    </AuthLayout>
  );
}
