import {createInputError} from '@dueback/domain/api/errors';
import {unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {type Cell, createSizeError, RowCollector, type Sheet} from './sheets';

const MAX_XML_BYTES = 40 * 1024 * 1024;

function rejectWorkbook(): never {
  throw createInputError(
    'file',
    'This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.',
  );
}

/** Reads only the archive's directory. The workbook reader inflates no entry beyond the size declared there. */
function measureXmlBytes(content: Buffer): number {
  let byteCount = 0;
  try {
    unzipSync(content, {
      filter({name, size, originalSize}) {
        byteCount += name.includes('.xml') ? Math.max(size, originalSize) : 0;
        return false;
      },
    });
  } catch {
    rejectWorkbook();
  }
  return byteCount;
}

function convertCell(value: unknown): Cell {
  return typeof value === 'number' || value instanceof Date
    ? value
    : String(value ?? '');
}

export async function parseWorkbook(content: Buffer): Promise<Sheet[]> {
  if (measureXmlBytes(content) > MAX_XML_BYTES) {
    throw createSizeError();
  }
  const sheets = await readXlsxFile(new Uint8Array(content).buffer).catch(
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
