import {type DocumentKind, getPdfFileName} from '@dueback/domain/api/documents';

import type {BusinessContext} from '../../context';
import {claimIdempotencyKey} from '../../database/idempotency';
import {runTransaction} from '../../database/transaction';
import {enqueueMail, type Mail} from '../../mail/mailQueue';

interface PdfAttachment {
  kind: DocumentKind;
  orderId: string;
  orderNumber: string;
  content: Buffer;
}

/** Queues `mail` with an order's PDF attached. A repeated idempotency key queues nothing. */
export async function enqueueDocumentMail(
  context: BusinessContext,
  mail: Mail,
  {kind, orderId, orderNumber, content}: PdfAttachment,
): Promise<void> {
  const attachments = [
    {
      fileName: getPdfFileName(kind, orderNumber),
      base64Content: content.toString('base64'),
    },
  ];
  await runTransaction(context, async transaction => {
    if ((await claimIdempotencyKey(transaction, orderId)) === null) {
      await enqueueMail(transaction, {...mail, attachments});
    }
  });
}
