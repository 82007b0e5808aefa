import type {IconName} from './Icon';

/** One choice of a chip row, segmented control or select. */
export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the options whose label and description contain every word of `search`, ignoring case and accents. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  search: string,
): Option<Value>[] {
  const words = normalizeSearchText(search).split(/\s+/);
  return options.filter(({label, description = ''}) => {
    const text = normalizeSearchText(`${label} ${description}`);
    return words.every(word => text.includes(word));
  });
}
