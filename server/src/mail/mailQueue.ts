import {createTransport} from 'nodemailer';

import type {BusinessContext} from '../context';
import {enqueueJob, type Job} from '../jobs/jobRepository';
import {decryptText, encryptText} from '../secrets';

export const MAIL_JOB_TYPE = 'send_mail';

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
