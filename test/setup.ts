import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {NOW} from './fixtures';

setUpTests();
configure({asyncUtilTimeout: 5000});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({x: 0, y: 0, width: 400, height: 900});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({x: 0, y: 0, width: 100, height: 100}),
  };
});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

afterEach(() => {
  jest.clearAllTimers();
});
