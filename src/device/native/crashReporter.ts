import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../DeviceServices';

/** Reports to Crashlytics, or to the device log in a build without a Firebase configuration. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return {recordError: error => console.error(error)};
  }
  // Also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {recordError: error => recordError(crashlytics, error)};
}
