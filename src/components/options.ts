import {foldText} from '@dueback/domain/text';

import type {IconName} from './Icon';

/** One choice of a chip row, segmented control or select. */
export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** Keeps the options whose label and description contain every word of `search`, ignoring case and accents. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  search: string,
): Option<Value>[] {
  const words = foldText(search).split(/\s+/);
  return options.filter(({label, description = ''}) => {
    const text = foldText(`${label} ${description}`);
    return words.every(word => text.includes(word));
  });
}
