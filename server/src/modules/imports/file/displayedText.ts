/**
 * read-excel-file returns an error cell (#N/A) as empty, and ignores the format
 * "00000" that displays 412 as 00412. This module rewrites both as text cells.
 */

const ERROR_CELL = /(<c [^<>]*\bt=)"e"/g;
const INTEGER_CELL = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;

/** Returns, by style index, the digit count to which the style pads a number, or 0. */
export function listPaddedLengths(stylesXml: string): number[] {
  const getFormatId = (tag: string): string | undefined =>
    /numFmtId="(\d+)"/.exec(tag)?.[1];
  const lengthByFormatId = new Map(
    stylesXml
      .match(/<numFmt [^<>]*>/g)
      ?.map(tag => [
        getFormatId(tag),
        /formatCode="(00+)"/.exec(tag)?.[1]?.length,
      ]),
  );
  const cellStyleTags =
    stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyleTags.map(tag => lengthByFormatId.get(getFormatId(tag)) ?? 0);
}

export function convertToDisplayedText(
  sheetXml: string,
  paddedLengths: readonly number[],
): string {
  return sheetXml
    .replace(ERROR_CELL, '$1"str"')
    .replace(
      INTEGER_CELL,
      (cellXml, address: string, styleIndex: string, digits: string) => {
        const length = paddedLengths[Number(styleIndex)];
        return length
          ? `<c r="${address}" t="str"><v>${digits.padStart(length, '0')}</v>`
          : cellXml;
      },
    );
}
