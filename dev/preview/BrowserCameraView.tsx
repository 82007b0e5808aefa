import type {ReactElement} from 'react';

import type {CameraViewProps} from '../../src/device/DeviceServices';

/** Reports a typed code as a scanned barcode. */
export function BrowserCameraView({onScan}: CameraViewProps): ReactElement {
  return (
    <form
      className="device-form"
      action={formData => onScan(String(formData.get('code')))}>
      <label>
        Barcode
        <input name="code" autoComplete="off" autoFocus required />
      </label>
      <button type="submit">Simulate scan</button>
    </form>
  );
}
