import {
  type EmailDocumentInput,
  getPdfFileName,
  type SignAgreementInput,
} from '@dueback/domain/api/documents';
import {requireFound} from '@dueback/domain/api/errors';
import type {Order} from '@dueback/domain/api/orders';
import {
  type Agreement,
  recordSigning,
} from '@dueback/domain/documents/agreement';
import {
  buildRentalSummary,
  formatDocumentTime,
} from '@dueback/domain/documents/rentalSummary';

import type {StaffContext} from '../../context';
import {FileDownload} from '../../http/fileDownload';
import {getBusiness} from '../businesses/businessRepository';
import {getOrder} from '../orders/orderQueryService';
import {changeOrder} from '../orders/orderService';
import {enqueueDocumentMail} from '../receipts/documentMail';
import {renderAgreementPdf} from './agreementPdf';
import {findLatestAgreement, insertAgreement} from './agreementRepository';

export function signAgreement(
  context: StaffContext,
  orderId: string,
  {version, terms, ...signer}: SignAgreementInput,
): Promise<Order> {
  return changeOrder(
    context,
    orderId,
    async (order, orderContext, transaction) => {
      const business = await getBusiness(transaction);
      const signedOrder = recordSigning(
        order,
        {version, terms},
        business.rentalTerms,
        orderContext,
      );
      await insertAgreement(transaction, order, {
        summary: buildRentalSummary(order, {
          business,
          location: orderContext.location,
        }),
        terms,
        signer,
        signedAt: orderContext.now.toISOString(),
      });
      return signedOrder;
    },
  );
}

async function requireAgreement(
  context: StaffContext,
  orderId: string,
): Promise<Agreement> {
  // `getOrder` checks that the user works at the order's location.
  const order = await getOrder(context, orderId);
  return requireFound(
    await findLatestAgreement(context, order.id),
    'Agreement',
  );
}

export async function downloadAgreementPdf(
  context: StaffContext,
  orderId: string,
): Promise<FileDownload> {
  const agreement = await requireAgreement(context, orderId);
  return new FileDownload(
    getPdfFileName('agreement', agreement.summary.orderNumber),
    await renderAgreementPdf(agreement),
  );
}

export async function emailAgreement(
  context: StaffContext,
  orderId: string,
  {email}: EmailDocumentInput,
): Promise<void> {
  const agreement = await requireAgreement(context, orderId);
  const {businessName, locationName, orderNumber, timezone} = agreement.summary;
  const signedAtText = formatDocumentTime(agreement.signedAt, timezone);
  await enqueueDocumentMail(
    context,
    {
      to: email,
      subject: `Your rental agreement with ${businessName} (order #${orderNumber})`,
      text: `Attached is your rental agreement for order #${orderNumber}, signed ${signedAtText}.\n\n${businessName}\n${locationName}`,
    },
    {
      kind: 'agreement',
      orderId,
      orderNumber,
      content: await renderAgreementPdf(agreement),
    },
  );
}
