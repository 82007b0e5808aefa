import {createTablesMigration, ID} from './ddl';

const DRAWER_RECORD_COLUMNS = `
  id ${ID} PRIMARY KEY,
  business_id ${ID} NOT NULL,
  location_id ${ID} NOT NULL,
  user_id ${ID} NOT NULL,
  user_name VARCHAR(200) NOT NULL,
  created_at DATETIME(3) NOT NULL`;

export const cashDrawerMigration = createTablesMigration({
  cash_counts: `
    ${DRAWER_RECORD_COLUMNS},
    sequence BIGINT NOT NULL,
    opening_float BIGINT NOT NULL,
    received_amount BIGINT NOT NULL,
    refunded_amount BIGINT NOT NULL,
    paid_in_amount BIGINT NOT NULL,
    paid_out_amount BIGINT NOT NULL,
    expected_amount BIGINT NOT NULL,
    counted_amount BIGINT NOT NULL,
    float_amount BIGINT NOT NULL,
    notes TEXT,
    UNIQUE KEY by_sequence (location_id, sequence),
    KEY by_time (location_id, created_at),
    FOREIGN KEY (location_id) REFERENCES locations (id)`,

  cash_movements: `
    ${DRAWER_RECORD_COLUMNS},
    type ENUM('paid_in', 'paid_out') NOT NULL,
    amount BIGINT NOT NULL,
    reason VARCHAR(500) NOT NULL,
    cash_count_id ${ID},
    KEY by_cash_count (location_id, cash_count_id),
    FOREIGN KEY (location_id) REFERENCES locations (id)`,
});
