import {Platform} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';

import {DeviceError} from '../DeviceError';
import type {Printer, PrinterDevice} from '../DeviceServices';
import {requestBluetoothPermission} from './permissions';

const IOS_ADAPTER_STARTUP_MS = 500;
const IDLE_TIMEOUT_MS = 5000;

const disconnectTimers = new Map<string, ReturnType<typeof setTimeout>>();

async function isBluetoothEnabled(): Promise<boolean> {
  const isEnabled = await BluetoothClassic.isBluetoothEnabled();
  if (isEnabled || Platform.OS !== 'ios') {
    return isEnabled;
  }
  // The first call creates the CBCentralManager, whose initial state is unknown.
  await new Promise<void>(resolve =>
    setTimeout(resolve, IOS_ADAPTER_STARTUP_MS),
  );
  return BluetoothClassic.isBluetoothEnabled();
}

async function requireBluetooth(): Promise<void> {
  if (!(await requestBluetoothPermission())) {
    const permissionLabel =
      Platform.OS === 'android' ? 'Nearby devices' : 'Bluetooth';
    throw new DeviceError(
      `To use a printer, allow ${permissionLabel} for Dueback in this device’s settings.`,
    );
  }
  if (!(await isBluetoothEnabled())) {
    throw new DeviceError('Turn on Bluetooth to use a printer.');
  }
}

/**
 * A printer accepts one connection, so it must be released for other tablets.
 * A write resolves once buffered, so an immediate disconnect would truncate it.
 */
function scheduleDisconnect(address: string): void {
  cancelDisconnect(address);
  const timer = setTimeout(() => {
    // Rejects when the connection is already closed.
    BluetoothClassic.disconnectFromDevice(address).catch(() => false);
  }, IDLE_TIMEOUT_MS);
  disconnectTimers.set(address, timer);
}

function cancelDisconnect(address: string): void {
  const timer = disconnectTimers.get(address);
  if (timer !== undefined) {
    clearTimeout(timer);
  }
}

async function listPairedDevices(): Promise<PrinterDevice[]> {
  await requireBluetooth();
  const devices = await BluetoothClassic.getBondedDevices();
  return devices.map(({address, name}) => ({address, name: name || address}));
}

async function printBytes(
  address: string,
  base64Content: string,
): Promise<void> {
  await requireBluetooth();
  cancelDisconnect(address);
  // `connectToDevice` reuses an open connection.
  const isWritten = await BluetoothClassic.connectToDevice(address)
    .then(() =>
      BluetoothClassic.writeToDevice(address, base64Content, 'base64'),
    )
    .catch(() => false);
  scheduleDisconnect(address);
  if (!isWritten) {
    throw new DeviceError(
      'Can’t reach the printer. Check that it is on and nearby, then try again.',
    );
  }
}

export const printer: Printer = {listPairedDevices, printBytes};
