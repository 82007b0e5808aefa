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
    cause: 'damaged' | 'missing' | 'maintenance';
    note: string | null;
    startAt: Date;
    /** Null when the downtime lasts until it is resolved. */
    endAt: Date | null;
    resolution: 'back_in_service' | 'written_off' | null;
    resolvedBy: string | null;
    resolvedAt: Date | null;
  };
}
