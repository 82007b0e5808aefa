import {sumBy} from '@dueback/domain/collections';
import bwipjs from 'bwip-js/node';

import type {Pdf} from './renderPdf';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the widths of alternating bars and spaces, in modules. */
function encodeCode128(text: string): number[] {
  const [symbol] = bwipjs.raw('code128', text) as unknown as [{sbs: number[]}];
  return symbol.sbs;
}

/** Draws `text` as a Code 128 barcode that fills the box. */
export function drawBarcode(
  pdf: Pdf,
  text: string,
  {x, y, width, height}: Box,
): void {
  const moduleCounts = encodeCode128(text);
  const moduleWidth = width / sumBy(moduleCounts, count => count);
  let offsetX = 0;
  for (const [index, moduleCount] of moduleCounts.entries()) {
    if (index % 2 === 0) {
      pdf.rect(x + offsetX, y, moduleCount * moduleWidth, height);
    }
    offsetX += moduleCount * moduleWidth;
  }
  pdf.fill('black');
}
