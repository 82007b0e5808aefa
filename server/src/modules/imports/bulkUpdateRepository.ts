import {sql} from 'kysely';

import type {BusinessScope} from '../../context';
import {iterateBatches} from './batches';
import type {PlannedRow} from './importPlan';

/** Writes only the values that a row changes, so that a concurrent edit of another field is kept. */
export async function updateChangedFields<Entity extends {id: string}>(
  {database, businessId}: BusinessScope,
  table: 'items' | 'customers',
  fields: readonly (keyof Entity & string)[],
  rows: readonly PlannedRow<Entity>[],
): Promise<void> {
  for (const field of fields) {
    const changedRows = rows.filter(
      ({before, after}) => before?.[field] !== after[field],
    );
    for (const batch of iterateBatches(changedRows)) {
      const ids = batch.map(({after}) => after.id);
      const values = batch.map(({after}) => after[field]);
      await database
        .updateTable(table)
        // The driver expands an array to a list.
        .set(sql.ref(field), sql`elt(field(id, ${ids}), ${values})`)
        .where('businessId', '=', businessId)
        .where('id', 'in', ids)
        .execute();
    }
  }
}
