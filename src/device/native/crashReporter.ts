import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../DeviceServices';
import {redactError} from '../redactError';

/** Reports to Crashlytics, or to the device log in a build without a Firebase configuration. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return {recordError: error => console.error(error)};
  }
  // Also installs a handler for uncaught errors, which would send their messages.
  const crashlytics = getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      handleUncaughtError(redactError(error), isFatal),
    );
  }
  return {recordError: error => recordError(crashlytics, error)};
}
