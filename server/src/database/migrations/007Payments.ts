import {ORDER_CHILD_COLUMNS} from './006Orders';
import {createTablesMigration, ID} from './ddl';

export const paymentsMigration = createTablesMigration({
  tenders: `
    ${ORDER_CHILD_COLUMNS},
    type VARCHAR(20) NOT NULL,
    method VARCHAR(10) NOT NULL,
    processor VARCHAR(20) NOT NULL,
    status ENUM('pending', 'succeeded', 'failed') NOT NULL,
    amount BIGINT NOT NULL CHECK (amount > 0),
    tip_amount BIGINT NOT NULL,
    tendered_amount BIGINT,
    source_tender_id ${ID},
    reader_id VARCHAR(64),
    provider_ref VARCHAR(200),
    provider_timestamp VARCHAR(64),
    card_brand VARCHAR(64),
    card_last_digits VARCHAR(4),
    receipt_lines_json TEXT NOT NULL,
    failure_reason TEXT,
    is_outcome_unknown BOOLEAN NOT NULL,
    created_by ${ID},
    created_at DATETIME(3) NOT NULL,
    settled_at DATETIME(3),
    KEY by_status (status, business_id)`,

  payments: `
    ${ORDER_CHILD_COLUMNS},
    tender_id ${ID},
    source_tender_id ${ID},
    method VARCHAR(10) NOT NULL,
    kind VARCHAR(20) NOT NULL,
    amount BIGINT NOT NULL CHECK (amount > 0),
    status ENUM('pending', 'succeeded', 'failed') NOT NULL,
    created_at DATETIME(3) NOT NULL,
    KEY by_id (id)`,

  adjustments: `
    ${ORDER_CHILD_COLUMNS},
    kind VARCHAR(30) NOT NULL,
    amount BIGINT NOT NULL,
    tax BIGINT NOT NULL,
    commission BIGINT NOT NULL,
    untaxed_amount BIGINT NOT NULL,
    waived_amount BIGINT NOT NULL,
    reason VARCHAR(500),
    created_at DATETIME(3) NOT NULL`,
});
