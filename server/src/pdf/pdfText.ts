const LINE_BREAK = /\r\n?|[\v\u2028\u2029]/g;
const CONTROL_CHARACTER = /(?!\n)\p{Cc}/gu;
const EXCESS_SPACES = /([ \u200B]{16})[ \u200B]+/g;
const UNBREAKABLE_RUN = /(?:(?! \p{L}).){48}/gu;

/**
 * Replaces control characters, for which the font has no glyph, and inserts
 * zero-width spaces into long runs, which pdfkit wraps in superlinear time.
 */
export function sanitizePdfText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_CHARACTER, ' ')
    .replace(EXCESS_SPACES, '$1')
    .replace(UNBREAKABLE_RUN, '$&\u200B');
}
