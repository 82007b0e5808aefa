import {MINUTE_MS} from '@dueback/domain/time/constants';
import {beforeAll, describe, expect, it} from 'vitest';

import {countAcceptedOperations} from './formatResult';
import {runSimulation} from './runSimulation';

const TIMEOUT_MS = 15 * MINUTE_MS;

describe('600 operations under faults', () => {
  let result;

  beforeAll(async () => {
    result = await runSimulation({
      seed: 1,
      operationCount: 600,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }, TIMEOUT_MS + MINUTE_MS);

  it('violate no check', () => {
    expect(result.violationsByCheck).toEqual({
      overbooking: [],
      unit_conservation: [],
      reader_amounts: [],
      refund_limits: [],
      order_balances: [],
      coupon_uses: [],
      journals: [],
      reports: [],
      exactly_once: [],
      pending_work: [],
    });
  });

  it('are mostly accepted', () => {
    expect(countAcceptedOperations(result)).toBeGreaterThan(300);
  });

  it.each([
    'duplicate_request',
    'dropped_reply',
    'database_commit_interruption',
    'database_disconnect',
    'server_kill',
  ])('include the fault %s', faultName => {
    expect(result.faultCounts[faultName]).toBeGreaterThan(0);
  });
});
