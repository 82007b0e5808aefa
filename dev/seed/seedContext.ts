import {canAccessLocation} from '@dueback/domain/access/permissions';
import type {Item} from '@dueback/domain/api/catalogue';
import {requireFound} from '@dueback/domain/api/errors';

import type {StaffContext} from '../../server/src/context';
import type {Random} from '../random';
import type {SeededBusiness} from './seedBusiness';
import type {SimulatedClock} from './simulatedClock';

export interface SeedContext extends SeededBusiness {
  clock: SimulatedClock;
  random: Random;
  createExternalRef(): string;
}

export function listLocationStaff(
  {admin, staff}: SeedContext,
  locationId: string,
): StaffContext[] {
  return [admin, ...staff].filter(({user}) =>
    canAccessLocation(user, locationId),
  );
}

export function requireItemBySku({items}: SeedContext, sku: string): Item {
  return requireFound(
    items.find(item => item.sku === sku),
    `Item ${sku}`,
  );
}
