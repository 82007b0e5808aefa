import {createTablesMigration, ID} from './ddl';

export const transfersMigration = createTablesMigration({
  transfers: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    item_id ${ID} NOT NULL,
    source_location_id ${ID} NOT NULL,
    destination_location_id ${ID} NOT NULL,
    qty INT NOT NULL,
    created_by ${ID} NOT NULL,
    created_at DATETIME(3) NOT NULL,
    KEY by_age (business_id, created_at),
    FOREIGN KEY (item_id) REFERENCES items (id),
    FOREIGN KEY (source_location_id) REFERENCES locations (id),
    FOREIGN KEY (destination_location_id) REFERENCES locations (id)`,
});
