import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import {DeviceError} from '../DeviceError';
import type {PhotoPicker, PickedFile} from '../DeviceServices';
import {requestCameraPermission} from './permissions';

const MAX_DIMENSION_PX = 1600;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PX,
  maxHeight: MAX_DIMENSION_PX,
  quality: 0.8,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

async function capturePhoto(): Promise<ImagePickerResponse> {
  if (!(await requestCameraPermission())) {
    throw new DeviceError(
      'To take a photo, allow Camera for Dueback in this device’s settings.',
    );
  }
  return launchCamera(PHOTO_OPTIONS);
}

async function pickPhoto(
  source: 'camera' | 'library',
): Promise<PickedFile | null> {
  // The system photo picker needs no permission.
  const response =
    source === 'camera'
      ? await capturePhoto()
      : await launchImageLibrary(PHOTO_OPTIONS);
  if (response.didCancel) {
    return null;
  }
  if (response.errorCode === 'camera_unavailable') {
    throw new DeviceError(
      'The camera isn’t available. Choose a photo from the library instead.',
    );
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new DeviceError('That photo couldn’t be opened. Try another one.');
  }
  const name = asset.fileName ?? 'photo.jpg';
  return {
    name,
    uri: asset.uri,
    sizeBytes: asset.fileSize ?? null,
    formDataPart: {uri: asset.uri, name, type: asset.type ?? 'image/jpeg'},
  };
}

export const photoPicker: PhotoPicker = {pickPhoto};
