import {TextInput} from 'react-native';

import type {
  CameraViewProps,
  DateTimePickerProps,
  DeviceServices,
  PickedFile,
  PrinterDevice,
} from '../src/device/DeviceServices';

export function createFakeStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    async setItem(key: string, value: string) {
      entries.set(key, value);
    },
    async removeItem(key: string) {
      entries.delete(key);
    },
  };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createFakeNetworkMonitor() {
  const emitter = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isCurrentlyConnected);
      return emitter.subscribe(listener);
    },
    setConnected(isConnected: boolean) {
      isCurrentlyConnected = isConnected;
      emitter.emit(isConnected);
    },
  };
}

/** Changing the text confirms it as the picked wall-clock time. */
function FakeDateTimePicker({value, onConfirm, onCancel}: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Date picker"
      value={value}
      onChangeText={onConfirm}
      onBlur={onCancel}
    />
  );
}

/** Changing the text reports it as a scanned code. */
function FakeCameraView({onScan}: CameraViewProps) {
  return <TextInput aria-label="Barcode" onChangeText={onScan} />;
}

export function createFakeDeviceServices() {
  const notificationPresses = createEmitter<string>();
  return {
    apiUrl: 'https://api.example.com',
    secureStore: createFakeStorage(),
    storage: createFakeStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    crashReporter: {recordError: jest.fn()},
    notifier: {
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => {}),
      subscribeToPresses: notificationPresses.subscribe,
      pressNotification: notificationPresses.emit,
    },
    DateTimePicker: FakeDateTimePicker,
    scanner: {
      requestPermission: jest.fn(async () => true),
      CameraView: FakeCameraView,
    },
    printer: {
      listPairedDevices: jest.fn(async (): Promise<PrinterDevice[]> => []),
      printBytes: jest.fn(async () => {}),
    },
    photoPicker: {
      pickPhoto: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    filePicker: {
      pickSpreadsheet: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
  } satisfies DeviceServices & {notifier: {pressNotification: unknown}};
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
