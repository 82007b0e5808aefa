import {useState} from 'react';

import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useToast} from '../../context/ToastContext';
import type {PrinterDevice} from '../../device/DeviceServices';
import {selectPaperWidthMm} from '../../features/preferencesSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useDownloadBase64Mutation} from '../../services/downloadsApi';
import {getErrorMessage} from '../../services/requestError';

interface PrintAction extends AsyncAction<[PrinterDevice]> {
  /** The failure of the last attempt. */
  errorMessage: string | null;
}

export function usePrintReceipt(orderId: string): PrintAction {
  const {printer} = useDeviceServices();
  const toast = useToast();
  const paperWidthMm = useAppSelector(selectPaperWidthMm);
  const [downloadBase64] = useDownloadBase64Mutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const action = useAsyncAction(
    async (device: PrinterDevice) => {
      setErrorMessage(null);
      const base64Content = await downloadBase64({
        url: `/orders/${orderId}/receipt/escpos`,
        params: {paperWidthMm},
      }).unwrap();
      await printer.printBytes(device.address, base64Content);
      toast.showSuccess(`Receipt sent to ${device.name}`);
    },
    error => setErrorMessage(getErrorMessage(error)),
  );
  return {...action, errorMessage};
}
