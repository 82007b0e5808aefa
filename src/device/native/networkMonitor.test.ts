import NetInfo from '@react-native-community/netinfo';

import {createNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [
    'Wi-Fi without internet',
    true,
    {type: 'wifi', isConnected: true, isInternetReachable: false},
  ],
  ['an unknown link type', true, {type: 'unknown', isConnected: false}],
  ['no link', false, {type: 'none', isConnected: false}],
])('reports %s as isConnected %s', (_name, expected, state) => {
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementation(handler => handler(state));
  const listener = jest.fn();

  createNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('disables the third-party reachability check', () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
