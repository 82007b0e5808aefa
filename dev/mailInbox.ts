import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  attachments: {fileName: string; content: Buffer}[];
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on the loopback address that keeps what it receives in memory. */
export async function startMailInbox(port = 0): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const mail = await simpleParser(stream);
      messages.push({
        recipients: session.envelope.rcptTo.map(recipient => recipient.address),
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        attachments: mail.attachments.map(({filename = '', content}) => ({
          fileName: filename,
          content,
        })),
      });
      acknowledge();
    },
  });
  const tcpServer = smtpServer.listen(port, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
