import {createTablesMigration, ID} from './ddl';

export const reservationsMigration = createTablesMigration({
  downtimes: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    location_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL,
    order_id ${ID},
    qty INT NOT NULL,
    cause VARCHAR(20) NOT NULL,
    note VARCHAR(500),
    start_at DATETIME(3) NOT NULL,
    end_at DATETIME(3),
    resolution VARCHAR(20),
    resolved_by ${ID},
    KEY by_end (location_id, end_at),
    FOREIGN KEY (location_id) REFERENCES locations (id) ON DELETE CASCADE,
    FOREIGN KEY (item_id) REFERENCES items (id) ON DELETE CASCADE`,

  reservations: `
    id ${ID} NOT NULL,
    business_id ${ID} NOT NULL,
    location_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL,
    order_id ${ID},
    downtime_id ${ID},
    state ENUM('booked', 'out', 'returned', 'downtime') NOT NULL,
    qty INT NOT NULL,
    start_at DATETIME(3) NOT NULL,
    end_at DATETIME(3) NOT NULL,
    buffer_minutes INT NOT NULL,
    PRIMARY KEY (location_id, item_id, id),
    KEY by_order (order_id),
    FOREIGN KEY (downtime_id) REFERENCES downtimes (id) ON DELETE CASCADE`,
});
