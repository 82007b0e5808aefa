const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

/** A spreadsheet displays and saves these digits unchanged. */
const SHORT_INTEGER = /^(?:0|[1-9]\d{0,10})$/;

const CONVERTED_TEXT_PATTERNS = [
  // A formula; East Asian editions also accept the full-width signs.
  /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/,
  // A number, date or time: 007, 1E5, 50%, 3-4, 9:30 AM.
  /^[\s($€£¥.]*\d[\d\s.,:/%)-]*(?:e[+-]?\d+|[ap]m?)?$/i,
  // A date with a month name: JUNE10, 1-MAR.
  new RegExp(`^(?=.*\\d)[\\d\\s/-]*${MONTH_NAME}[\\d\\s,/-]*$`, 'i'),
  /^(?:true|false)$/i,
];

/** Leading apostrophes are ignored, so that text which already looks escaped is escaped again. */
function isEscapeRequired(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return (
    !SHORT_INTEGER.test(content) &&
    CONVERTED_TEXT_PATTERNS.some(pattern => pattern.test(content))
  );
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function escapeSpreadsheetText(text: string): string {
  return isEscapeRequired(text) ? `'${text}` : text;
}

/** Inverts `escapeSpreadsheetText`. An apostrophe that belongs to the text, as in "'t Hooft", remains. */
export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") && isEscapeRequired(cell) ? cell.slice(1) : cell;
}
