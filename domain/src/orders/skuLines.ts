import {createInputError} from '../api/errors';
import type {OnlineOrderInput} from '../api/storefrontInputs';
import {foldText} from '../text';
import type {RentableItem} from './lines';
import type {OnlineOrderRequest} from './onlineDraft';

/** Like the catalogue's unique key, this ignores case and accents. */
export function resolveSkus(
  lines: OnlineOrderInput['lines'],
  items: readonly RentableItem[],
): OnlineOrderRequest['lines'] {
  return lines.map(({sku, ...line}, index) => {
    const item =
      items.find(candidate => candidate.sku === sku) ??
      items.find(candidate => foldText(candidate.sku) === foldText(sku));
    if (!item) {
      const field = `lines.${index}.sku`;
      throw createInputError(field, `${field}: No item has the SKU ${sku}`);
    }
    return {...line, item};
  });
}
