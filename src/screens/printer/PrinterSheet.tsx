import type {ReactElement} from 'react';

import {IconAvatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {Field} from '../../components/form/Field';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {SkeletonList} from '../../components/Skeleton';
import type {PrinterDevice} from '../../device/DeviceServices';
import {printerSelected, selectPrinter} from '../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {PaperWidthControl} from './PaperWidthControl';
import {usePairedDevices} from './usePairedDevices';

const PAIRING_HINT =
  'Pair the printer in this device’s Bluetooth settings first.';

function PairedDeviceList({
  onSelect,
}: {
  onSelect(device: PrinterDevice): void;
}): ReactElement {
  const printer = useAppSelector(selectPrinter);
  const {devices, errorMessage, reloadDevices} = usePairedDevices();
  const reloadAction = {label: 'Refresh', onPress: reloadDevices};
  if (errorMessage) {
    return (
      <EmptyState
        icon="bluetooth"
        tone="warning"
        title="Cannot look for printers"
        message={errorMessage}
        action={reloadAction}
      />
    );
  }
  if (!devices) {
    return <SkeletonList rowCount={2} />;
  }
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="print-outline"
        title="No paired printers"
        message={PAIRING_HINT}
        action={reloadAction}
      />
    );
  }
  return (
    <Field label="Paired devices">
      {devices.map(device => (
        <ListRow
          key={device.address}
          title={device.name}
          leading={<IconAvatar icon="print-outline" />}
          isSelected={device.address === printer?.address}
          hasChevron
          onPress={() => onSelect(device)}
        />
      ))}
      <Notice
        icon="bluetooth"
        message={`Not listed? ${PAIRING_HINT}`}
        action={reloadAction}
      />
    </Field>
  );
}

interface PrinterSheetProps {
  /** Called after the choice is saved as this device's printer. */
  onSelect?(device: PrinterDevice): void;
  onClose(): void;
}

export function PrinterSheet({
  onSelect,
  onClose,
}: PrinterSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  function selectDevice(device: PrinterDevice): void {
    dispatch(printerSelected(device));
    onClose();
    onSelect?.(device);
  }

  return (
    <Sheet title="Choose a printer" onClose={onClose}>
      <Field label="Paper width">
        <PaperWidthControl />
      </Field>
      <PairedDeviceList onSelect={selectDevice} />
    </Sheet>
  );
}
