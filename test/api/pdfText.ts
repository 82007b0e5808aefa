import {extractText} from 'unpdf';

/** Returns the text of all pages, with each run of whitespace as one space. */
export async function extractPdfText(content) {
  const {text} = await extractText(new Uint8Array(content));
  return text.join(' ').replace(/\s+/g, ' ');
}
