import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const error = new Error('render failed');

beforeEach(() => jest.clearAllMocks());

it('records an error in Crashlytics when Firebase is configured', () => {
  jest.mocked(getApps).mockReturnValue([{name: '[DEFAULT]'}]);
  jest.mocked(getCrashlytics).mockReturnValue('crashlytics');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

it('removes the message of an uncaught error before Crashlytics sees it', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  jest.mocked(getApps).mockReturnValue([{name: '[DEFAULT]'}]);
  jest
    .mocked(getCrashlytics)
    .mockReturnValue({isCrashlyticsCollectionEnabled: true});
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('Maya Chen'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

it('does not initialize Crashlytics without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createCrashReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('logs an error without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValue([]);
  const logError = jest
    .spyOn(console, 'error')
    .mockImplementationOnce(() => {});

  createCrashReporter().recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});
