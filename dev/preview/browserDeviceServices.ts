import type {
  DeviceServices,
  KeyValueStorage,
  NetworkMonitor,
  Notifier,
  Printer,
} from '../../src/device/DeviceServices';
import {BrowserCameraView} from './BrowserCameraView';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {downloadFile, pickFile} from './browserFiles';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

function createNotifier(): Notifier {
  const pressListeners = new Set<(orderId: string) => void>();
  return {
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    async showNotification({orderId, title, body}) {
      const notification = new Notification(title, {body, tag: orderId});
      notification.onclick = () =>
        pressListeners.forEach(listener => listener(orderId));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

/** Downloads the ESC/POS bytes that a Bluetooth printer would receive. */
const printer: Printer = {
  listPairedDevices: async () => [
    {address: '00:00:5E:00:53:01', name: 'Preview printer'},
  ],
  printBytes: (_address, base64Content) =>
    downloadFile({
      fileName: 'receipt.escpos',
      mimeType: 'application/octet-stream',
      base64Content,
    }),
};

export const browserDeviceServices: DeviceServices = {
  apiUrl: `${location.origin}/api`,
  secureStore: createStorage('secure:'),
  storage: createStorage('storage:'),
  networkMonitor,
  crashReporter: {recordError: error => console.error(error)},
  notifier: createNotifier(),
  DateTimePicker: BrowserDateTimePicker,
  scanner: {requestPermission: async () => true, CameraView: BrowserCameraView},
  printer,
  photoPicker: {pickPhoto: () => pickFile('image/*')},
  filePicker: {pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx')},
  sharing: {
    shareFile: downloadFile,
    shareText: text => navigator.clipboard.writeText(text),
  },
};
