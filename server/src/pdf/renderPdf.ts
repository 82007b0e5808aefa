import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const PAGE_MARGIN = 52;

// The standard PDF fonts cover only Western European text.
const REGULAR_FONT = readFileSync(
  new URL('fonts/Inter-Medium.otf', import.meta.url),
);
const BOLD_FONT = readFileSync(
  new URL('fonts/Inter-ExtraBold.otf', import.meta.url),
);

export interface PdfOptions {
  title: string;
  pageSize: 'A4' | 'LETTER';
}

/** `drawContent` can use the fonts `regular` and `bold`, and can return to an earlier page. */
export function renderPdf(
  {title, pageSize}: PdfOptions,
  drawContent: (pdf: Pdf) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: pageSize,
    margin: PAGE_MARGIN,
    bufferPages: true,
    lang: 'en',
    info: {Title: title, Creator: 'Dueback'},
  });
  pdf.registerFont('regular', REGULAR_FONT);
  pdf.registerFont('bold', BOLD_FONT);
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}
