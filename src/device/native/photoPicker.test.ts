import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {photoPicker} from './photoPicker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});
});

it('returns the photo as an uploadable file', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {
        uri: 'file:///cache/1.png',
        fileName: 'kayak.png',
        fileSize: 2048,
        type: 'image/png',
      },
    ],
  });

  expect(await photoPicker.pickPhoto('library')).toEqual({
    name: 'kayak.png',
    uri: 'file:///cache/1.png',
    sizeBytes: 2048,
    formDataPart: {
      uri: 'file:///cache/1.png',
      name: 'kayak.png',
      type: 'image/png',
    },
  });
});

it.each(['camera', 'library'] as const)(
  'returns null when the %s is cancelled',
  async source => {
    expect(await photoPicker.pickPhoto(source)).toBeNull();
  },
);

it.each(['denied', 'blocked'] as const)(
  'names the setting when camera permission is %s',
  async status => {
    jest.mocked(request).mockResolvedValue(status);

    await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({
      name: 'DeviceError',
      message:
        'To take a photo, allow Camera for Dueback in this device’s settings.',
    });
  },
);

it('suggests the library when the camera is unavailable', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow(
    'Choose a photo from the library instead.',
  );
});

it('reports an unreadable photo', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'others'});

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow(
    'That photo couldn’t be opened.',
  );
});
