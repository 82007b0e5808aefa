import {Platform} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';
import {request} from 'react-native-permissions';

import {printer} from './printer';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-bluetooth-classic', () => ({
  isBluetoothEnabled: jest.fn(),
  getBondedDevices: jest.fn(),
  connectToDevice: jest.fn(),
  writeToDevice: jest.fn(),
  disconnectFromDevice: jest.fn(),
}));

const ADDRESS = '00:11:22:33:44:55';
const bluetooth = jest.mocked(BluetoothClassic);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest.mocked(request).mockResolvedValue('granted');
  bluetooth.isBluetoothEnabled.mockResolvedValue(true);
  bluetooth.getBondedDevices.mockResolvedValue([
    {address: ADDRESS, name: 'TM-m30', bonded: true},
  ]);
  bluetooth.connectToDevice.mockResolvedValue({});
  bluetooth.writeToDevice.mockResolvedValue(true);
  bluetooth.disconnectFromDevice.mockResolvedValue(true);
});

it('lists paired devices', async () => {
  expect(await printer.listPairedDevices()).toEqual([
    {address: ADDRESS, name: 'TM-m30'},
  ]);
});

it.each(['denied', 'blocked'] as const)(
  'names the setting when permission is %s',
  async status => {
    jest.mocked(request).mockResolvedValue(status);

    await expect(printer.listPairedDevices()).rejects.toMatchObject({
      name: 'DeviceError',
      message:
        'To use a printer, allow Nearby devices for Dueback in this device’s settings.',
    });
  },
);

it('requests no permission before Android 12', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

  await printer.listPairedDevices();

  expect(request).not.toHaveBeenCalled();
});

it('rejects while Bluetooth is disabled', async () => {
  bluetooth.isBluetoothEnabled.mockResolvedValue(false);

  await expect(printer.printBytes(ADDRESS, 'G0A=')).rejects.toThrow(
    'Turn on Bluetooth to use a printer.',
  );
});

it('waits for the Bluetooth adapter to initialize on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  bluetooth.isBluetoothEnabled.mockResolvedValueOnce(false);

  const devices = printer.listPairedDevices();
  await jest.advanceTimersByTimeAsync(500);

  expect(await devices).toHaveLength(1);
});

it('writes the content as base64-encoded bytes', async () => {
  await printer.printBytes(ADDRESS, 'G0A=');

  expect(bluetooth.writeToDevice).toHaveBeenCalledWith(
    ADDRESS,
    'G0A=',
    'base64',
  );
});

it.each(['connectToDevice', 'writeToDevice'])(
  'reports an unreachable printer when %s fails',
  async method => {
    bluetooth[method].mockRejectedValue(new Error('socket closed'));

    await expect(printer.printBytes(ADDRESS, 'G0A=')).rejects.toThrow(
      'Can’t reach the printer.',
    );
  },
);

it('disconnects after the idle timeout', async () => {
  await printer.printBytes(ADDRESS, 'G0A=');

  jest.advanceTimersByTime(5000);

  expect(bluetooth.disconnectFromDevice.mock.calls).toEqual([[ADDRESS]]);
});

it('restarts the idle timeout with each receipt', async () => {
  await printer.printBytes(ADDRESS, 'G0A=');
  jest.advanceTimersByTime(4000);

  await printer.printBytes(ADDRESS, 'G0A=');
  jest.advanceTimersByTime(4000);

  expect(bluetooth.disconnectFromDevice).not.toHaveBeenCalled();
});
