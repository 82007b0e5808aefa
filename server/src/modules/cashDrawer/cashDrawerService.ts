import type {
  CashCount,
  CashCountDetail,
  CashCountListQuery,
  CashDrawer,
  CashMovement,
  CashMovementType,
  CreateCashCountInput,
  CreateCashMovementInput,
} from '@dueback/domain/api/cashDrawer';
import {ApiError, requireFound} from '@dueback/domain/api/errors';
import type {Page} from '@dueback/domain/api/pagination';
import {calculateExpectedCash} from '@dueback/domain/cashDrawer/reconciliation';
import {sumBy} from '@dueback/domain/collections';

import type {BusinessScope, StaffContext} from '../../context';
import {incrementCounter} from '../../database/counters';
import {claimIdempotencyKey} from '../../database/idempotency';
import {createId} from '../../database/ids';
import {readSnapshot, runTransaction} from '../../database/transaction';
import {requireLocation} from '../locations/locationService';
import {
  findCashCount,
  findLastCashCount,
  insertCashCount,
  selectCashCountPage,
} from './cashCountRepository';
import {
  type CashPeriod,
  findCashMovements,
  getCashMovement,
  insertCashMovement,
  markUncountedEntries,
  sumCashTenders,
} from './cashFlowRepository';

function getAuditColumns(context: StaffContext): {
  userId: string;
  userName: string;
  createdAt: Date;
} {
  return {
    userId: context.user.id,
    userName: context.user.displayName,
    createdAt: context.getCurrentTime(),
  };
}

async function loadDrawer(
  scope: BusinessScope,
  period: CashPeriod,
): Promise<CashDrawer> {
  const {locationId} = period;
  const lastCount = await findLastCashCount(scope, locationId);
  const movements = await findCashMovements(scope, period);
  const sumMovements = (type: CashMovementType): number =>
    sumBy(movements, movement =>
      movement.type === type ? movement.amount : 0,
    );
  const flow = {
    openingFloat: lastCount?.floatAmount ?? 0,
    ...(await sumCashTenders(scope, period)),
    paidInAmount: sumMovements('paid_in'),
    paidOutAmount: sumMovements('paid_out'),
  };
  const expectedAmount = calculateExpectedCash(flow);
  return {locationId, ...flow, expectedAmount, movements, lastCount};
}

function assertDrawerUnchanged(
  drawer: CashDrawer,
  {previousCountId, expectedAmount}: CreateCashCountInput,
): void {
  if (previousCountId !== (drawer.lastCount?.id ?? null)) {
    throw new ApiError(
      'conflict',
      'The drawer has just been closed. Check the past counts before closing it again.',
    );
  }
  if (
    expectedAmount !== undefined &&
    expectedAmount !== drawer.expectedAmount
  ) {
    throw new ApiError(
      'stale_version',
      'Cash went in or out while you were counting. Check your count and close the drawer again.',
    );
  }
}

export async function getCashDrawer(
  context: StaffContext,
  locationId: string,
): Promise<CashDrawer> {
  await requireLocation(context, locationId);
  return readSnapshot(context, snapshot =>
    loadDrawer(snapshot, {locationId, cashCountId: null}),
  );
}

export async function listCashCounts(
  context: StaffContext,
  query: CashCountListQuery,
): Promise<Page<CashCount>> {
  await requireLocation(context, query.locationId);
  return selectCashCountPage(context, query);
}

export async function getCashCount(
  context: StaffContext,
  id: string,
): Promise<CashCountDetail> {
  const count = requireFound(await findCashCount(context, id), 'Count');
  await requireLocation(context, count.locationId);
  const period = {locationId: count.locationId, cashCountId: id};
  return {...count, movements: await findCashMovements(context, period)};
}

export async function createCashMovement(
  context: StaffContext,
  input: CreateCashMovementInput,
): Promise<CashMovement> {
  await requireLocation(context, input.locationId);
  return runTransaction(context, async transaction => {
    const id = createId();
    const existingId = await claimIdempotencyKey(transaction, id);
    if (!existingId) {
      await insertCashMovement(transaction, {
        id,
        ...input,
        ...getAuditColumns(transaction),
      });
    }
    return getCashMovement(transaction, existingId ?? id);
  });
}

async function recordCashCount(
  transaction: StaffContext,
  id: string,
  input: CreateCashCountInput,
): Promise<void> {
  const {locationId, countedAmount, floatAmount, notes} = input;
  // The counter's row lock serializes the location's counts. No sale takes it.
  const sequence = await incrementCounter(
    transaction,
    `cash-counts:${locationId}`,
  );
  const period = {locationId, cashCountId: id};
  await markUncountedEntries(transaction, period);
  const drawer = await loadDrawer(transaction, period);
  assertDrawerUnchanged(drawer, input);
  const {movements, lastCount, ...totals} = drawer;
  await insertCashCount(transaction, {
    id,
    sequence,
    ...totals,
    countedAmount,
    floatAmount,
    notes,
    ...getAuditColumns(transaction),
  });
}

export async function createCashCount(
  context: StaffContext,
  input: CreateCashCountInput,
): Promise<CashCountDetail> {
  await requireLocation(context, input.locationId);
  return runTransaction(context, async transaction => {
    const id = createId();
    const existingId = await claimIdempotencyKey(transaction, id);
    if (!existingId) {
      await recordCashCount(transaction, id, input);
    }
    return getCashCount(transaction, existingId ?? id);
  });
}
