import {ApiError, createInputError} from '@dueback/domain/api/errors';
import {strFromU8, strToU8, type Unzipped, unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {convertToDisplayedText, listPaddedLengths} from './displayedText';
import {type Cell, createSizeError, RowCollector, type Sheet} from './sheets';

const MAX_XML_BYTES = 40 * 1024 * 1024;

function rejectWorkbook(): never {
  throw createInputError(
    'file',
    'This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.',
  );
}

/** Checks each entry's declared size before inflating it. No entry inflates beyond that size. */
function extractXmlEntries(content: Buffer): Unzipped {
  let byteCount = 0;
  try {
    return unzipSync(content, {
      filter({name, size, originalSize}) {
        const isXml = name.includes('.xml');
        byteCount += isXml ? Math.max(size, originalSize) : 0;
        if (byteCount > MAX_XML_BYTES) {
          throw createSizeError();
        }
        return isXml;
      },
    });
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    rejectWorkbook();
  }
}

function prepareWorkbook(content: Buffer): ArrayBuffer {
  const entries = extractXmlEntries(content);
  const paddedLengths = listPaddedLengths(
    strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()),
  );
  for (const [name, bytes] of Object.entries(entries)) {
    if (name.startsWith('xl/worksheets/')) {
      entries[name] = strToU8(
        convertToDisplayedText(strFromU8(bytes), paddedLengths),
      );
    }
  }
  return zipSync(entries, {level: 0}).buffer as ArrayBuffer;
}

function convertCell(value: unknown): Cell {
  return typeof value === 'number' || value instanceof Date
    ? value
    : String(value ?? '');
}

export async function parseWorkbook(content: Buffer): Promise<Sheet[]> {
  const sheets = await readXlsxFile(prepareWorkbook(content)).catch(
    rejectWorkbook,
  );
  return sheets.map(({sheet, data}) => {
    const collector = new RowCollector();
    for (const values of data) {
      collector.addRow(values.map(convertCell));
    }
    return {name: sheet, rows: collector.rows};
  });
}
