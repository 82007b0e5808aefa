import {renderAsync, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import {createApiStub} from '../../../test/apiStub';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));

// These require their native module on import, and startup must call none of them.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-bluetooth-classic', () => ({}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');

it('starts on the sign-in screen under the name that the native projects load', async () => {
  createApiStub();
  const getRootComponent = new Map(registerComponent.mock.calls).get('Dueback');
  const RootComponent = getRootComponent();

  await renderAsync(<RootComponent />);

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});
