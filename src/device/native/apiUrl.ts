import {Platform} from 'react-native';

const DEV_API_PORT = 3000;
/** The Android emulator's alias for the loopback interface of its host. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** Returns `configuredUrl` without a trailing slash. Only a debug build has a default. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!__DEV__) {
    throw new Error('API_URL must be set in a release build');
  }
  const host = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : 'localhost';
  return `http://${host}:${DEV_API_PORT}`;
}
