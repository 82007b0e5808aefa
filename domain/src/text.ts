/** Returns "1 day" or "3 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Removes case and accents, so that "velo" matches "Vélo". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
}

/** Counts code points, as a VARCHAR column does. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}
