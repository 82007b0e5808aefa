import type {Sheet} from './sheets';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

/** Parses a CSV or .xlsx file, whatever its name. Loads only the parser that the file needs. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (content.length === 0) {
    return [];
  }
  if (content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const {parseWorkbook} = await import('./parseWorkbook');
    return parseWorkbook(content);
  }
  const {parseCsv} = await import('./parseCsv');
  return parseCsv(content);
}
