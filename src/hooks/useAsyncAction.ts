import {useRef, useState} from 'react';

import {useDeviceServices} from '../context/DeviceServicesContext';
import {useToast} from '../context/ToastContext';
import {reportUnexpectedError} from '../services/reportUnexpectedError';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects, and does nothing while an earlier call is running. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps the handler of a control. A failure goes to `onError`, which defaults to a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const {crashReporter} = useDeviceServices();
  const toast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      (onError ?? toast.showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
