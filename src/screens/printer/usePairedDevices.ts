import {useCallback, useEffect, useState} from 'react';

import {useDeviceServices} from '../../context/DeviceServicesContext';
import type {PrinterDevice} from '../../device/DeviceServices';
import {reportUnexpectedError} from '../../services/reportUnexpectedError';
import {getErrorMessage} from '../../services/requestError';

/** Both fields are undefined while the list is loading. */
interface PairedDevicesResult {
  devices?: PrinterDevice[];
  errorMessage?: string;
}

export function usePairedDevices(): PairedDevicesResult & {
  reloadDevices(): void;
} {
  const {printer, crashReporter} = useDeviceServices();
  const [result, setResult] = useState<PairedDevicesResult>({});
  const reloadDevices = useCallback(() => {
    setResult({});
    printer.listPairedDevices().then(
      devices => setResult({devices}),
      error => {
        reportUnexpectedError(crashReporter, error);
        setResult({errorMessage: getErrorMessage(error)});
      },
    );
  }, [printer, crashReporter]);
  useEffect(reloadDevices, [reloadDevices]);
  return {...result, reloadDevices};
}
