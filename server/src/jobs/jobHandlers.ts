import {deliverMail, MAIL_JOB_TYPE} from '../mail/mailQueue';
import {
  REFUND_FAILURE_JOB_TYPE,
  retryRefundFailure,
} from '../modules/readers/notificationService';
import {ABORT_JOB_TYPE} from '../modules/readers/readerCancellation';
import {deliverAbort, settleTender} from '../modules/readers/readerJobs';
import {
  PAYMENT_JOB_TYPE,
  REFUND_JOB_TYPE,
} from '../modules/readers/readerQueue';
import type {JobHandler} from './jobRunner';

export const JOB_HANDLERS: Record<string, JobHandler> = {
  [MAIL_JOB_TYPE]: deliverMail,
  [PAYMENT_JOB_TYPE]: settleTender,
  [REFUND_JOB_TYPE]: settleTender,
  [ABORT_JOB_TYPE]: deliverAbort,
  [REFUND_FAILURE_JOB_TYPE]: retryRefundFailure,
};
