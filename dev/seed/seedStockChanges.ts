import type {Location} from '@dueback/domain/api/locations';
import type {Order} from '@dueback/domain/api/orders';
import {MAX_PAGE_SIZE} from '@dueback/domain/limits';
import {addDays, addHours} from 'date-fns';

import {
  createDowntime,
  listDowntimes,
  resolveDowntime,
} from '../../server/src/modules/downtimes/downtimeService';
import {createTransfer} from '../../server/src/modules/transfers/transferService';
import {getSampleDayStart} from './sampleData';
import {requireItemBySku, type SeedContext} from './seedContext';

const DOWNTIME_DAY_COUNT = 4;

/** Puts the order's damaged units back in service, and writes off its missing ones. */
export function scheduleDowntimeResolution(
  {admin, clock}: SeedContext,
  {id, locationId}: Order,
): void {
  clock.scheduleTask(
    addDays(clock.getCurrentTime(), DOWNTIME_DAY_COUNT),
    async () => {
      const {data} = await listDowntimes(admin, {
        locationId,
        status: 'open',
        limit: MAX_PAGE_SIZE,
      });
      for (const downtime of data.filter(({orderId}) => orderId === id)) {
        await resolveDowntime(admin, downtime.id, {
          qty: downtime.qty,
          resolution:
            downtime.cause === 'missing' ? 'written_off' : 'back_in_service',
          confirmShortage: true,
        });
      }
    },
  );
}

/** Schedules one past transfer and one future maintenance. */
export function scheduleStockChanges(seed: SeedContext, now: Date): void {
  const {admin, clock} = seed;
  const [source, destination] = seed.locations as [Location, Location];
  const getOpeningTime = (dayOffset: number): Date =>
    addHours(getSampleDayStart(now, dayOffset), 9);
  clock.scheduleTask(getOpeningTime(-6), () =>
    createTransfer(admin, {
      itemId: requireItemBySku(seed, 'SAF-PFD').id,
      sourceLocationId: source.id,
      destinationLocationId: destination.id,
      qty: 4,
      confirmShortage: true,
    }),
  );
  clock.scheduleTask(getOpeningTime(-1), () =>
    createDowntime(admin, {
      itemId: requireItemBySku(seed, 'BIKE-CL').id,
      locationId: source.id,
      qty: 2,
      startAt: getOpeningTime(2).toISOString(),
      endAt: getOpeningTime(4).toISOString(),
      note: 'Brake and gear service',
      confirmShortage: true,
    }),
  );
}
