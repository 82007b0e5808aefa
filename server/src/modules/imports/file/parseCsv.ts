import {createInputError} from '@dueback/domain/api/errors';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';

import {RowCollector, type Sheet} from './sheets';

/** Maps the detector's names to the decoder's. With more candidates, short files are misdetected. */
const CODEC_BY_ENCODING: Record<string, string> = {
  'utf-8': 'utf8',
  'utf-8-sig': 'utf8',
  'utf-16': 'utf16',
  'utf-16-le': 'utf16le',
  'utf-16-be': 'utf16be',
  cp1252: 'cp1252',
};

/** In order of preference, because a file with semicolons can have a decimal comma in every row. */
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 100_000;
/** Excel reads this line as a setting, and does not number it. */
const DELIMITER_DECLARATION = /^"?sep=."?\n/i;

function decodeText(content: Buffer): string {
  const {encoding} = chardet.detect(content, {
    includeEncodings: Object.keys(CODEC_BY_ENCODING),
    maxBytes: content.length,
    compatNames: false,
  });
  const codec = CODEC_BY_ENCODING[encoding ?? ''];
  if (!codec) {
    throw createInputError(
      'file',
      'This kind of file can’t be imported. Save it as CSV or .xlsx, without a password.',
    );
  }
  return iconv.decode(content, codec);
}

/** Picks the delimiter that splits the largest share of rows. Papa's own guess fails below a title row. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const splitRatios = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: true,
    });
    return data.filter(cells => cells.length > 1).length / data.length;
  });
  const maxRatio = Math.max(...splitRatios);
  return (maxRatio > 0 && DELIMITERS[splitRatios.indexOf(maxRatio)]) || ',';
}

export function parseCsv(content: Buffer): Sheet[] {
  const text = decodeText(content)
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_DECLARATION, '');
  const collector = new RowCollector();
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    // Fast mode would split every line before the row limit applies.
    fastMode: false,
    step({data, errors}) {
      collector.addRow(data);
      if (errors.length > 0) {
        throw createInputError(
          'file',
          `Row ${collector.rowNumber} has a quotation mark (") that is not closed properly, so the rows after it can’t be read.`,
        );
      }
    },
  });
  return [{name: '', rows: collector.rows}];
}
