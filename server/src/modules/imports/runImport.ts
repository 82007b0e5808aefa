import {ApiError, requireFound} from '@dueback/domain/api/errors';
import type {
  ImportOptions,
  ImportResource,
  ImportResult,
} from '@dueback/domain/api/imports';
import {listImportTargets} from '@dueback/domain/imports/fields';

import {incrementCounter} from '../../database/counters';
import {isDatabaseError} from '../../database/errors';
import {runTransaction} from '../../database/transaction';
import {findTable} from './columns/findTable';
import {mapColumns} from './columns/mapColumns';
import {createHeaderMatcher} from './columns/matchHeaders';
import {writeCustomers} from './customers/customerImportRepository';
import {planCustomerImport} from './customers/planCustomerImport';
import {readSheets} from './file/readSheets';
import {type ImportPlan, type PlannedRow, summarizePlan} from './importPlan';
import {listUniquelyNamedLocations} from './items/catalogueRepository';
import {type ImportScope, writeItems} from './items/itemImportRepository';
import {planItemImport} from './items/planItemImport';

export interface ImportRequest extends ImportOptions {
  resource: ImportResource;
  content: Buffer;
}

async function executePlan<Entity>(
  scope: ImportScope,
  {resource, dryRun}: ImportRequest,
  createPlan: (planScope: ImportScope) => Promise<ImportPlan<Entity>>,
  writeRows: (
    transaction: ImportScope,
    rows: readonly PlannedRow<Entity>[],
  ) => Promise<void>,
): Promise<ImportPlan<Entity>> {
  if (dryRun) {
    return createPlan(scope);
  }
  try {
    return await runTransaction(scope, async transaction => {
      // Only imports lock this counter: a second one, on any instance, plans after the first has committed.
      await incrementCounter(transaction, 'imports');
      const plan = await createPlan(transaction);
      await writeRows(transaction, plan.rows);
      return plan;
    });
  } catch (error) {
    throw isDatabaseError(error, 'duplicateKey') ||
      isDatabaseError(error, 'referencedRowMissing')
      ? new ApiError(
          'conflict',
          `Someone changed your ${resource} during the import, so nothing was imported. Try again.`,
        )
      : error;
  }
}

export async function runImport(
  scope: ImportScope,
  request: ImportRequest,
): Promise<ImportResult> {
  const {resource, content, columnMapping, locationId} = request;
  const locations = await listUniquelyNamedLocations(scope);
  const targets = listImportTargets(resource, locations);
  const matchHeaders = createHeaderMatcher(resource, targets);
  const table = mapColumns(
    findTable(await readSheets(content), matchHeaders),
    targets,
    matchHeaders,
    columnMapping,
  );
  if (resource === 'customers') {
    const plan = await executePlan(
      scope,
      request,
      planScope => planCustomerImport(planScope, table),
      writeCustomers,
    );
    return summarizePlan(plan, table);
  }
  const soleLocation = locations.length === 1 ? locations[0] : undefined;
  const defaultLocation = locationId
    ? requireFound(
        locations.find(({id}) => id === locationId),
        'Location',
      )
    : soleLocation;
  const plan = await executePlan(
    scope,
    request,
    planScope => planItemImport(planScope, table, {locations, defaultLocation}),
    writeItems,
  );
  return summarizePlan(plan, table);
}
