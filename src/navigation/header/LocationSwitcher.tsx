import type {Location} from '@dueback/domain/api/locations';
import {usePreventRemoveContext, useRoute} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {useDiscardConfirmation} from '../../components/form/useDiscardConfirmation';
import {Icon} from '../../components/Icon';
import {SelectSheet} from '../../components/SelectSheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useConfirm} from '../../context/ConfirmContext';
import {locationSelected} from '../../features/sessionSlice';
import {useSelectableLocations} from '../../hooks/sessionHooks';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {usePillStyles} from './usePillStyles';

export function LocationSwitcher({
  location,
}: {
  location: Location;
}): ReactElement {
  const styles = usePillStyles();
  const dispatch = useAppDispatch();
  const locations = useSelectableLocations();
  const {isPhone} = useResponsive();
  const [isOpen, setIsOpen] = useState(false);
  const {preventedRoutes} = usePreventRemoveContext();
  const confirm = useConfirm();
  const confirmDiscard = useDiscardConfirmation();
  const isCheckout = useRoute().name === 'Checkout';

  function confirmLocationSwitch(): Promise<boolean> {
    return isCheckout
      ? confirm({
          title: 'A card payment is in progress',
          message: `It carries on if you switch. Find it in Orders at ${location.name}.`,
          confirmLabel: 'Switch anyway',
          cancelLabel: 'Stay',
        })
      : confirmDiscard();
  }

  // A switch removes the open screen without the event that `useUnsavedChangesGuard` intercepts.
  async function switchLocation(locationId: string): Promise<void> {
    const isRemovalPrevented = Object.values(preventedRoutes).some(
      route => route.preventRemove,
    );
    if (
      locationId !== location.id &&
      (!isRemovalPrevented || (await confirmLocationSwitch()))
    ) {
      dispatch(locationSelected(locationId));
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Switch location, ${location.name}`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, styles.shrinkable]}>
        {!isPhone && <Icon name="location" size={18} color="onAccent" />}
        <Text numberOfLines={1} style={styles.text}>
          {location.name}
        </Text>
        <Icon name="chevron-down" size={16} color="onAccent" />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title="Switch location"
          options={locations.map(({id, name, address}) => ({
            value: id,
            label: name,
            description: address ?? undefined,
            icon: 'storefront-outline',
          }))}
          value={location.id}
          onSelect={switchLocation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
