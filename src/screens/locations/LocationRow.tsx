import type {Location} from '@dueback/domain/api/locations';
import type {ReactElement} from 'react';

import {IconAvatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {formatTimezone} from './timezoneOptions';

function describeTax({taxRatePct, pricesIncludeTax}: Location): string {
  if (taxRatePct === 0) {
    return 'No tax';
  }
  return `Tax ${taxRatePct}%${pricesIncludeTax ? ' included' : ''}`;
}

export function LocationRow({
  location,
  onPress,
}: {
  location: Location;
  onPress(): void;
}): ReactElement {
  return (
    <ListRow
      title={location.name}
      subtitle={location.address?.replace(/\n+/g, ', ')}
      leading={
        <IconAvatar
          icon="storefront-outline"
          tone={location.active ? 'accent' : 'neutral'}
          size={56}
        />
      }
      hasChevron
      onPress={onPress}>
      {!location.active && <Badge label="Inactive" tone="error" />}
      <Badge
        label={formatTimezone(location.timezone)}
        icon="time-outline"
        tone="neutral"
      />
      <Badge label={describeTax(location)} tone="neutral" />
      <Badge
        label={location.cashAllowed ? 'Takes cash' : 'No cash'}
        tone="neutral"
      />
      {location.readerId ? (
        <Badge label="Reader paired" tone="success" />
      ) : (
        <Badge label="No reader" tone="warning" />
      )}
    </ListRow>
  );
}
