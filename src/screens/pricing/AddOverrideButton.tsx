import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {SelectSheet} from '../../components/SelectSheet';
import {useSelectableLocations} from '../../hooks/sessionHooks';

interface AddOverrideButtonProps {
  overriddenLocationIds: readonly (string | null)[];
  onAdd(locationId: string): void;
}

/** Renders nothing for a single location, or once every location has an override. */
export function AddOverrideButton({
  overriddenLocationIds,
  onAdd,
}: AddOverrideButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const locations = useSelectableLocations();
  const options = locations
    .filter(({id}) => !overriddenLocationIds.includes(id))
    .map(({id, name}) => ({value: id, label: name}));
  if (locations.length === 1 || options.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Add location override"
        icon="add"
        variant="tinted"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title="Different rates at"
          options={options}
          onSelect={onAdd}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
