import type {Category} from '@dueback/domain/api/catalogue';

/** Returns the `sort` that puts a new category last. */
export function getNextCategorySort(categories: readonly Category[]): number {
  return Math.max(-1, ...categories.map(category => category.sort)) + 1;
}

/** Returns the ids of `categories` after moving the one at `sourceIndex` to `targetIndex`. */
export function reorderCategoryIds(
  categories: readonly Category[],
  sourceIndex: number,
  targetIndex: number,
): string[] {
  const ids = categories.map(category => category.id);
  ids.splice(targetIndex, 0, ...ids.splice(sourceIndex, 1));
  return ids;
}
