import {subDays} from 'date-fns';
import type {Logger} from 'pino';

import type {ServerConfig} from '../../server/src/config';
import {
  createServerContext,
  type ServerContext,
} from '../../server/src/context';
import {createRandom} from '../random';
import {planFixedRentals} from './fixedRentalPlans';
import {TEST_LOGINS} from './logins';
import {runOuterTransaction} from './outerTransaction';
import {HISTORY_DAY_COUNT, planRandomRentals} from './rentalPlans';
import {
  seedEmptyBusiness,
  seedInvitation,
  seedSampleBusiness,
} from './seedBusiness';
import {scheduleCashCounts} from './seedCashCounts';
import {seedPromotions} from './seedPromotions';
import {scheduleRental} from './seedRental';
import {scheduleStockChanges} from './seedStockChanges';
import {createSimulatedClock} from './simulatedClock';

const RANDOM_SEED = 1;
const FIRST_EXTERNAL_REF_NUMBER = 20401;

async function writeSampleData(
  context: ServerContext,
  now: Date,
): Promise<void> {
  const clock = createSimulatedClock(subDays(now, 2 * HISTORY_DAY_COUNT));
  const server = {...context, getCurrentTime: clock.getCurrentTime};
  await seedEmptyBusiness(
    server,
    'Northside Tool Hire',
    TEST_LOGINS.emptyBusinessAdmin,
  );
  let externalRefNumber = FIRST_EXTERNAL_REF_NUMBER;
  const seed = {
    ...(await seedSampleBusiness(server)),
    clock,
    random: createRandom(RANDOM_SEED),
    createExternalRef: (): string => `WEB-${externalRefNumber++}`,
  };
  await seedPromotions(seed.admin, now);
  for (const [index, location] of seed.locations.entries()) {
    const isMainLocation = index === 0;
    const plans = [
      ...planFixedRentals(isMainLocation, now),
      ...planRandomRentals(seed.random, isMainLocation, now),
    ];
    plans.forEach(plan => scheduleRental(seed, location, plan));
    scheduleCashCounts(seed, location, now);
  }
  scheduleStockChanges(seed, now);
  await clock.runTasksUntil(now);
  await seedInvitation(seed);
}

/**
 * Writes sample data that ends at `now` through the server's services, in one
 * transaction. A database that has a business is not changed.
 */
export async function seedEmptyDatabase(
  config: ServerConfig,
  logger: Logger,
  now = new Date(),
): Promise<void> {
  const server = await createServerContext({
    config,
    logger,
    getCurrentTime: () => now,
  });
  try {
    const business = await server.database
      .selectFrom('businesses')
      .select('id')
      .executeTakeFirst();
    if (!business) {
      console.log('Creating sample data…');
      await runOuterTransaction(server.database, database =>
        writeSampleData({...server, database}, now),
      );
    }
  } finally {
    await server.database.destroy();
  }
}
