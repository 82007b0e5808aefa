import type {
  ImportResult,
  RowError,
  RowOutcome,
} from '@dueback/domain/api/imports';
import {groupBy} from '@dueback/domain/collections';
import {LABEL_BY_ITEM_FIELD} from '@dueback/domain/imports/fields';

import type {MappedTable} from './columns/mapColumns';

const MAX_PREVIEW_COUNT_PER_OUTCOME = 1000;

/** What one row does. `before` is undefined for a new record. */
export interface PlannedRow<Entity> {
  rowNumber: number;
  outcome: RowOutcome;
  before: Entity | undefined;
  after: Entity;
}

export interface ImportPlan<Entity> {
  rows: PlannedRow<Entity>[];
  rowErrors: RowError[];
  warnings: string[];
  foreignCurrencySign: string | null;
  /** Returns the values that `entity` has, as text for users, by label. */
  formatValues(entity: Entity): Map<string, string>;
}

export function filterByOutcome<Entity>(
  rows: readonly PlannedRow<Entity>[],
  outcome: RowOutcome,
): PlannedRow<Entity>[] {
  return rows.filter(row => row.outcome === outcome);
}

/** Lists the changes, or else the values other than the name and the usual status. */
function describeRow<Entity>(
  {outcome, before, after}: PlannedRow<Entity>,
  {formatValues}: ImportPlan<Entity>,
): string[] {
  const values = formatValues(after);
  if (!before || outcome === 'unchanged') {
    return [...values]
      .filter(
        ([label, text]) =>
          label !== LABEL_BY_ITEM_FIELD.name &&
          !(label === LABEL_BY_ITEM_FIELD.active && text === 'Yes'),
      )
      .map(([label, text]) => `${label}: ${text}`);
  }
  const previousValues = formatValues(before);
  return [...new Set([...values.keys(), ...previousValues.keys()])]
    .filter(label => values.get(label) !== previousValues.get(label))
    .map(
      label =>
        `${label}: ${previousValues.get(label) ?? 'none'} → ${values.get(label) ?? 'none'}`,
    );
}

function compareRowNumbers(
  left: {rowNumber: number},
  right: {rowNumber: number},
): number {
  return left.rowNumber - right.rowNumber;
}

export function summarizePlan<Entity extends {name: string}>(
  plan: ImportPlan<Entity>,
  table: MappedTable,
): ImportResult {
  const rowsByOutcome = groupBy(
    plan.rows.toSorted(compareRowNumbers),
    row => row.outcome,
  );
  return {
    createdCount: rowsByOutcome.get('created')?.length ?? 0,
    updatedCount: rowsByOutcome.get('updated')?.length ?? 0,
    unchangedCount: rowsByOutcome.get('unchanged')?.length ?? 0,
    rowErrors: plan.rowErrors.toSorted(compareRowNumbers),
    rowPreviews: [...rowsByOutcome.values()]
      .flatMap(rows => rows.slice(0, MAX_PREVIEW_COUNT_PER_OUTCOME))
      .map(row => ({
        rowNumber: row.rowNumber,
        outcome: row.outcome,
        name: row.after.name,
        details: describeRow(row, plan),
      })),
    columns: table.columns,
    warnings: [...table.warnings, ...plan.warnings],
    foreignCurrencySign: plan.foreignCurrencySign,
  };
}
