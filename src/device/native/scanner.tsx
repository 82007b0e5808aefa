import {type ReactElement, Suspense} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';

import type {CameraViewProps, Scanner} from '../DeviceServices';
import {requestCameraPermission} from './permissions';

/** The minimum interval between reports; the camera decodes a visible barcode in every frame. */
const SCAN_INTERVAL_MS = 1500;

function CameraView({onScan}: CameraViewProps): ReactElement {
  // `Camera` is a lazy component.
  return (
    <Suspense>
      <Camera
        accessibilityLabel="Barcode camera"
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanBarcode
        scanThrottleDelay={SCAN_INTERVAL_MS}
        onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      />
    </Suspense>
  );
}

export const scanner: Scanner = {
  requestPermission: requestCameraPermission,
  CameraView,
};
