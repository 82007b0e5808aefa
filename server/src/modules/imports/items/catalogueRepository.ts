import type {Item} from '@dueback/domain/api/catalogue';
import {groupBy} from '@dueback/domain/collections';
import type {NamedLocation} from '@dueback/domain/imports/fields';
import {sql} from 'kysely';

import type {BusinessScope} from '../../../context';
import {iteratePages} from '../../../csv/iteratePages';
import {selectItemPage} from '../../items/itemRepository';
import {listReportLocations} from '../../reports/reportLookupRepository';
import {iterateBatches} from '../batches';
import {normalizeHeader} from '../columns/matchHeaders';

const ID_SUFFIX_LENGTH = 6;

/** An item as a file describes it. */
export interface CatalogueItem extends Omit<Item, 'businessId' | 'photoUrl'> {
  categoryName: string;
}

/** A name that would not identify its location in a header gains the end of the location's id. */
export async function listUniquelyNamedLocations(
  scope: BusinessScope,
): Promise<NamedLocation[]> {
  const locationsByName = groupBy(await listReportLocations(scope), ({name}) =>
    normalizeHeader(name),
  );
  return [...locationsByName].flatMap(([normalizedName, locations]) =>
    locations.map(({id, name}) => ({
      id,
      name:
        normalizedName && locations.length === 1
          ? name
          : `${name} #${id.slice(-ID_SUFFIX_LENGTH)}`,
    })),
  );
}

export function listCategories({
  database,
  businessId,
}: BusinessScope): Promise<{id: string; name: string; sort: number}[]> {
  return database
    .selectFrom('categories')
    .select(['id', 'name', 'sort'])
    .where('businessId', '=', businessId)
    .execute();
}

/** Yields every item, inactive ones included. */
export async function* iterateCatalogue(
  scope: BusinessScope,
): AsyncGenerator<CatalogueItem[]> {
  const pages = iteratePages(pageQuery =>
    selectItemPage(scope, {...pageQuery, includeInactive: true}),
  );
  for await (const items of pages) {
    const categories = await listCategories(scope);
    const nameById = new Map(categories.map(({id, name}) => [id, name]));
    yield items.map(item => ({
      ...item,
      categoryName: nameById.get(item.categoryId) ?? '',
    }));
  }
}

/** Gives two of `texts` the same key exactly when a unique index treats them as equal, as "Fußball" and "fussball". */
export async function findCollationKeys(
  {database}: BusinessScope,
  texts: readonly string[],
): Promise<Map<string, string>> {
  const keyByText = new Map<string, string>();
  for (const batch of iterateBatches([...new Set(texts)])) {
    const weights = sql.join(
      batch.map(text => sql`hex(weight_string(${text}))`),
    );
    const {rows} = await sql<{
      weights: string;
    }>`select concat_ws(',', ${weights}) as weights`.execute(database);
    const keys = rows[0]?.weights.split(',') ?? [];
    batch.forEach((text, index) => keyByText.set(text, keys[index] ?? text));
  }
  return keyByText;
}
