/** Drawing functions that flow down the page from `pdf.y`. Lengths are in points. */
import {sanitizePdfText} from './pdfText';
import {PAGE_MARGIN, type Pdf} from './renderPdf';

export const PDF_COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#4F46E5',
  tint: '#EEF2FF',
  rule: '#CBD5E1',
};

const TEXT_STYLES = {
  title: {font: 'bold', size: 19, color: PDF_COLORS.text},
  strong: {font: 'bold', size: 11.5, color: PDF_COLORS.text},
  body: {font: 'regular', size: 10, color: PDF_COLORS.text},
  caption: {font: 'regular', size: 9, color: PDF_COLORS.secondaryText},
  label: {font: 'bold', size: 8.5, color: PDF_COLORS.accent},
};
const LINE_GAP = 3;
const COLUMN_GAP = 16;
const FOOTER_OFFSET = 36;

export type TextStyle = keyof typeof TEXT_STYLES;

/** A paragraph without text is skipped. */
export type Paragraph = [style: TextStyle, text: string | null | undefined];

export interface TextColumn {
  paragraphs: Paragraph[];
  /** The column's fraction of the row's width. */
  widthRatio: number;
  align?: 'right';
}

function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * PAGE_MARGIN;
}

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const {font, size, color} = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Starts a new page unless `height` fits on the current one. */
function reserveHeight(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
}

/** Draws full-width text that may continue on later pages. */
export function drawText(pdf: Pdf, style: TextStyle, text: string): void {
  applyStyle(pdf, style).text(sanitizePdfText(text), PAGE_MARGIN, pdf.y, {
    width: getContentWidth(pdf),
    lineGap: LINE_GAP,
  });
}

interface TextBox {
  style: TextStyle;
  text: string;
  x: number;
  offsetY: number;
  options: PDFKit.Mixins.TextOptions;
}

function layOutColumns(
  pdf: Pdf,
  columns: TextColumn[],
  padding: number,
): {boxes: TextBox[]; height: number} {
  const availableWidth =
    getContentWidth(pdf) - 2 * padding - COLUMN_GAP * (columns.length - 1);
  const boxes: TextBox[] = [];
  let height = 0;
  let x = PAGE_MARGIN + padding;
  for (const {paragraphs, widthRatio, align} of columns) {
    const options = {
      width: availableWidth * widthRatio,
      align,
      lineGap: LINE_GAP,
    };
    let offsetY = padding;
    for (const [style, rawText] of paragraphs) {
      if (rawText) {
        const text = sanitizePdfText(rawText);
        boxes.push({style, text, x, offsetY, options});
        offsetY += applyStyle(pdf, style).heightOfString(text, options);
      }
    }
    height = Math.max(height, offsetY - LINE_GAP + padding);
    x += options.width + COLUMN_GAP;
  }
  return {boxes, height};
}

/** Draws `columns` side by side on one page, on a tinted panel when `panelPadding` is above 0. */
export function drawColumns(
  pdf: Pdf,
  columns: TextColumn[],
  panelPadding = 0,
): void {
  const {boxes, height} = layOutColumns(pdf, columns, panelPadding);
  reserveHeight(pdf, height + LINE_GAP);
  const top = pdf.y;
  if (panelPadding > 0) {
    pdf
      .roundedRect(PAGE_MARGIN, top, getContentWidth(pdf), height, 10)
      .fill(PDF_COLORS.tint);
  }
  for (const {style, text, x, offsetY, options} of boxes) {
    applyStyle(pdf, style).text(text, x, top + offsetY, options);
  }
  pdf.y = top + height + LINE_GAP;
}

export function drawRule(pdf: Pdf, width = getContentWidth(pdf)): void {
  pdf
    .moveTo(PAGE_MARGIN, pdf.y)
    .lineTo(PAGE_MARGIN + width, pdf.y)
    .lineWidth(0.5)
    .stroke(PDF_COLORS.rule);
  pdf.y += 7;
}

/** Draws an optional title and a rule, on a page that has room for `minHeight`. */
export function startSection(
  pdf: Pdf,
  title: string | undefined,
  minHeight = title ? 60 : 30,
): void {
  pdf.y += title ? 14 : 3;
  reserveHeight(pdf, minHeight);
  if (title) {
    drawText(pdf, 'label', title.toUpperCase());
    pdf.y += 2;
  }
  drawRule(pdf);
}

/** Call last, once the page count is known. */
export function drawPageFooters(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    applyStyle(pdf, 'caption').text(
      `${title} · Page ${pageIndex + 1} of ${pageCount}`,
      PAGE_MARGIN,
      pdf.page.height - FOOTER_OFFSET,
      {lineBreak: false},
    );
  }
}
