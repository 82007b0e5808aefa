import {DAY_MS} from '@dueback/domain/time/constants';
import {createTransport} from 'nodemailer';

import type {BusinessContext} from '../context';
import {enqueueJob, type Job} from '../jobs/jobRepository';
import {decryptText, encryptText} from '../secrets';

export const MAIL_JOB_TYPE = 'send_mail';
const MAX_DELIVERY_AGE_MS = 3 * DAY_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: {fileName: string; base64Content: string}[];
}

/** Sends `mail` after `transaction` commits. It may hold a sign-in code, so it is stored encrypted. */
export async function enqueueMail(
  transaction: BusinessContext,
  mail: Mail,
): Promise<void> {
  await enqueueJob(
    transaction,
    MAIL_JOB_TYPE,
    await encryptText(transaction.keys, JSON.stringify(mail)),
  );
}

export async function deliverMail(
  context: BusinessContext,
  job: Job,
): Promise<void> {
  if (
    context.getCurrentTime().getTime() - job.createdAt.getTime() >
    MAX_DELIVERY_AGE_MS
  ) {
    context.logger.error(
      {jobId: job.id, attemptCount: job.attemptCount},
      'Undeliverable mail discarded',
    );
    return;
  }
  const mail: Mail = JSON.parse(
    await decryptText(context.keys, String(job.payload)),
  );
  await createTransport(context.config.smtpUrl).sendMail({
    from: context.config.mailFrom,
    to: mail.to,
    subject: mail.subject,
    text: mail.text,
    attachments: mail.attachments?.map(({fileName, base64Content}) => ({
      filename: fileName,
      content: Buffer.from(base64Content, 'base64'),
    })),
  });
}
