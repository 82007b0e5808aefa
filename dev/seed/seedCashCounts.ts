import type {Location} from '@dueback/domain/api/locations';
import {addHours} from 'date-fns';

import {
  createCashCount,
  createCashMovement,
  getCashDrawer,
} from '../../server/src/modules/cashDrawer/cashDrawerService';
import {
  HISTORY_DAY_COUNT,
  listDayOffsets,
  MAX_BOOKING_LEAD_DAY_COUNT,
} from './rentalPlans';
import {getSampleDayStart} from './sampleData';
import {listLocationStaff, type SeedContext} from './seedContext';

const CLOSING_HOUR = 20;
/** Large enough to return the cash deposits of earlier days. */
const FLOAT_AMOUNT = 40000;
const COUNT_DIFFERENCES = [-500, -100, -25, 50, 200];

async function closeDrawer(
  seed: SeedContext,
  locationId: string,
): Promise<void> {
  const {random} = seed;
  const staffContext = random.pickElement(listLocationStaff(seed, locationId));
  const {expectedAmount, lastCount} = await getCashDrawer(
    staffContext,
    locationId,
  );
  if (expectedAmount < FLOAT_AMOUNT) {
    await createCashMovement(staffContext, {
      locationId,
      type: 'paid_in',
      amount: FLOAT_AMOUNT - expectedAmount,
      reason: 'Float topped up from the safe',
    });
  }
  const difference = random.pickBoolean(10)
    ? random.pickElement(COUNT_DIFFERENCES)
    : 0;
  const countedAmount = Math.max(expectedAmount, FLOAT_AMOUNT) + difference;
  await createCashCount(staffContext, {
    locationId,
    previousCountId: lastCount?.id ?? null,
    countedAmount,
    floatAmount: Math.min(countedAmount, FLOAT_AMOUNT),
    notes: difference === 0 ? null : 'Counted twice. Probably wrong change.',
  });
}

/** Closes the drawer every evening, from the day before the first booking. */
export function scheduleCashCounts(
  seed: SeedContext,
  location: Location,
  now: Date,
): void {
  const firstDayOffset = -HISTORY_DAY_COUNT - MAX_BOOKING_LEAD_DAY_COUNT - 1;
  for (const dayOffset of listDayOffsets(firstDayOffset, 0)) {
    seed.clock.scheduleTask(
      addHours(getSampleDayStart(now, dayOffset), CLOSING_HOUR),
      () => closeDrawer(seed, location.id),
    );
  }
}
