import type {
  DowntimeCause,
  DowntimeResolution,
} from '@dueback/domain/api/stockChanges';
import type {Reservation} from '@dueback/domain/availability/availability';

import type {Table} from '../columns';

export interface ReservationTables {
  /** Holds only what can still block stock, so its size does not grow with order history. */
  reservations: Table<
    Omit<Reservation, 'startMs' | 'endMs'>,
    {
      id: string;
      businessId: string;
      locationId: string;
      downtimeId: string | null;
      startAt: Date;
      endAt: Date;
    }
  >;
  downtimes: {
    id: string;
    businessId: string;
    locationId: string;
    itemId: string;
    orderId: string | null;
    qty: number;
    cause: DowntimeCause;
    note: string | null;
    startAt: Date;
    /** The scheduled end or the instant of the resolution; null while open-ended. */
    endAt: Date | null;
    resolution: DowntimeResolution | null;
    resolvedBy: string | null;
  };
}
