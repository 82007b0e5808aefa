import {checkCouponUses} from './coupons';
import type {FinalState} from './finalState';
import {checkJournals, checkMoneyReports, checkSalesReports} from './ledger';
import {
  checkOrderBalances,
  checkReaderAmounts,
  checkRefundLimits,
} from './money';
import {checkPresentUnits, checkReservedUnits} from './overbooking';
import {checkPendingWork} from './pendingWork';
import {buildStockTimelines} from './stockTimeline';
import {checkUnitConservation} from './units';
import {
  checkObservedVersions,
  checkOrderEffects,
  checkTransfers,
} from './writes';

/** Returns the violations of each check, by the check's name. */
export async function runChecks(
  state: FinalState,
): Promise<Record<string, string[]>> {
  const timelines = buildStockTimelines(state);
  const unitViolations: string[] = [];
  for (const timeline of timelines) {
    unitViolations.push(...(await checkUnitConservation(state, timeline)));
  }
  return {
    overbooking: [
      ...timelines.flatMap(checkReservedUnits),
      ...timelines.flatMap(checkPresentUnits),
    ],
    unit_conservation: unitViolations,
    reader_amounts: checkReaderAmounts(state),
    refund_limits: checkRefundLimits(state),
    order_balances: checkOrderBalances(state),
    coupon_uses: await checkCouponUses(state),
    journals: await checkJournals(state),
    reports: [
      ...(await checkSalesReports(state)),
      ...(await checkMoneyReports(state)),
    ],
    exactly_once: [
      ...checkOrderEffects(state),
      ...checkObservedVersions(state),
      ...(await checkTransfers(state)),
    ],
    pending_work: await checkPendingWork(state),
  };
}
