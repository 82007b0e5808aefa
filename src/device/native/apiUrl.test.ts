import {Platform} from 'react-native';

import {resolveApiUrl} from './apiUrl';

afterEach(() => jest.restoreAllMocks());

it('removes a trailing slash from the configured URL', () => {
  expect(resolveApiUrl('https://pos.example.com/')).toBe(
    'https://pos.example.com',
  );
});

it.each([
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://localhost:3000'],
] as const)(
  'defaults to the host computer in a debug build on %s',
  (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(resolveApiUrl(undefined)).toBe(expectedUrl);
  },
);

it('has no default in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(() => resolveApiUrl(undefined)).toThrow(
    'API_URL must be set in a release build',
  );
});
