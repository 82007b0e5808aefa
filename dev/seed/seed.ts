import {subDays} from 'date-fns';
import type {Logger} from 'pino';

import type {ServerConfig} from '../../server/src/config';
import {createServerContext} from '../../server/src/context';
import {createRandom} from '../random';
import {TEST_LOGINS} from './logins';
import {HISTORY_DAY_COUNT, planRentals} from './rentalPlans';
import {seedEmptyBusiness, seedSampleBusiness} from './seedBusiness';
import {scheduleRental} from './seedRental';
import {createSimulatedClock} from './simulatedClock';

const RANDOM_SEED = 1;

/** Writes the sample data through the server's services. A database that has a business is left alone. */
export async function seedEmptyDatabase(
  config: ServerConfig,
  logger: Logger,
): Promise<void> {
  const now = new Date();
  const clock = createSimulatedClock(subDays(now, 2 * HISTORY_DAY_COUNT));
  const server = await createServerContext({
    config,
    logger,
    getCurrentTime: clock.getCurrentTime,
  });
  try {
    if (
      await server.database
        .selectFrom('businesses')
        .select('id')
        .executeTakeFirst()
    ) {
      return;
    }
    console.log('Creating sample data…');
    await seedEmptyBusiness(
      server,
      'Northside Tool Hire',
      TEST_LOGINS.emptyBusinessAdmin,
    );
    const seed = {
      ...(await seedSampleBusiness(server)),
      clock,
      random: createRandom(RANDOM_SEED),
    };
    planRentals(seed.random, seed.locations, now).forEach(plan =>
      scheduleRental(seed, plan),
    );
    await clock.runTasksUntil(now);
  } finally {
    await server.database.destroy();
  }
}
