import {fireEvent, render, screen} from '@testing-library/react-native';
import {request} from 'react-native-permissions';

import {scanner} from './scanner';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-camera-kit', () => ({
  Camera: 'Camera',
  CameraType: {Back: 'back'},
}));

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)(
  'resolves the permission status %s to %s',
  async (status, expected) => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await scanner.requestPermission()).toBe(expected);
  },
);

it('reports the text of a barcode', () => {
  const onScan = jest.fn();
  render(<scanner.CameraView onScan={onScan} />);

  fireEvent(screen.getByLabelText('Barcode camera'), 'readCode', {
    nativeEvent: {codeStringValue: 'BIKE-M'},
  });

  expect(onScan).toHaveBeenCalledWith('BIKE-M');
});
