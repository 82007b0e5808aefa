import type {CrashReporter} from '../device/DeviceServices';
import {hasErrorCode} from './requestError';

/** Records a programming error. Its message may quote customer data, so only its name and stack frames are sent. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (!(error instanceof Error) || !hasErrorCode(error, 'unexpected')) {
    return;
  }
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  crashReporter.recordError(redactedError);
}
