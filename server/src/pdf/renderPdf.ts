import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';

import {create as parseFont, type Font} from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const PAGE_MARGIN = 52;

/** Parsing takes most of a document's time, so each font is parsed once and shared. */
function loadFont(fileName: string): PDFKit.Mixins.PDFFontSource {
  const content = readFileSync(new URL(`fonts/${fileName}`, import.meta.url));
  const font = parseFont(content) as Font;
  const layOutText = font.layout.bind(font);
  // Inter's contextual alternates print the SKU "2x4" as "2×4", and double the shaping time.
  // pdfkit's own `features` option would also disable its cache of shaped words.
  font.layout = text => layOutText(text, {calt: false});
  // pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

// The standard PDF fonts cover only Western European text.
const REGULAR_FONT = loadFont('Inter-Medium.otf');
const BOLD_FONT = loadFont('Inter-ExtraBold.otf');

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
