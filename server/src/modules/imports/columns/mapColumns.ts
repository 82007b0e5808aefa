import {ApiError} from '@dueback/domain/api/errors';
import type {ColumnMapping, ImportColumn} from '@dueback/domain/api/imports';
import {groupBy} from '@dueback/domain/collections';
import type {ImportTarget} from '@dueback/domain/imports/fields';

import {abbreviateCell} from '../cells/rowRejection';
import {getOriginalHeader, type Table} from './findTable';
import {type HeaderMatcher, normalizeHeader} from './matchHeaders';

export interface MappedColumn extends ImportTarget {
  header: string;
  index: number;
}

export interface MappedTable extends Table {
  columns: ImportColumn[];
  /** The columns that have a target and at least one value. */
  mappedColumns: MappedColumn[];
}

/** The error lists the columns, so that a client can offer to change the mapping. */
export function createMappingError(
  {columns}: Pick<MappedTable, 'columns'>,
  message: string,
  field = 'columnMapping',
): ApiError {
  return new ApiError('invalid_input', message, {field, columns});
}

/** Throws unless the file has a column for one of `fields`. */
export function assertAnyField(
  table: MappedTable,
  fields: readonly string[],
): void {
  if (!table.columns.some(({target}) => fields.includes(target ?? ''))) {
    throw createMappingError(
      table,
      'No column is headed “Name”. Choose the column that holds the names, or add a header row to the file.',
    );
  }
}

function assertDistinctTargets(table: MappedTable): void {
  for (const [first, second] of groupBy(
    table.mappedColumns,
    column => column.value,
  ).values()) {
    if (first && second && first.field !== 'option') {
      throw createMappingError(
        table,
        `The columns “${first.header}” and “${second.header}” are both read as ${first.label}. Choose which one to import.`,
      );
    }
  }
}

/** A "Location" column often holds shelves, so it is matched only when `sample` names a location. */
function isPlausibleTarget(
  target: ImportTarget,
  sample: string,
  targets: readonly ImportTarget[],
): boolean {
  return (
    target.field !== 'location' ||
    targets.some(
      ({location}) =>
        location && normalizeHeader(location.name) === normalizeHeader(sample),
    )
  );
}

/** A column that `columnMapping` does not list keeps its automatic match. */
export function mapColumns(
  table: Table,
  targets: readonly ImportTarget[],
  matchHeaders: HeaderMatcher,
  columnMapping: ColumnMapping,
): MappedTable {
  const {headers, rows} = table;
  const samples = headers.map(
    (_header, index) =>
      rows.find(row => (row.cells[index] ?? '') !== '')?.cells[index] ?? '',
  );
  const matches = matchHeaders(
    headers.map(getOriginalHeader),
    index => samples[index] !== '',
  );
  const columns = headers.map((header, index): ImportColumn => {
    const sample = samples[index] ?? '';
    const match = matches[index];
    return {
      header,
      sample: abbreviateCell(sample),
      target:
        match && isPlausibleTarget(match, String(sample), targets)
          ? match.value
          : null,
    };
  });
  for (const [header, target] of Object.entries(columnMapping)) {
    const column = columns[headers.indexOf(header)];
    if (!column) {
      throw createMappingError(
        {columns},
        `The file has no column “${header}”.`,
      );
    }
    if (target !== null && !targets.some(({value}) => value === target)) {
      throw createMappingError(
        {columns},
        `“${header}” can’t be imported as “${target}”: there is no such field.`,
      );
    }
    column.target = target;
  }
  const mappedColumns = columns.flatMap(
    ({header, sample, target: value}, index) => {
      const target = targets.find(candidate => candidate.value === value);
      return target && sample ? [{...target, header, index}] : [];
    },
  );
  const mappedTable = {...table, columns, mappedColumns};
  assertDistinctTargets(mappedTable);
  return mappedTable;
}
