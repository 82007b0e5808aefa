import {
  type DocumentRow,
  type DocumentSection,
  formatDocumentTime,
  type RentalSummary,
} from '@dueback/domain/documents/rentalSummary';
import {formatMoney} from '@dueback/domain/money/currency';

import {drawBarcode} from './pdfBarcode';
import {
  drawColumns,
  drawPageFooters,
  type Paragraph,
  startSection,
  type TextColumn,
  type TextStyle,
} from './pdfLayout';
import {PAGE_MARGIN, type Pdf, renderPdf} from './renderPdf';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];
const BARCODE_SIZE = {width: 135, height: 28};
const PERIOD_PANEL_PADDING = 14;
const STYLE_BY_ROW_ROLE: Record<DocumentRow['role'], TextStyle> = {
  entry: 'body',
  total: 'strong',
  note: 'caption',
};

interface OrderDocument {
  name: string;
  summary: RentalSummary;
  /** Shown below the order number. */
  headerParagraphs: Paragraph[];
  barcodeText?: string;
  sections: DocumentSection[];
  drawClosing(pdf: Pdf): void;
}

function drawHeader(
  pdf: Pdf,
  {name, summary, headerParagraphs, barcodeText}: OrderDocument,
): void {
  drawColumns(pdf, [
    {
      widthRatio: 0.62,
      paragraphs: [
        ['title', summary.businessName],
        ['body', summary.locationName],
        ['caption', summary.locationAddress],
      ],
    },
    {
      widthRatio: 0.38,
      align: 'right',
      paragraphs: [
        ['label', name.toUpperCase()],
        ['strong', `Order #${summary.orderNumber}`],
        ...headerParagraphs,
      ],
    },
  ]);
  if (barcodeText) {
    const top = pdf.y + 2;
    drawBarcode(pdf, barcodeText, {
      x: pdf.page.width - PAGE_MARGIN - BARCODE_SIZE.width,
      y: top,
      ...BARCODE_SIZE,
    });
    pdf.y = top + BARCODE_SIZE.height;
  }
  pdf.y += 14;
}

function drawRentalPeriod(
  pdf: Pdf,
  {startAt, endAt, timezone}: RentalSummary,
): void {
  const createColumn = (label: string, instant: string): TextColumn => ({
    widthRatio: 0.5,
    paragraphs: [
      ['label', label],
      ['strong', formatDocumentTime(instant, timezone)],
    ],
  });
  drawColumns(
    pdf,
    [createColumn('FROM', startAt), createColumn('DUE BACK', endAt)],
    PERIOD_PANEL_PADDING,
  );
}

function drawSection(
  pdf: Pdf,
  {title, rows}: DocumentSection,
  currency: string,
): void {
  startSection(pdf, title);
  for (const {role, label, detail, amount} of rows) {
    const style = STYLE_BY_ROW_ROLE[role];
    drawColumns(pdf, [
      {
        widthRatio: 0.7,
        paragraphs: [
          [style, label],
          ['caption', detail],
        ],
      },
      {
        widthRatio: 0.3,
        align: 'right',
        paragraphs: [[style, formatMoney(amount, currency)]],
      },
    ]);
    pdf.y += 2;
  }
}

/** Renders the layout that a receipt and an agreement share. */
export function renderOrderPdf(document: OrderDocument): Promise<Buffer> {
  const {name, summary, sections} = document;
  const title = `${name} #${summary.orderNumber}`;
  const pageSize = LETTER_PAPER_CURRENCIES.includes(summary.currency)
    ? 'LETTER'
    : 'A4';
  return renderPdf({title, pageSize}, pdf => {
    drawHeader(pdf, document);
    drawRentalPeriod(pdf, summary);
    for (const section of sections) {
      drawSection(pdf, section, summary.currency);
    }
    document.drawClosing(pdf);
    drawPageFooters(pdf, title);
  });
}
