/** Below 1000, from which MariaDB rewrites an IN list as a subquery. */
const BATCH_SIZE = 500;

export function* iterateBatches<Element>(
  elements: readonly Element[],
): Generator<Element[]> {
  for (let index = 0; index < elements.length; index += BATCH_SIZE) {
    yield elements.slice(index, index + BATCH_SIZE);
  }
}
