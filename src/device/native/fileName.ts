/** At 4 UTF-8 bytes per character, the name stays below the 255-byte limit of file systems. */
const MAX_STEM_LENGTH = 60;
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|%#]+/gu;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** Returns `fileName` as a single, visible path segment with its extension intact. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .replace(EXTENSION, '')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(/^[.\s-]+/, '');
  const truncatedStem = Array.from(stem).slice(0, MAX_STEM_LENGTH).join('');
  return `${truncatedStem || 'file'}${extension}`;
}
