import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function ClosedLocationState({name}: {name: string}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      tone="warning"
      title={`${name} is closed`}
      message="It takes no new orders. You can still finish its open ones, or switch location at the top."
      action={{
        label: 'Show orders',
        onPress: () => navigation.showDrawerScreen('Orders'),
      }}
    />
  );
}
