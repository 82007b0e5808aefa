import {deliverMail, MAIL_JOB_TYPE} from '../mail/mailQueue';
import type {JobHandler} from './jobRunner';

export const JOB_HANDLERS: Record<string, JobHandler> = {
  [MAIL_JOB_TYPE]: deliverMail,
};
