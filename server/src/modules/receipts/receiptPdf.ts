import {
  listReceiptSections,
  type Receipt,
} from '@dueback/domain/documents/receipt';
import {formatDocumentTime} from '@dueback/domain/documents/rentalSummary';
import {toBuffer as renderBarcodePng} from 'bwip-js/node';

import {renderOrderPdf} from '../../pdf/orderPdf';
import {drawText, startSection} from '../../pdf/pdfLayout';

export async function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const barcodeImage = await renderBarcodePng({
    bcid: 'code128',
    text: receipt.barcodeText,
    scale: 6,
    height: 2,
    backgroundcolor: 'FFFFFF',
  });
  return renderOrderPdf({
    name: 'Receipt',
    summary: receipt,
    barcodeImage,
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
