import type {PrintReceiptQuery} from '@dueback/domain/api/documents';
import {
  listReceiptSections,
  type Receipt,
} from '@dueback/domain/documents/receipt';
import {
  type DocumentRow,
  formatDocumentTime,
} from '@dueback/domain/documents/rentalSummary';
import Encoder from '@point-of-sale/receipt-printer-encoder';

import {formatPrinterMoney, sanitizePrinterText} from './printerText';

const COLUMN_COUNT_BY_PAPER_WIDTH_MM = {58: 32, 80: 48};
const NOTE_INDENT_COLUMN_COUNT = 2;
const FEED_LINE_COUNT_BEFORE_CUT = 4;
const BARCODE_HEIGHT_DOTS = 70;

/** The `auto` code page searches every code page for each character, so ASCII text bypasses it. */
function appendText(encoder: Encoder, text: string): Encoder {
  const safeText = sanitizePrinterText(text);
  return encoder
    .codepage(/\P{ASCII}/u.test(safeText) ? 'auto' : 'cp437')
    .text(safeText);
}

function printText(encoder: Encoder, text: string | null | undefined): void {
  for (const line of text?.split(/\r?\n/) ?? []) {
    appendText(encoder, line).newline();
  }
}

function printHeading(encoder: Encoder, text: string): void {
  encoder.bold(true).height(2);
  printText(encoder, text);
  encoder.bold(false).height(1);
}

function printHeader(encoder: Encoder, receipt: Receipt): void {
  const {timezone} = receipt;
  encoder.align('center');
  printHeading(encoder, receipt.businessName);
  printText(encoder, receipt.locationName);
  printText(encoder, receipt.locationAddress);
  encoder.newline();
  encoder.bold(true).line(`Order #${receipt.orderNumber}`).bold(false);
  printText(encoder, receipt.customerName);
  printText(encoder, formatDocumentTime(receipt.issuedAt, timezone));
  printText(encoder, receipt.statusNotice?.toUpperCase());
  encoder.newline();
  printText(encoder, `From ${formatDocumentTime(receipt.startAt, timezone)}`);
  printText(encoder, 'DUE BACK');
  printHeading(encoder, formatDocumentTime(receipt.endAt, timezone));
  encoder.align('left');
}

/** The label wraps and the amount never does. */
function printRow(encoder: Encoder, row: DocumentRow, currency: string): void {
  const amountText = formatPrinterMoney(row.amount, currency);
  encoder
    .bold(row.role === 'total')
    .table(
      [
        {
          marginLeft: row.role === 'note' ? NOTE_INDENT_COLUMN_COUNT : 0,
          marginRight: 1,
        },
        {width: amountText.length, align: 'right'},
      ],
      [
        [
          cell => appendText(cell, row.label),
          cell => appendText(cell, amountText),
        ],
      ],
    )
    .bold(false);
  printText(
    encoder,
    row.detail && ' '.repeat(NOTE_INDENT_COLUMN_COUNT) + row.detail,
  );
}

export function renderReceiptEscPos(
  receipt: Receipt,
  {paperWidthMm}: PrintReceiptQuery,
): Buffer {
  const encoder = new Encoder({
    language: 'esc-pos',
    columns: COLUMN_COUNT_BY_PAPER_WIDTH_MM[paperWidthMm],
    feedBeforeCut: FEED_LINE_COUNT_BEFORE_CUT,
  });
  encoder.initialize();
  printHeader(encoder, receipt);
  for (const {rows} of listReceiptSections(receipt)) {
    encoder.rule();
    for (const row of rows) {
      printRow(encoder, row, receipt.currency);
    }
  }
  for (const lines of receipt.cardReceipts) {
    encoder.rule();
    printText(encoder, lines.join('\n'));
  }
  encoder
    .newline()
    .align('center')
    .barcode(receipt.barcodeText, 'code128', {
      height: BARCODE_HEIGHT_DOTS,
      text: 'below',
    })
    .cut();
  return Buffer.from(encoder.encode());
}
