import type {Location} from '@dueback/domain/api/locations';
import {type ReactElement, useState} from 'react';

import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {SelectSheet} from '../../../components/SelectSheet';
import {useResponsive} from '../../../hooks/useResponsive';

const ALL_LOCATIONS_OPTION = {value: '', label: 'All locations'};

/** Undefined selects all locations. */
export type SelectedLocation = Pick<Location, 'id' | 'name'> | undefined;

export function describeSelectedLocation(location: SelectedLocation): string {
  return location?.name ?? ALL_LOCATIONS_OPTION.label;
}

interface LocationFilterProps {
  locations: readonly Location[];
  value: SelectedLocation;
  onChange(value: SelectedLocation): void;
}

export function LocationFilter({
  locations,
  value,
  onChange,
}: LocationFilterProps): ReactElement {
  const {isPhone} = useResponsive();
  const [isOpen, setIsOpen] = useState(false);
  const Control = isPhone ? IconButton : Chip;
  return (
    <>
      <Control
        icon={value ? 'location' : 'location-outline'}
        label={describeSelectedLocation(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title="Report on"
          options={[
            ALL_LOCATIONS_OPTION,
            ...locations.map(({id, name, active}) => ({
              value: id,
              label: name,
              description: active ? undefined : 'Inactive',
            })),
          ]}
          value={value?.id ?? ALL_LOCATIONS_OPTION.value}
          onSelect={id =>
            onChange(locations.find(location => location.id === id))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
