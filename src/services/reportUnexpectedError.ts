import type {CrashReporter} from '../device/DeviceServices';
import {redactError} from '../device/redactError';
import {hasErrorCode} from './requestError';

/** Records a programming error. Refusals and connection errors are ignored. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (!(error instanceof Error) || !hasErrorCode(error, 'unexpected')) {
    return;
  }
  crashReporter.recordError(redactError(error));
}
