import {Platform} from 'react-native';

import type {DeviceServices} from '../DeviceServices';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {resolveApiUrl} from './apiUrl';
import {createCrashReporter} from './crashReporter';
import {filePicker} from './filePicker';
import {IosDateTimePicker} from './IosDateTimePicker';
import {createNetworkMonitor} from './networkMonitor';
import {createNotifier} from './notifier';
import {photoPicker} from './photoPicker';
import {printer} from './printer';
import {scanner} from './scanner';
import {secureStore} from './secureStore';
import {sharing} from './sharing';
import {createStorage} from './storage';

export function createDeviceServices(
  configuredApiUrl: string | undefined,
): DeviceServices {
  return {
    // First, so that it reports a failure in the remaining initializers.
    crashReporter: createCrashReporter(),
    apiUrl: resolveApiUrl(configuredApiUrl),
    secureStore,
    storage: createStorage(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    scanner,
    printer,
    photoPicker,
    filePicker,
    sharing,
  };
}
