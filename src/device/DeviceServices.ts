import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

/** Persistent string storage, in the shape that redux-persist expects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Storage in the device keystore. Tokens are stored nowhere else. */
export type SecureStore = KeyValueStorage;

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** `error` must contain no customer data. */
  recordError(error: Error): void;
}

export interface OrderNotification {
  orderId: string;
  title: string;
  body: string;
}

export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces any earlier notification with the same `orderId`. */
  showNotification(notification: OrderNotification): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (orderId: string) => void): Unsubscribe;
}

/** The picker is open while it is mounted. Values are wall-clock times, `YYYY-MM-DDTHH:mm`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface CameraViewProps {
  onScan(code: string): void;
}

export interface Scanner {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent and reports each barcode that it reads. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface PrinterDevice {
  address: string;
  name: string;
}

export interface Printer {
  listPairedDevices(): Promise<PrinterDevice[]>;
  printBytes(address: string, base64Content: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Displayable by `<Image>` when the file is a photo. */
  uri: string;
  sizeBytes: number | null;
  /** The value that this platform's `FormData.append` uploads as the file. */
  formDataPart: unknown;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null>;
}

export interface FilePicker {
  /** Picks a CSV, text or .xlsx file. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64Content: string;
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

/**
 * Everything that differs between a device, the preview and a test. A service
 * rejects with `DeviceError` when the user can fix the cause.
 */
export interface DeviceServices {
  apiUrl: string;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  notifier: Notifier;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  scanner: Scanner;
  printer: Printer;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  sharing: Sharing;
}
