import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

/** Android 12. Earlier versions grant Bluetooth access at installation. */
const BLUETOOTH_CONNECT_API_LEVEL = 31;

export async function requestCameraPermission(): Promise<boolean> {
  const status = await request(
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.CAMERA
      : PERMISSIONS.IOS.CAMERA,
  );
  return status === RESULTS.GRANTED;
}

export async function requestBluetoothPermission(): Promise<boolean> {
  if (
    Platform.OS === 'android' &&
    Platform.Version < BLUETOOTH_CONNECT_API_LEVEL
  ) {
    return true;
  }
  const status = await request(
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.BLUETOOTH_CONNECT
      : PERMISSIONS.IOS.BLUETOOTH,
  );
  return status === RESULTS.GRANTED;
}
