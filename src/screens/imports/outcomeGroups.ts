import type {ImportResult, RowOutcome} from '@dueback/domain/api/imports';

import type {Tone} from '../../theme/theme';

export interface OutcomeRow {
  rowNumber: number;
  /** Undefined for a rejected row. */
  name?: string;
  details: string[];
}

interface OutcomeGroup {
  label: string;
  tone: Tone;
  /** Can exceed the length of `rows`. */
  rowCount: number;
  rows: OutcomeRow[];
}

export function listOutcomeGroups(result: ImportResult): OutcomeGroup[] {
  const listRows = (outcome: RowOutcome): OutcomeRow[] =>
    result.rowPreviews.filter(row => row.outcome === outcome);
  return [
    {
      label: 'New',
      tone: 'success',
      rowCount: result.createdCount,
      rows: listRows('created'),
    },
    {
      label: 'Updated',
      tone: 'accent',
      rowCount: result.updatedCount,
      rows: listRows('updated'),
    },
    {
      label: 'Unchanged',
      tone: 'neutral',
      rowCount: result.unchangedCount,
      rows: listRows('unchanged'),
    },
    {
      label: 'Rejected',
      tone: 'error',
      rowCount: result.rowErrors.length,
      rows: result.rowErrors.map(({rowNumber, message}) => ({
        rowNumber,
        details: [message],
      })),
    },
  ];
}

export function countChangedRows(result: ImportResult): number {
  return result.createdCount + result.updatedCount;
}
