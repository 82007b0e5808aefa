import {createTablesMigration, ID} from './ddl';

export const promotionsMigration = createTablesMigration({
  discounts: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    type VARCHAR(10) NOT NULL,
    value DECIMAL(16, 4) NOT NULL,
    min_subtotal BIGINT NOT NULL,
    starts_at DATETIME(3),
    ends_at DATETIME(3),
    active BOOLEAN NOT NULL,
    KEY by_name (business_id, name)`,

  coupons: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    code VARCHAR(64) NOT NULL,
    type VARCHAR(10) NOT NULL,
    value DECIMAL(16, 4) NOT NULL,
    max_uses INT,
    used_count INT NOT NULL DEFAULT 0,
    pending_count INT NOT NULL DEFAULT 0 CHECK (pending_count >= 0),
    expires_at DATETIME(3),
    active BOOLEAN NOT NULL,
    UNIQUE KEY by_code (business_id, code)`,

  affiliates: `
    id ${ID} PRIMARY KEY,
    business_id ${ID} NOT NULL,
    name VARCHAR(200) NOT NULL,
    code VARCHAR(64) NOT NULL,
    commission_pct DECIMAL(7, 4) NOT NULL,
    active BOOLEAN NOT NULL,
    UNIQUE KEY by_code (business_id, code)`,
});
