import {ApiError} from '@dueback/domain/api/errors';
import type {StaffOrderContext} from '@dueback/domain/orders/context';
import type {OrderRecord} from '@dueback/domain/orders/types';

import {
  useActiveLocation,
  useBusiness,
  useCurrentUser,
} from '../../hooks/sessionHooks';
import {useNow} from '../../hooks/useNow';

export interface OrderPreview {
  /** The order after the change; undefined when the rule refuses it. */
  order?: OrderRecord;
  error?: ApiError;
}

/** Runs a domain rule locally, to show its effect before the server applies it. */
export function useOrderPreview(
  applyRule: (context: StaffOrderContext) => OrderRecord | undefined,
): OrderPreview {
  const business = useBusiness();
  let idCount = 0;
  const context: StaffOrderContext = {
    now: useNow(),
    user: useCurrentUser(),
    location: useActiveLocation(),
    currency: business.currency,
    merchantAccountType: business.merchantAccountType,
    hasRentalTerms: business.rentalTerms !== null,
    createId: () => `preview-${++idCount}`,
  };
  try {
    return {order: applyRule(context)};
  } catch (error) {
    if (error instanceof ApiError) {
      return {error};
    }
    throw error;
  }
}
