import {
  listReceiptSections,
  type Receipt,
} from '@dueback/domain/documents/receipt';
import {formatDocumentTime} from '@dueback/domain/documents/rentalSummary';

import {renderOrderPdf} from '../../pdf/orderPdf';
import {drawText, startSection} from '../../pdf/pdfLayout';

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  return renderOrderPdf({
    name: 'Receipt',
    summary: receipt,
    barcodeText: receipt.barcodeText,
    headerParagraphs: [
      ['body', receipt.customerName],
      ['caption', formatDocumentTime(receipt.issuedAt, receipt.timezone)],
      ['strong', receipt.statusNotice],
    ],
    sections: listReceiptSections(receipt),
    drawClosing(pdf) {
      for (const lines of receipt.cardReceipts) {
        startSection(pdf, 'Card receipt');
        drawText(pdf, 'caption', lines.filter(Boolean).join('  ·  '));
      }
    },
  });
}
