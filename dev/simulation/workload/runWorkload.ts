import {MINUTE_MS} from '@dueback/domain/time/constants';

import type {Random} from '../../random';
import {createHistory} from '../history';
import {ClusterClient} from '../infrastructure/clusterClient';
import type {System} from '../infrastructure/system';
import type {Actor, Workload} from './actor';
import {createBusiness} from './business';
import {
  OPERATIONS_PER_ROUND,
  type ScheduledFault,
  scheduleFaults,
} from './faultSchedule';
import {runStorefrontScenario} from './storefront';
import {runTabletScenario} from './tablet';

const CLOCK_ADVANCE_PER_ROUND_MS = 4 * MINUTE_MS;
const STOREFRONT_PERCENT = 8;

export interface WorkloadOptions {
  operationCount: number;
  /** No round starts after this real instant, even if `operationCount` is not reached. */
  deadlineMs?: number;
  onProgress?(startedOperationCount: number): void;
}

interface Round {
  tablets: readonly Actor[];
  storefrontClient: ClusterClient;
  faults: ScheduledFault[];
  endOperationIndex: number;
}

/** Resolves once every request has its answer and a killed server is replaced. */
async function runRound(workload: Workload, round: Round): Promise<void> {
  const {faults, storefrontClient} = round;
  async function runTablet(tablet: Actor): Promise<void> {
    while (workload.startedOperationCount < round.endOperationIndex) {
      await Promise.all([
        runTabletScenario(tablet),
        tablet.random.pickBoolean(STOREFRONT_PERCENT) &&
          runStorefrontScenario({...tablet, client: storefrontClient}, tablet),
      ]);
      while (
        faults[0] &&
        faults[0].operationIndex <= workload.startedOperationCount
      ) {
        await faults.shift()?.inject();
      }
    }
  }
  await Promise.all(round.tablets.map(runTablet));
}

async function createCoupon(
  {client, random}: Actor,
  code: string,
): Promise<void> {
  await client.write({
    path: '/coupons',
    body: {code, type: 'percent', value: 15, maxUses: random.pickInteger(1, 3)},
  });
}

/** Runs `operationCount` operations under faults, and returns a tablet for the remaining requests. */
export async function runWorkload(
  system: System,
  random: Random,
  {operationCount, deadlineMs = Infinity, onProgress}: WorkloadOptions,
): Promise<Actor> {
  const business = await createBusiness(system);
  const workload: Workload = {
    business,
    history: createHistory(),
    clock: system.clock,
    openOrders: new Map(),
    couponCode: null,
    startedOperationCount: 0,
    maxOperationCount: operationCount,
  };
  const tablets = business.tablets.map(({locationId, login}) => ({
    workload,
    locationId,
    random: random.forkGenerator(),
    client: new ClusterClient(system, random.forkGenerator(), login),
  }));
  const storefrontClient = new ClusterClient(system, random.forkGenerator(), {
    accessToken: business.apiKey,
  });
  const adminTablet = random.pickElement(tablets);

  for (
    let roundIndex = 0;
    workload.startedOperationCount < operationCount && Date.now() < deadlineMs;
    roundIndex += 1
  ) {
    workload.couponCode = `ROUND${roundIndex}`;
    await createCoupon(adminTablet, workload.couponCode);
    await runRound(workload, {
      tablets,
      storefrontClient,
      faults: scheduleFaults(system, random, roundIndex),
      endOperationIndex: Math.min(
        (roundIndex + 1) * OPERATIONS_PER_ROUND,
        operationCount,
      ),
    });
    await system.cluster.advanceClock(CLOCK_ADVANCE_PER_ROUND_MS);
    onProgress?.(workload.startedOperationCount);
  }
  return adminTablet;
}
